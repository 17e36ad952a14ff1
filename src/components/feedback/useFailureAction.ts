import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getApiFailure } from '@/services/api/apiFailure';

import type { Action } from '../buttons/usePendingPress';

/** Returns a function that gives the action that resolves `error`, if there is one. */
export function useFailureAction(): (error: unknown) => Action | undefined {
  const { t } = useTranslation('failures');
  const navigation = useNavigation();
  const actionByReason: Partial<Record<string, Action>> = {
    email_not_verified: {
      label: t('actions.verifyEmail'),
      onPress: () => navigation.navigate('VerifyEmail'),
    },
    subscription_required: {
      label: t('actions.seeCoaches'),
      onPress: () =>
        navigation.navigate(
          'Tabs',
          { screen: 'Connect', params: { pane: 'coaches' } },
          { pop: true },
        ),
    },
  };
  return (error) => actionByReason[getApiFailure(error).reason ?? ''];
}
