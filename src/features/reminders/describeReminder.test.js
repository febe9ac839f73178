import { buildPairedUser } from '../../../tests/records';
import { formatClockTime } from '../../i18n/formatters';
import { describeReminder } from './describeReminder';

const STARTS_AT = new Date(2027, 0, 12, 15);
const PACT = { kind: 'pact', title: 'Pickup', startsAt: STARTS_AT.toISOString() };
const GENTLE_USER = buildPairedUser();
const DIRECT_USER = buildPairedUser({ reminderTone: 'direct' });

test.each([
  [new Date(2027, 0, 12, 14, 30), 'in 30 min'],
  [new Date(2027, 0, 12, 15), 'now'],
  [new Date(2027, 0, 12, 16), `from ${formatClockTime(STARTS_AT)}`],
  [new Date(2027, 0, 13, 7), `from yesterday at ${formatClockTime(STARTS_AT)}`],
])('a pact alert delivered at %s says "%s"', (fireAt, timing) => {
  const { body } = describeReminder(PACT, fireAt, GENTLE_USER);
  expect(body).toBe(`When you’re ready: Pickup ${timing}`);
});

test('a provisional alert depends on the partner', () => {
  const { body } = describeReminder({ ...PACT, isProvisional: true }, STARTS_AT, DIRECT_USER);
  expect(body).toBe('If Sam has agreed: Pickup now');
});

test('a due day is relative to the delivery time', () => {
  const todo = { kind: 'todo', title: 'Pay rent', dueAt: STARTS_AT.toISOString() };
  const { title } = describeReminder(todo, new Date(2027, 0, 11, 9), GENTLE_USER);
  expect(title).toBe(`Your to-do · Tomorrow, ${formatClockTime(STARTS_AT)}`);
});

test('an evening reminder delayed past midnight asks about yesterday', () => {
  const reminder = { kind: 'evening', remindAt: new Date(2027, 0, 12, 20) };
  const { body } = describeReminder(reminder, new Date(2027, 0, 13, 7), DIRECT_USER);
  expect(body).toBe('Log what you did yesterday.');
});

test('a title with template syntax stays text', () => {
  const title = '<b>$& {{title}} $t(common:appName)';
  expect(describeReminder({ kind: 'todo', title }, STARTS_AT, DIRECT_USER).body).toBe(title);
});
