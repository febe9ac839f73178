import { groupTodos } from './groupTodos';

const TODAY_DATE = '2027-01-12';

function getTime(day, hour = 12) {
  return new Date(2027, 0, day, hour).toISOString();
}

function buildTodo(fields) {
  return { dueAt: null, remindAt: null, done: false, createdAt: getTime(1), ...fields };
}

test.each([
  ['due late today', { dueAt: getTime(12, 23) }, ['today']],
  ['due last week', { dueAt: getTime(5) }, ['today']],
  ['due at the next midnight', { dueAt: getTime(13, 0) }, ['later']],
  ['with only a reminder', { remindAt: getTime(13) }, ['later']],
  ['due tomorrow with a reminder today', { dueAt: getTime(13), remindAt: getTime(12) }, ['later']],
  ['without a time', {}, ['anytime']],
  ['completed today', { done: true, completedAt: getTime(12) }, ['done']],
  ['completed yesterday', { done: true, completedAt: getTime(11) }, []],
])('groups a to-do %s', (_description, fields, expectedKeys) => {
  const groups = groupTodos([buildTodo(fields)], TODAY_DATE);
  expect(Object.keys(groups).filter((key) => groups[key].length > 0)).toEqual(expectedKeys);
});

test('orders timed to-dos earliest first', () => {
  const [later, earlier] = [20, 14].map((day) => buildTodo({ dueAt: getTime(day) }));
  expect(groupTodos([later, earlier], TODAY_DATE).later).toEqual([earlier, later]);
});

test('orders untimed to-dos newest first', () => {
  const [older, newer] = [2, 3].map((day) => buildTodo({ createdAt: getTime(day) }));
  expect(groupTodos([older, newer], TODAY_DATE).anytime).toEqual([newer, older]);
});
