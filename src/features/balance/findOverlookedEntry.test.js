import { buildEntry, PARTNER_ID, USER_ID } from '../../../tests/records';
import { findOverlookedEntry } from './findOverlookedEntry';

function findTitle(fieldsList) {
  const entries = fieldsList.map((fields) => buildEntry({ userId: PARTNER_ID, ...fields }));
  return findOverlookedEntry(entries, PARTNER_ID)?.title;
}

test('admin is preferred to chores', () => {
  expect(findTitle([{ title: 'Dishes' }, { title: 'Taxes', area: 'admin' }])).toBe('Taxes');
});

test('a single task is preferred to a routine', () => {
  expect(findTitle([{ title: 'Dishes' }, { title: 'Dishes' }, { title: 'Oven' }])).toBe('Oven');
});

test.each([
  { userId: USER_ID },
  { isTitleHidden: true },
  { source: 'request' },
  { source: 'pact' },
])('an entry with %o is never chosen', (fields) => {
  expect(findTitle([fields])).toBeUndefined();
});
