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
  DataSources: DataSourcesScreen,
  EditFoodPreferences: EditFoodPreferencesScreen,
  EditGoal: EditGoalScreen,
  EditProfile: EditProfileScreen,
};

/** These need no profile, so onboarding can open them too. */
export const accountScreens = {
  ConfirmDeletion: ConfirmDeletionScreen,
  DeleteAccount: DeleteAccountScreen,
  Export: ExportScreen,
};
