import type { ReactElement } from 'react';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
  type SafeAreaProviderProps,
} from 'react-native-safe-area-context';

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Reports the insets of a 390 x 844 phone, because a browser window has none. */
export function PhoneSafeAreaProvider({ children }: SafeAreaProviderProps): ReactElement {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
