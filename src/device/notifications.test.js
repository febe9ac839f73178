import { Linking, Platform } from 'react-native';

const mockListenersByEvent = {};
// The functions of the package's native modules, merged into one object.
const mockNativeModule = {
  addListener(eventName, listener) {
    mockListenersByEvent[eventName] = listener;
    return { remove: () => delete mockListenersByEvent[eventName] };
  },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getRegistrationInfoAsync: async () => null,
  handleNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
};

jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));

const modulesCore = jest.requireMock('expo-modules-core');
const { requireNativeModule } = modulesCore;
modulesCore.requireNativeModule = (name) =>
  /Notification|Push|Badge/.test(name) ? mockNativeModule : requireNativeModule(name);
modulesCore.LegacyEventEmitter = jest.fn(() => ({ ...mockNativeModule, emit: jest.fn() }));
jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.select({ android: 34, ios: '18' }));

const { notifications } = require('./notifications');

const IS_ANDROID = Platform.OS === 'android';
const FIRE_AT = Date.parse('2027-03-30T12:30:00Z');
const NOTIFICATION = {
  id: 'pact:1:2027-03-30',
  fireAt: FIRE_AT,
  title: 'Your pact',
  body: 'Pickup in 30 min',
  data: { kind: 'pact' },
};

/** Android returns a request's data as a JSON string. */
function buildNativeRequest() {
  const { id, title, body } = NOTIFICATION;
  const data = { kind: 'pact', fireAt: FIRE_AT };
  const dataField = IS_ANDROID ? { dataString: JSON.stringify(data) } : { data };
  return { identifier: id, content: { title, body, ...dataField } };
}

function buildNativeResponse(actionIdentifier) {
  return { actionIdentifier, notification: { request: buildNativeRequest() } };
}

beforeEach(() => jest.clearAllMocks());

test('schedules a one-time date trigger on the given channel', async () => {
  await notifications.scheduleNotification({
    ...NOTIFICATION,
    channelId: 'pact',
    categoryId: 'reminder',
  });

  expect(mockNativeModule.scheduleNotificationAsync).toHaveBeenCalledWith(
    'pact:1:2027-03-30',
    {
      title: 'Your pact',
      body: 'Pickup in 30 min',
      sound: true,
      data: { kind: 'pact', fireAt: FIRE_AT },
      categoryIdentifier: 'reminder',
    },
    { type: 'date', timestamp: FIRE_AT, channelId: 'pact' },
  );
});

test('reads a pending notification back with its instant', async () => {
  mockNativeModule.getAllScheduledNotificationsAsync.mockResolvedValue([buildNativeRequest()]);

  expect(await notifications.listPendingNotifications()).toEqual([NOTIFICATION]);
});

test('creates a high-importance channel on Android only', async () => {
  await notifications.registerChannel({ id: 'pact', name: 'Pact alerts' });

  const expectedCalls = IS_ANDROID ? [['pact', { name: 'Pact alerts', importance: 6 }]] : [];
  expect(mockNativeModule.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
});

test('offers the exact-alarm setting on Android only', async () => {
  await notifications.openExactAlarmSettings?.();

  const expectedCalls = IS_ANDROID ? [['android.settings.REQUEST_SCHEDULE_EXACT_ALARM']] : [];
  expect(Linking.sendIntent.mock.calls).toEqual(expectedCalls);
});

test('registers actions that launch the app', async () => {
  await notifications.registerCategory({
    id: 'reminder',
    actions: [{ id: 'done', label: 'Done' }],
  });

  expect(mockNativeModule.setNotificationCategoryAsync).toHaveBeenCalledWith(
    'reminder',
    [{ identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: true } }],
    undefined,
  );
});

test('shows a notification that arrives in the foreground', async () => {
  const notification = { request: buildNativeRequest() };
  await mockListenersByEvent.onHandleNotification({ id: 'event-1', notification });

  expect(mockNativeModule.handleNotificationAsync).toHaveBeenCalledWith(
    'event-1',
    expect.objectContaining({ shouldShowBanner: true, shouldShowList: true }),
  );
});

test('reports a permission that Android has not asked for as requestable', async () => {
  mockNativeModule.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

  expect(await notifications.getPermission()).toEqual({ isGranted: false, canRequest: true });
});

test('reports an action that is pressed while the app runs', () => {
  const onResponse = jest.fn();
  notifications.subscribeToResponses(onResponse);

  mockListenersByEvent.onDidReceiveNotificationResponse(buildNativeResponse('snooze'));

  expect(onResponse.mock.calls).toEqual([[{ actionId: 'snooze', notification: NOTIFICATION }]]);
});

test('consumes the tap that launched the app', () => {
  const onResponse = jest.fn();
  mockNativeModule.getLastNotificationResponse.mockReturnValueOnce(
    buildNativeResponse('expo.modules.notifications.actions.DEFAULT'),
  );

  notifications.subscribeToResponses(onResponse);

  expect(onResponse.mock.calls).toEqual([[{ actionId: null, notification: NOTIFICATION }]]);
  expect(mockNativeModule.clearLastNotificationResponse).toHaveBeenCalled();
});

test('clears pending and delivered notifications', async () => {
  await notifications.clearAllNotifications();

  expect(mockNativeModule.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(mockNativeModule.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('returns the native push token with its platform', async () => {
  mockNativeModule.getDevicePushTokenAsync.mockResolvedValue('native-token');

  expect(await notifications.getPushToken()).toEqual({
    token: 'native-token',
    platform: Platform.OS,
  });
});
