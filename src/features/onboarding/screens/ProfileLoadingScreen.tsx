import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ErrorState, Screen, Skeleton, SkeletonList } from '@/components';
import { useServices } from '@/services/ServicesContext';
import { useRecordActions, useSyncStatus } from '@/store';
import { radius, sizes, spacing } from '@/theme';

/** Shown on a new device until the server has answered whether the account has a profile. */
export function ProfileLoadingScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  const { phase, lastSyncedAt } = useSyncStatus();
  const { syncNow } = useRecordActions();
  const { auth } = useServices();
  // After a complete sync, the status is unknown only for a profile that a later release wrote.
  const isUpdateRequired = phase === 'idle' && lastSyncedAt !== null;

  if (phase === 'offline' || phase === 'error' || isUpdateRequired) {
    return (
      <Screen onBack={null}>
        <Column flex={1} justify="center">
          <ErrorState
            title={t('loading.title')}
            message={t(isUpdateRequired ? 'loading.updateMessage' : 'loading.message')}
            onRetry={syncNow}
            // Keeps local data: the profile may be unreadable while unsynced records still exist.
            secondaryAction={{ label: t('signOut.action'), onPress: () => auth.signOut() }}
          />
        </Column>
      </Screen>
    );
  }
  return (
    <Screen onBack={null}>
      <Column style={{ paddingTop: spacing.lg }}>
        <Skeleton width="55%" height={sizes.touchTarget} />
        <Skeleton height={sizes.control} />
        <Skeleton height={164} borderRadius={radius.card} />
        <SkeletonList />
      </Column>
    </Screen>
  );
}
