import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column, IconTile, Screen, Text, useIsCompact } from '@/components';
import { AuthFailureBanner } from '@/components/auth';
import { useSession } from '@/services/auth/useSession';
import { spacing } from '@/theme';

import { useAccountDeletion } from '../hooks/useAccountDeletion';

/** `DeleteAccount` and this screen, which replaced `ConfirmIdentity`. */
const FLOW_SCREEN_COUNT = 2;
const ARTWORK_SIZE = 64;

export function ConfirmDeletionScreen(): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const email = useSession()?.email ?? '';
  const { deleteAccount, isPending, failure } = useAccountDeletion();

  function confirmIdentity(): void {
    navigation.dispatch(StackActions.replace('ConfirmIdentity', { nextScreen: 'ConfirmDeletion' }));
  }

  return (
    <Screen
      footer={
        <>
          {failure === 'recent_sign_in_required' ? (
            <Banner
              message={t(`auth:failures.${failure}`)}
              action={{ label: t('identity.title'), onPress: confirmIdentity }}
            />
          ) : (
            <AuthFailureBanner failure={failure} />
          )}
          <Button
            variant="danger"
            label={t('deletion.confirm')}
            isLoading={isPending}
            onPress={deleteAccount}
          />
          <Button
            variant="plain"
            size="small"
            label={t('deletion.cancel')}
            isDisabled={isPending}
            onPress={() => navigation.dispatch(StackActions.pop(FLOW_SCREEN_COUNT))}
          />
        </>
      }
    >
      <Column style={!isCompact && { paddingTop: spacing.lg }}>
        {!isCompact && <IconTile icon={Trash} tone="danger" size={ARTWORK_SIZE} />}
        <Text variant={isCompact ? 'title' : 'display'} role="heading">
          {t('deletion.confirmTitle')}
        </Text>
        <Text color="textSecondary">{t('deletion.confirmMessage', { email })}</Text>
      </Column>
    </Screen>
  );
}
