import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import type { Action } from '@/components/buttons/usePendingPress';
import { getApiFailure } from '@/store';

import { formatClassFailure } from '../classText';

/** Returns the way forward from `error`, when there is one. */
export function useFailureAction(): (error: unknown) => Action | undefined {
  const { t } = useTranslation('classes');
  const navigation = useNavigation();
  const seeCoaches = {
    label: t('actions.seeCoaches'),
    onPress: () =>
      navigation.navigate(
        'Tabs',
        { screen: 'Connect', params: { pane: 'coaches' } },
        { pop: true },
      ),
  };
  return (error) =>
    getApiFailure(error).reason === 'subscription_required' ? seeCoaches : undefined;
}

/** Returns a function that awaits a mutation, explains a failure and resolves to whether it succeeded. */
export function useClassRequest(): (request: PromiseLike<{ error?: unknown }>) => Promise<boolean> {
  const showToast = useToast();
  const getFailureAction = useFailureAction();
  return async (request) => {
    const { error } = await request;
    if (error) showToast({ message: formatClassFailure(error), action: getFailureAction(error) });
    return !error;
  };
}
