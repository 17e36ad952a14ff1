import type {
  NavigationAction,
  Router,
  StackNavigationState,
  ParamListBase,
} from '@react-navigation/native';

type StackState = StackNavigationState<ParamListBase>;

/**
 * A stack pops its top screen whichever screen calls `goBack`. A double tap, or a save that ends
 * after its screen has closed, would therefore close the screen below as well.
 */
export function ignoreStaleGoBack<Action extends NavigationAction>(
  router: Router<StackState, Action>,
): Partial<Router<StackState, Action>> {
  return {
    getStateForAction(state, action, options) {
      // Android's back button has no source, and must still reach the system from the first screen.
      const isStale =
        action.type === 'GO_BACK' &&
        action.source !== undefined &&
        action.source !== state.routes[state.index]?.key;
      return isStale ? state : router.getStateForAction(state, action, options);
    },
  };
}
