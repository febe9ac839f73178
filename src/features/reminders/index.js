import { ReminderSettingsScreen } from './screens/ReminderSettingsScreen';

export { NotificationSync } from './NotificationSync';

export const reminderRoutes = [
  {
    name: 'ReminderSettings',
    component: ReminderSettingsScreen,
    presentation: 'detail',
    path: 'settings/reminders',
  },
];
