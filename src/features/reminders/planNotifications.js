import { delayPastQuietHours } from '../notifications';
import { describeReminder } from './describeReminder';

export const ACTION_CATEGORY_ID = 'reminder';

// iOS keeps at most 64 pending notifications.
const MAX_PENDING_COUNT = 60;
// iOS rejects, and Android discards, a trigger that is past by the time it is registered.
const MIN_LEAD_MS = 2000;

function planDelivery(reminder, pendingById, user, now) {
  const pending = pendingById.get(reminder.id);
  const isPending = pending?.data.remindAt === reminder.remindAt;
  // A past reminder that is not pending has been delivered, whatever the quiet hours are now.
  if (!isPending && reminder.remindAt <= now) return null;
  const earliestTime = now + MIN_LEAD_MS;
  // Android can be late with an inexact alarm. Replacing it would delay it further.
  if (isPending && pending.fireAt <= earliestTime) return { fireAt: pending.fireAt, pending };
  return { fireAt: delayPastQuietHours(Math.max(reminder.remindAt, earliestTime), user), reminder };
}

function buildNotification({ reminder, fireAt }, user) {
  const { id, kind, remindAt, snoozeKey, target } = reminder;
  const hasActions = kind !== 'evening' && !reminder.isProvisional;
  return {
    id,
    fireAt,
    ...describeReminder(reminder, fireAt, user),
    data: { kind, remindAt, snoozeKey, ...target },
    channelId: kind,
    categoryId: hasActions ? ACTION_CATEGORY_ID : null,
  };
}

/**
 * Chooses the earliest notifications that fit the system's limit. It returns `notifications` for
 * `reminders`, and the `retainedIds` of `pending` ones to leave untouched: those about to fire, and
 * those for which `isUnknown(notification)` holds.
 */
export function planNotifications({ reminders, pending, isUnknown, user, now }) {
  const pendingById = new Map(pending.map((notification) => [notification.id, notification]));
  const deliveries = [
    ...reminders.map((reminder) => planDelivery(reminder, pendingById, user, now)).filter(Boolean),
    ...pending.filter(isUnknown).map((item) => ({ fireAt: item.fireAt, pending: item })),
  ]
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_PENDING_COUNT);
  return {
    notifications: deliveries
      .filter((delivery) => delivery.reminder)
      .map((delivery) => buildNotification(delivery, user)),
    retainedIds: deliveries.flatMap((delivery) => delivery.pending?.id ?? []),
  };
}
