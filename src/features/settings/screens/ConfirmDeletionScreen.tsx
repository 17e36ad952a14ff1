import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column, EmptyState, Screen } from '@/components';
import { AuthFailureBanner } from '@/components/auth';
import { useSession } from '@/services/auth/useSession';

import { useAccountDeletion } from '../hooks/useAccountDeletion';

/** `DeleteAccount` and this screen, which replaced `ConfirmIdentity`. */
const FLOW_SCREEN_COUNT = 2;

export function ConfirmDeletionScreen(): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  const navigation = useNavigation();
  const email = useSession()?.email ?? '';
  const { deleteAccount, isPending, failure } = useAccountDeletion();

  function confirmIdentity(): void {
    navigation.dispatch(StackActions.replace('ConfirmIdentity', { nextScreen: 'ConfirmDeletion' }));
  }

  return (
    <Screen
      footer={
        <Column gap="sm">
          <Button
            variant="danger"
            label={t('deletion.confirm')}
            isLoading={isPending}
            onPress={deleteAccount}
          />
          <Button
            variant="plain"
            label={t('deletion.cancel')}
            isDisabled={isPending}
            onPress={() => navigation.dispatch(StackActions.pop(FLOW_SCREEN_COUNT))}
          />
        </Column>
      }
    >
      {failure === 'recent_sign_in_required' ? (
        <Banner
          message={t(`auth:failures.${failure}`)}
          action={{ label: t('identity.title'), onPress: confirmIdentity }}
        />
      ) : (
        <AuthFailureBanner failure={failure} onRetry={deleteAccount} />
      )}
      <EmptyState
        icon={Trash}
        tone="danger"
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage', { email })}
      />
    </Screen>
  );
}
