import { createFakeNotifications } from '../../../tests/fakes/notifications';
import { buildPairedUser } from '../../../tests/records';
import { createReconciler } from './createReconciler';
import { listEveningDates, listReminders } from './listReminders';

const QUIET_HOURS_OFF = { quietStart: '00:00', quietEnd: '00:00' };

let notifications;
let reconcileNotifications;

/** The instant of `time` in the device's zone, on a day of January 2027. The tests start on 12. */
function getInstant(time, day = 12) {
  return new Date(2027, 0, day, ...time.split(':').map(Number)).getTime();
}

function buildTodo(id, time, day) {
  return { id, title: id, done: false, remindAt: new Date(getInstant(time, day)).toISOString() };
}

const PACT_ALERT = {
  pactId: 'pickup',
  date: '2027-01-13',
  title: 'Pickup',
  alertAt: new Date(getInstant('14:30', 13)).toISOString(),
  startsAt: new Date(getInstant('15:00', 13)).toISOString(),
};
const PACT_NOTIFICATION_ID = 'pact:pickup:2027-01-13';

function reconcileItems({ settings, unknownKinds, signal, ...items }) {
  const user = buildPairedUser(settings);
  return reconcileNotifications({ reminders: listReminders(items), unknownKinds, user, signal });
}

function restartApp() {
  reconcileNotifications = createReconciler(notifications);
}

function advanceClockTo(time, day) {
  jest.setSystemTime(getInstant(time, day));
  notifications.deliverDueNotifications(Date.now());
}

function getFireTimesById() {
  return Object.fromEntries(notifications.getState().pending.map(({ id, fireAt }) => [id, fireAt]));
}

beforeEach(() => {
  jest.useFakeTimers({ now: getInstant('10:00') });
  notifications = createFakeNotifications({ initialState: { permission: 'granted' } });
  jest.spyOn(notifications, 'scheduleNotification');
  restartApp();
});

test('three concurrent reconciles schedule each reminder once', async () => {
  const items = { todos: [buildTodo('call', '11:00')], pactAlerts: [PACT_ALERT] };

  await Promise.all([items, items, items].map(reconcileItems));

  expect(notifications.scheduleNotification).toHaveBeenCalledTimes(2);
});

test('of a completed, a deleted and a moved to-do, only the moved one is pending', async () => {
  const todos = ['completed', 'deleted', 'moved'].map((id) => buildTodo(id, '11:00'));
  await reconcileItems({ todos });

  restartApp();
  await reconcileItems({ todos: [{ ...todos[0], done: true }, buildTodo('moved', '12:00')] });

  expect(getFireTimesById()).toEqual({ 'todo:moved': getInstant('12:00') });
});

test('a changed tone rewords a pending notification', async () => {
  await reconcileItems({ pactAlerts: [PACT_ALERT] });

  await reconcileItems({ pactAlerts: [PACT_ALERT], settings: { reminderTone: 'direct' } });

  expect(notifications.getState().pending).toMatchObject([{ body: 'Pickup in 30 min' }]);
});

test('a provisional pact alert has no action buttons', async () => {
  await reconcileItems({ pactAlerts: [{ ...PACT_ALERT, isProvisional: true }] });

  expect(notifications.getState().pending).toMatchObject([{ categoryId: null }]);
});

test('a launch registers pending notifications again, in case a force stop removed them', async () => {
  await reconcileItems({ pactAlerts: [PACT_ALERT] });

  restartApp();
  await reconcileItems({ pactAlerts: [PACT_ALERT] });

  expect(notifications.scheduleNotification).toHaveBeenCalledTimes(2);
});

test('an aborted reconcile schedules nothing', async () => {
  const abortController = new AbortController();

  const reconcile = reconcileItems({ pactAlerts: [PACT_ALERT], signal: abortController.signal });
  abortController.abort();
  await reconcile;

  expect(getFireTimesById()).toEqual({});
});

test('the next reconcile repeats a failed schedule', async () => {
  notifications.scheduleNotification.mockRejectedValueOnce(new Error('Native failure'));
  await expect(reconcileItems({ pactAlerts: [PACT_ALERT] })).rejects.toThrow('Native failure');

  await reconcileItems({ pactAlerts: [PACT_ALERT] });

  expect(Object.keys(getFireTimesById())).toEqual([PACT_NOTIFICATION_ID]);
});

