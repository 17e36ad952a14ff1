import { BadgesScreen } from './screens/BadgesScreen';
import { CheckInScreen } from './screens/CheckInScreen';
import { WeightEntryScreen } from './screens/WeightEntryScreen';
import { WeightHistoryScreen } from './screens/WeightHistoryScreen';
import { WorkoutEntryScreen } from './screens/WorkoutEntryScreen';
import { WorkoutHistoryScreen } from './screens/WorkoutHistoryScreen';

export const progressScreens = {
  Badges: BadgesScreen,
  CheckIn: CheckInScreen,
  WeightEntry: WeightEntryScreen,
  WeightHistory: WeightHistoryScreen,
  WorkoutEntry: WorkoutEntryScreen,
  WorkoutHistory: WorkoutHistoryScreen,
};
