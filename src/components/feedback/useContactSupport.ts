import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useServices } from '@/services/ServicesContext';

import type { Action } from '../buttons/usePendingPress';
import { useToast } from '../overlays/ToastProvider';

/** Returns the action that opens the mail app, or shows the support address if there is none. */
export function useContactSupport(): Action {
  const { t } = useTranslation('account');
  const { supportEmail } = useServices();
  const showToast = useToast();
  return {
    label: t('support.title'),
    onPress: () =>
      void Linking.openURL(`mailto:${supportEmail}`).catch(() =>
        showToast({ message: t('support.noMailApp', { email: supportEmail }) }),
      ),
  };
}
