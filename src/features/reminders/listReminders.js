import { parseISO } from 'date-fns/parseISO';
import { shiftDate } from '../../calendar/dates';

/**
 * @typedef {object} Reminder
 * @property {'todo' | 'pact' | 'evening'} kind
 * @property {string} id The id of its notification. It does not change with the time or title.
 * @property {number} remindAt Epoch milliseconds, after a snooze and before quiet hours.
 * @property {string} snoozeKey Changes with the item's own time, which ends an earlier snooze.
 * @property {object} target Identifies the item when its notification is tapped.
 */

export const REMINDER_KINDS = ['pact', 'todo', 'evening'];
export const EVENING_REMINDER_TIME = '20:00';

// Yesterday is included because quiet hours can delay its reminder into today.
const EVENING_DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6];

function listTodoReminders(todos) {
  return todos
    .filter((todo) => todo.remindAt && !todo.done)
    .map(({ id, title, remindAt, dueAt }) => ({
      kind: 'todo',
      id: `todo:${id}`,
      remindAt: Date.parse(remindAt),
      target: { todoId: id },
      title,
      dueAt,
    }));
}

function listPactReminders(pactAlerts) {
  return pactAlerts.map(({ pactId, date, title, alertAt, startsAt, isProvisional }) => ({
    kind: 'pact',
    id: `pact:${pactId}:${date}`,
    remindAt: Date.parse(alertAt),
    target: { pactId, date },
    title,
    startsAt,
    isProvisional,
  }));
}

function listEveningReminders(eveningDates) {
  return eveningDates.map((date) => ({
    kind: 'evening',
    id: `evening:${date}`,
    remindAt: parseISO(`${date}T${EVENING_REMINDER_TIME}`).getTime(),
    target: { date },
  }));
}

/** The days around `todayDate` that are not in the set `loggedDates`. Dates are YYYY-MM-DD. */
export function listEveningDates(todayDate, loggedDates) {
  const dates = EVENING_DAY_OFFSETS.map((dayOffset) => shiftDate(todayDate, dayOffset));
  return dates.filter((date) => !loggedDates.has(date));
}

/**
 * The reminders of every open item, past ones included. `snoozes` maps a snooze key to an instant.
 *
 * @returns {Reminder[]}
 */
export function listReminders({ todos = [], pactAlerts = [], eveningDates = [], snoozes = {} }) {
  return [
    ...listTodoReminders(todos),
    ...listPactReminders(pactAlerts),
    ...listEveningReminders(eveningDates),
  ].map((reminder) => {
    const snoozeKey = `${reminder.id}@${reminder.remindAt}`;
    return { ...reminder, snoozeKey, remindAt: snoozes[snoozeKey] ?? reminder.remindAt };
  });
}
