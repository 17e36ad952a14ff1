import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { OverlayProvider } from '@/components/overlays/OverlayProvider';
import { signedOutScreens, verificationScreens } from '@/features/auth/screens';
import { legalScreens } from '@/features/legal/screens';

import { MainTabs } from './MainTabs';
import { MemberShell } from './MemberShell';
import { createStageCondition } from './sessionStage';

/** The first screen of the first active group is the initial route. */
export const RootStack = createNativeStackNavigator({
  layout: ({ children }) => <OverlayProvider>{children}</OverlayProvider>,
  screenOptions: { headerShown: false },
  groups: {
    SignedOut: {
      if: createStageCondition('signedOut'),
      screens: signedOutScreens,
    },
    Member: {
      if: createStageCondition('present'),
      screens: {
        Tabs: { screen: MainTabs, layout: ({ children }) => <MemberShell>{children}</MemberShell> },
        ...verificationScreens,
      },
    },
    Shared: { screens: legalScreens },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface RootNavigator extends RootStackType {}
}
