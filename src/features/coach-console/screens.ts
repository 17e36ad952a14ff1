import { ClientMealPlanScreen } from './screens/ClientMealPlanScreen';
import { ClientScreen } from './screens/ClientScreen';
import { CoachApplicationScreen } from './screens/CoachApplicationScreen';
import { CoachPlanEditorScreen } from './screens/CoachPlanEditorScreen';
import { CoachProfileEditorScreen } from './screens/CoachProfileEditorScreen';

export const coachConsoleScreens = {
  Client: ClientScreen,
  ClientMealPlan: ClientMealPlanScreen,
  CoachApplication: CoachApplicationScreen,
  CoachPlanEditor: CoachPlanEditorScreen,
  CoachProfileEditor: CoachProfileEditorScreen,
};
