import { RemindersScreen } from './RemindersScreen';

export const reminderRoutes = { Reminders: RemindersScreen };
