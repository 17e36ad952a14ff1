import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { OverlayProvider } from '@/components/overlays/OverlayProvider';
import { PhotoReviewScreen } from '@/features/add-food/photo/review/PhotoReviewScreen';
import { signedInAuthScreens, signedOutScreens } from '@/features/auth/screens';
import { classScreens } from '@/features/classes/screens';
import { coachConsoleScreens } from '@/features/coach-console/screens';
import { coachingScreens } from '@/features/coaching/screens';
import { communityScreens } from '@/features/community/screens';
import { legalScreens } from '@/features/legal/screens';
import { moderationScreens } from '@/features/moderation/screens';
import { ProfileLoadingScreen } from '@/features/onboarding/screens/ProfileLoadingScreen';
import { progressScreens } from '@/features/progress/screens';
import { recipeScreens } from '@/features/recipes/screens';
import { reminderScreens } from '@/features/reminders/screens';
import { accountScreens, settingsScreens } from '@/features/settings/screens';
import { stepScreens } from '@/features/steps/screens';

import { CoachConsoleRoute } from './CoachConsoleRoute';
import { CoachProfileRoute } from './CoachProfileRoute';
import { ignoreStaleGoBack } from './ignoreStaleGoBack';
import { MainTabs } from './MainTabs';
import { MemberShell } from './MemberShell';
import { NoticesRoute } from './NoticesRoute';
import { OnboardingRoute } from './OnboardingRoute';
import { createStageCondition } from './sessionStage';
import { RecipeRoute } from './RecipeRoute';
import { SettingsRoute } from './SettingsRoute';

/** The first screen of the first active group is the initial route. */
export const RootStack = createNativeStackNavigator({
  layout: ({ children }) => <OverlayProvider>{children}</OverlayProvider>,
  UNSTABLE_router: ignoreStaleGoBack,
  // iOS 26 would go back on a swipe anywhere, such as a drag along a chart.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  groups: {
    SignedOut: {
      if: createStageCondition('signedOut'),
      screens: signedOutScreens,
    },
    ProfileUnknown: {
      if: createStageCondition('unknown'),
      screens: { ProfileLoading: ProfileLoadingScreen },
    },
    ProfileAbsent: {
      if: createStageCondition('absent'),
      screens: { Onboarding: OnboardingRoute },
    },
    Member: {
      if: createStageCondition('present'),
      screens: {
        Tabs: { screen: MainTabs, layout: ({ children }) => <MemberShell>{children}</MemberShell> },
        CoachConsole: CoachConsoleRoute,
        CoachProfile: CoachProfileRoute,
        Notices: NoticesRoute,
        Recipe: RecipeRoute,
        PhotoReview: PhotoReviewScreen,
        Settings: SettingsRoute,
        ...coachConsoleScreens,
        ...coachingScreens,
        ...moderationScreens,
        ...progressScreens,
        ...recipeScreens,
        ...reminderScreens,
        ...classScreens,
        ...communityScreens,
        ...settingsScreens,
        ...stepScreens,
      },
    },
    Account: {
      if: createStageCondition('absent', 'present'),
      screens: { ...accountScreens, ...signedInAuthScreens },
    },
    Shared: { screens: legalScreens },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface RootNavigator extends RootStackType {}
}
