import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import type { NotificationTarget } from '@sorrel/domain';

const TAB_NAMES = ['Today', 'Plan', 'Progress', 'Connect'];

/** Opens a tab or a route of the root stack by its name. */
export function useOpenScreen(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  return ({ screen, params }) =>
    navigation.dispatch(
      TAB_NAMES.includes(screen)
        ? StackActions.popTo('Tabs', { screen, params })
        : CommonActions.navigate(screen, params),
    );
}
