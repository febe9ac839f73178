import { REMINDER_KINDS } from './listReminders';
import { planNotifications } from './planNotifications';

function isSameNotification(first, second) {
  return (
    ['fireAt', 'title', 'body'].every((name) => first[name] === second[name]) &&
    first.data.remindAt === second.data.remindAt
  );
}

/** Keeps the device's notifications, reached through `adapter`, in step with the reminders. */
export function createReconciler(adapter) {
  // Android still lists the notifications whose alarms a force stop removed, so only those that
  // this instance scheduled count as current.
  const scheduledIds = new Set();
  let lastRun = Promise.resolve();

  async function applyReminders({ reminders, unknownKinds = [], user, signal }) {
    const [pending, delivered] = await Promise.all([
      adapter.listPendingNotifications(),
      adapter.listDeliveredNotifications(),
    ]);
    if (signal?.aborted) return;

    const reminderIds = new Set(reminders.map(({ id }) => id));
    const isUnknown = ({ id, data }) =>
      unknownKinds.includes(data.kind) && !reminderIds.has(id) && !scheduledIds.has(id);
    const isObsolete = (item) =>
      REMINDER_KINDS.includes(item.data.kind) && !reminderIds.has(item.id) && !isUnknown(item);
    const isCurrent = (item) =>
      scheduledIds.has(item.id) &&
      pending.some((other) => other.id === item.id && isSameNotification(other, item));

    const plan = planNotifications({ reminders, pending, isUnknown, user, now: Date.now() });
    const plannedIds = new Set([...plan.retainedIds, ...plan.notifications.map(({ id }) => id)]);
    const unplanned = pending.filter(({ id }) => !plannedIds.has(id));
    const changed = plan.notifications.filter((notification) => !isCurrent(notification));
    changed.forEach(({ id }) => scheduledIds.add(id));
    await Promise.all([
      ...delivered.filter(isObsolete).map(({ id }) => adapter.dismissNotification(id)),
      ...unplanned.map(({ id }) => adapter.cancelNotification(id)),
      ...changed.map((notification) => adapter.scheduleNotification(notification)),
    ]);
  }

  /**
   * Idempotently schedules `reminders` and removes other reminders' notifications, except for the
   * `unknownKinds`, whose items have not loaded. Calls run in order, and `signal` aborts one.
   */
  return function reconcileNotifications(options) {
    const startRun = () => applyReminders(options);
    lastRun = lastRun.then(startRun, startRun);
    return lastRun;
  };
}
