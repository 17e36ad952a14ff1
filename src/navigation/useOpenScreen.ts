import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import type { NotificationTarget } from '@sorrel/domain';

const TAB_NAMES = ['Today', 'Plan', 'Progress', 'Connect'];

/**
 * Opens a tab or a route of the root stack by its name. A notice can name a route that this
 * version of the app lacks; the list of notices, which has its text, opens instead.
 */
export function useOpenScreen(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  const rootNavigation = navigation.getParent() ?? navigation;

  return ({ screen, params }) => {
    if (TAB_NAMES.includes(screen)) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen, params }));
    } else if (rootNavigation.getState()?.routeNames.includes(screen) === false) {
      navigation.navigate('Notices');
    } else {
      navigation.dispatch(CommonActions.navigate(screen, params));
    }
  };
}
