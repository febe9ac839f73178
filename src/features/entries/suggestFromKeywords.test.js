import { suggestFromKeywords } from './suggestFromKeywords.js';

test('returns the area other, the tag rhythm and 15 minutes without a match', () => {
  expect(suggestFromKeywords('Something new')).toEqual({
    area: 'other',
    tag: 'rhythm',
    minutes: 15,
  });
});

test.each([
  ['Did the DISHES!', 'chores'],
  ['Watered the plants', 'chores'],
  ['Packed the kids’ lunch', 'parenting'],
  ['Bought dog food', 'errands'],
  ['Called Mom', 'emotional'],
  ['Paid the bills', 'admin'],
])('selects the area of %j', (title, expected) => {
  expect(suggestFromKeywords(title).area).toBe(expected);
});

test.each(['Taxi', 'Season tickets', 'Catalog', 'Sonía'])(
  'matches whole words only: %j',
  (title) => {
    expect(suggestFromKeywords(title).area).toBe('other');
  },
);
