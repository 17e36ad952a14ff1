import { ClientMealPlanScreen } from './screens/ClientMealPlanScreen';
import { ClientScreen } from './screens/ClientScreen';
import { CoachApplicationScreen } from './screens/CoachApplicationScreen';
import { CoachPlanEditorScreen } from './screens/CoachPlanEditorScreen';
import { CoachProfileEditorScreen } from './screens/CoachProfileEditorScreen';

export const coachConsoleScreens = {
  // Each client gets their own screen, so that one client's notes never appear under another.
  Client: { screen: ClientScreen, getId: ({ params }: { params: { memberId: string } }) => params.memberId },
  ClientMealPlan: ClientMealPlanScreen,
  CoachApplication: CoachApplicationScreen,
  CoachPlanEditor: CoachPlanEditorScreen,
  CoachProfileEditor: CoachProfileEditorScreen,
};
