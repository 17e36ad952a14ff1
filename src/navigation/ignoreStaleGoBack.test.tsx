import { CommonActions, StackRouter } from '@react-navigation/native';

import { ignoreStaleGoBack } from './ignoreStaleGoBack';

const ROUTE_NAMES = ['Tabs', 'Settings'];

function goBackFrom(source: string | undefined) {
  const router = StackRouter({});
  const options = { routeNames: ROUTE_NAMES, routeParamList: {}, routeGetIdList: {} };
  const state = router.getRehydratedState(
    { routes: ROUTE_NAMES.map((name) => ({ name, key: name })) },
    options,
  );
  const action = { ...CommonActions.goBack(), source };
  const nextState = ignoreStaleGoBack(router).getStateForAction?.(state, action, options);
  return nextState?.routes.map(({ name }) => name);
}

test('ignores goBack from a screen that has already closed', () => {
  expect(goBackFrom('Editor')).toEqual(['Tabs', 'Settings']);
});

test('closes the top screen when it calls goBack', () => {
  expect(goBackFrom('Settings')).toEqual(['Tabs']);
});

test("closes the top screen for Android's back button", () => {
  expect(goBackFrom(undefined)).toEqual(['Tabs']);
});
