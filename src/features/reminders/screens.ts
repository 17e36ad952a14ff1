import { RemindersScreen } from './screens/RemindersScreen';

export const reminderScreens = { Reminders: RemindersScreen };