test('the evening reminder skips a day with an entry', async () => {
  await reconcileItems({ eveningDates: listEveningDates('2027-01-12', new Set(['2027-01-12'])) });

  const expected = [13, 14, 15, 16, 17, 18].map((day) => getInstant('20:00', day));
  expect(Object.values(getFireTimesById())).toEqual(expected);
});

describe('with 70 to-do reminders from next month and a pact tomorrow', () => {
  const todos = Array.from({ length: 70 }, (_, index) =>
    buildTodo(`${index}`, '11:00', 32 + index),
  );
  const todoNotificationIds = todos.map(({ id }) => `todo:${id}`);

  beforeEach(() => reconcileItems({ todos, pactAlerts: [PACT_ALERT] }));

  test('the earliest 60 are pending', () => {
    const expected = [PACT_NOTIFICATION_ID, ...todoNotificationIds.slice(0, 59)];
    expect(Object.keys(getFireTimesById())).toEqual(expected);
  });

  test('the rest follow at a later launch', async () => {
    advanceClockTo('12:00', 41);
    restartApp();
    await reconcileItems({ todos });

    expect(Object.keys(getFireTimesById())).toEqual(todoNotificationIds.slice(10));
  });
});

describe('while a kind has not loaded', () => {
  test('its notifications from an earlier launch stay pending', async () => {
    await reconcileItems({ todos: [buildTodo('call', '11:00')], pactAlerts: [PACT_ALERT] });

    restartApp();
    await reconcileItems({ unknownKinds: ['pact'] });

    expect(Object.keys(getFireTimesById())).toEqual([PACT_NOTIFICATION_ID]);
  });

  test('deleting a to-do that was added meanwhile cancels its notification', async () => {
    await reconcileItems({ todos: [buildTodo('call', '11:00')], unknownKinds: ['todo'] });

    await reconcileItems({ todos: [], unknownKinds: ['todo'] });

    expect(getFireTimesById()).toEqual({});
  });
});

describe('after a reminder was due', () => {
  const todos = [buildTodo('call', '11:00')];
  const [{ snoozeKey }] = listReminders({ todos });
  const snoozes = { [snoozeKey]: getInstant('11:20') };

  beforeEach(() => reconcileItems({ todos }));

  test('a restart does not schedule it again', async () => {
    advanceClockTo('11:05');
    restartApp();
    await reconcileItems({ todos });

    expect(getFireTimesById()).toEqual({});
  });

  test('quiet hours that now contain its time do not schedule it again', async () => {
    advanceClockTo('11:05');
    await reconcileItems({ todos, settings: { quietStart: '10:30', quietEnd: '13:00' } });

    expect(getFireTimesById()).toEqual({});
  });

  test('an alarm that the system has yet to deliver stays pending', async () => {
    jest.setSystemTime(getInstant('11:05'));
    await reconcileItems({ todos });

    expect(getFireTimesById()).toEqual({ 'todo:call': getInstant('11:00') });
  });

  test('completing the to-do dismisses its notification and no push', async () => {
    advanceClockTo('11:05');
    notifications.deliverNotification({ id: 'push', data: { kind: 'feeling' } });
    await reconcileItems({ todos: [{ ...todos[0], done: true }] });

    expect(notifications.getState().delivered).toMatchObject([{ id: 'push' }]);
  });

  test('a snooze schedules it again', async () => {
    advanceClockTo('11:05');
    await reconcileItems({ todos, snoozes });

    expect(getFireTimesById()).toEqual({ 'todo:call': getInstant('11:20') });
  });

  test('a new reminder time replaces the snooze', async () => {
    advanceClockTo('11:05');
    await reconcileItems({ todos: [buildTodo('call', '16:00')], snoozes });

    expect(getFireTimesById()).toEqual({ 'todo:call': getInstant('16:00') });
  });
});

describe('a reminder inside quiet hours', () => {
  const todos = [buildTodo('call', '23:00')];

  beforeEach(async () => {
    await reconcileItems({ todos });
    advanceClockTo('23:30');
  });

  test('still waits for their end after a restart', async () => {
    restartApp();
    await reconcileItems({ todos });

    expect(getFireTimesById()).toEqual({ 'todo:call': getInstant('07:00', 13) });
  });

  test('is delivered as soon as they are turned off', async () => {
    await reconcileItems({ todos, settings: QUIET_HOURS_OFF });
    advanceClockTo('23:31');

    expect(notifications.getState().delivered).toMatchObject([{ id: 'todo:call' }]);
  });
});
