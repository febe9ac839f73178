import { validateTodo } from './validateTodo';

test('accepts a future reminder and a past due time', () => {
  const fields = {
    title: 'Pay rent',
    dueAt: '2020-01-01T09:00:00Z',
    remindAt: '2099-01-01T09:00:00Z',
  };
  expect(validateTodo(fields)).toBeNull();
});

test.each([
  ['title', '   '],
  ['title', 'x'.repeat(121)],
  ['remindAt', '2020-01-01T09:00:00Z'],
])('rejects an invalid %s', (name, value) => {
  expect(Object.keys(validateTodo({ [name]: value }))).toEqual([name]);
});
