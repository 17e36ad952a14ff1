import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** True inside a screen whose footer already clears the bottom edge. */
export const HasFooterContext = createContext(false);

export function useIsInTab(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** Returns the height that the floating tab bar or the home indicator covers. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  return use(HasFooterContext) ? 0 : (tabBarHeight ?? insets.bottom);
}
