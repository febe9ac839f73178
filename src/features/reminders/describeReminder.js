import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { translate } from '../../i18n';
import { formatClockTime, formatDayAndTime, formatMinuteCount } from '../../i18n/formatters';

function describeTiming(startsAt, fireAt) {
  const minuteCount = differenceInMinutes(startsAt, fireAt);
  if (minuteCount === 0) return translate('reminders:timing.now');
  if (minuteCount > 0) {
    return translate('reminders:timing.ahead', { duration: formatMinuteCount(minuteCount) });
  }
  const timingKey = isSameDay(startsAt, fireAt) ? 'earlier' : 'yesterday';
  return translate(`reminders:timing.${timingKey}`, { time: formatClockTime(startsAt) });
}

function buildTitle({ kind, dueAt }, fireAt) {
  if (!dueAt) return translate(`reminders:titles.${kind}`);
  return translate('reminders:titles.dueTodo', { time: formatDayAndTime(dueAt, fireAt) });
}

function buildBody(reminder, fireAt, { reminderTone, partner }) {
  const { kind, title } = reminder;
  const translateBody = (key, values) =>
    translate(`reminders:bodies.${reminderTone}.${key}`, values);
  if (kind === 'todo') return translateBody('todo', { title });
  if (kind === 'evening') {
    return translateBody(isSameDay(reminder.remindAt, fireAt) ? 'evening' : 'delayedEvening');
  }
  return translateBody(reminder.isProvisional ? 'provisionalPact' : 'pact', {
    title,
    timing: describeTiming(reminder.startsAt, fireAt),
    partnerName: partner?.displayName,
  });
}

/** The `{ title, body }` of `reminder` in the tone of `user`, worded for delivery at `fireAt`. */
export function describeReminder(reminder, fireAt, user) {
  return { title: buildTitle(reminder, fireAt), body: buildBody(reminder, fireAt, user) };
}
