import { DataSourcesScreen } from './screens/DataSourcesScreen';
import {
  EditFoodPreferencesScreen,
  EditGoalScreen,
  EditProfileScreen,
} from './screens/profileScreens';

export const settingsScreens = {
  DataSources: DataSourcesScreen,
  EditFoodPreferences: EditFoodPreferencesScreen,
  EditGoal: EditGoalScreen,
  EditProfile: EditProfileScreen,
};
