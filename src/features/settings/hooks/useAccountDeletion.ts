import { useTranslation } from 'react-i18next';
import { Alert } from 'react-native';

import { type AuthRequest, useAuthRequest } from '@/components/auth';
import { useServices } from '@/services/ServicesContext';
import { getApiFailure, useSignOut } from '@/store';

interface AccountDeletion extends Pick<AuthRequest, 'isPending' | 'failure'> {
  deleteAccount: () => void;
}

export function useAccountDeletion(): AccountDeletion {
  const { t } = useTranslation('account');
  const { api } = useServices();
  const signOut = useSignOut();
  const { runRequest, isPending, failure } = useAuthRequest();

  async function deleteAndSignOut(): Promise<void> {
    try {
      await api.account.delete.mutate();
    } catch (error) {
      // An earlier attempt succeeded, and only its response was lost.
      if (getApiFailure(error).reason !== 'account_deleted') throw error;
    }
    await signOut();
    // A system alert, because signing out unmounts the app's own dialogs and toasts.
    Alert.alert(t('deletion.doneTitle'), t('deletion.doneMessage'));
  }

  return { deleteAccount: () => void runRequest(deleteAndSignOut), isPending, failure };
}
