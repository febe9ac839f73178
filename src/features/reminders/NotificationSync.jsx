import { useNotificationResponses } from './useNotificationResponses';
import { usePushRegistration } from './usePushRegistration';
import { useReminderScheduling } from './useReminderScheduling';

/** Mount once, inside the navigation container, while a user is signed in. */
export function NotificationSync() {
  useReminderScheduling();
  useNotificationResponses();
  usePushRegistration();
  return null;
}
