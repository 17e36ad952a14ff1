import { ConfirmDeletionScreen } from './screens/ConfirmDeletionScreen';
import { DataSourcesScreen } from './screens/DataSourcesScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { ExportScreen } from './screens/ExportScreen';
import {
  EditFoodPreferencesScreen,
  EditGoalScreen,
  EditProfileScreen,
} from './screens/profileScreens';

export const settingsScreens = {
  ConfirmDeletion: ConfirmDeletionScreen,
  DataSources: DataSourcesScreen,
  DeleteAccount: DeleteAccountScreen,
  EditFoodPreferences: EditFoodPreferencesScreen,
  EditGoal: EditGoalScreen,
  EditProfile: EditProfileScreen,
  Export: ExportScreen,
};
