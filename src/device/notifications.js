import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

/**
 * @typedef {object} LocalNotification
 * @property {string} id Scheduling an id again replaces its pending notification.
 * @property {number} fireAt Epoch milliseconds, in the future when scheduled.
 * @property {string} title
 * @property {string} body
 * @property {object} data
 */

const EXACT_ALARM_PERMISSION_API_LEVEL = 31;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android reports the status "denied" also before the first request.
function parsePermission({ status, canAskAgain }) {
  return { isGranted: status === 'granted', canRequest: canAskAgain };
}

function parseRequest({ identifier, content }) {
  const { fireAt, ...data } = content.data ?? {};
  return { id: identifier, fireAt, title: content.title, body: content.body, data };
}

function openExactAlarmSettings() {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
}

const hasExactAlarmSetting =
  Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_PERMISSION_API_LEVEL;

export const notifications = {
  getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),

  requestPermission: async () => parsePermission(await Notifications.requestPermissionsAsync()),

  /** Null where alarms are exact without a permission. */
  openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : null,

  async registerChannel({ id, name }) {
    if (Platform.OS !== 'android') return;
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(id, { name, importance });
  },

  async registerCategory({ id, actions }) {
    await Notifications.setNotificationCategoryAsync(
      id,
      actions.map((action) => ({
        identifier: action.id,
        buttonTitle: action.label,
        // A terminated app receives an action only if the action launches it.
        options: { opensAppToForeground: true },
      })),
    );
  },

  async scheduleNotification({ id, fireAt, title, body, data, channelId, categoryId }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        // iOS reads a date trigger back as an interval, so the instant is also stored here.
        data: { ...data, fireAt },
        ...(categoryId && { categoryIdentifier: categoryId }),
      },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId },
    });
  },

  /** @returns {Promise<LocalNotification[]>} */
  async listPendingNotifications() {
    return (await Notifications.getAllScheduledNotificationsAsync()).map(parseRequest);
  },

  /** The notifications in the system tray, pushes included. */
  async listDeliveredNotifications() {
    const delivered = await Notifications.getPresentedNotificationsAsync();
    return delivered.map(({ request }) => parseRequest(request));
  },

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

  dismissNotification: (id) => Notifications.dismissNotificationAsync(id),

  async clearAllNotifications() {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /**
   * Calls `onResponse({ actionId, notification })` for each tap, starting with the one that launched
   * the app. `actionId` is null for a tap outside the action buttons. Returns the unsubscriber.
   */
  subscribeToResponses(onResponse) {
    function consumeResponse({ actionIdentifier, notification }) {
      Notifications.clearLastNotificationResponse();
      const isDefaultAction = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER;
      onResponse({
        actionId: isDefaultAction ? null : actionIdentifier,
        notification: parseRequest(notification.request),
      });
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) consumeResponse(launchResponse);
    return () => subscription.remove();
  },

  /** The APNs or FCM token. It rejects in a build without a push service. */
  async getPushToken() {
    const { data, type } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: type };
  },
};
