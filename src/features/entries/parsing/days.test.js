import { parseEntryText } from '../parseEntryText.js';

const THURSDAY = new Date(2026, 0, 15, 20);

const parseDaysAgo = (text) =>
  parseEntryText(text, { now: THURSDAY }).map((draft) => draft.daysAgo);

test.each([
  ['mopped', [0]],
  ['mopped this morning', [0]],
  ['mopped an hour ago', [0]],
  ['mopped yesterday', [1]],
  ['Yesterday evening, I mopped.', [1]],
  ['last night i did the dishes', [1]],
  ['mowed the day before yesterday', [2]],
  ['mowed two days ago', [2]],
  ['a couple of days ago I mowed', [2]],
  ['mowed 5 days ago', [5]],
  ['mowed a week ago', [7]],
])('reads a relative day: %j', (text, expected) => {
  expect(parseDaysAgo(text)).toEqual(expected);
});

test.each([
  ['on Monday I cleaned the fridge', [3]],
  ['cleaned the fridge tuesday night', [2]],
  ['cleaned the fridge on Fri', [6]],
  ['cleaned the fridge on Thursday', [0]],
  ['cleaned the fridge last Thursday', [7]],
  ['cleaned the fridge over the weekend', [5]],
  ['cleaned the fridge last weekend', [5]],
])('resolves a weekday to its latest occurrence: %j', (text, expected) => {
  expect(parseDaysAgo(text)).toEqual(expected);
});

test.each([
  ['booked a table for Saturday', [0]],
  ['moved the vet to Monday', [0]],
  ['planned next Tuesday', [0]],
  ["washed yesterday's dishes", [0]],
  ['talked with Jo about last night', [0]],
  ['made Sunday roast', [0]],
  ['sat with Grandma', [0]],
])('ignores a day that is the topic: %j', (text, expected) => {
  expect(parseDaysAgo(text)).toEqual(expected);
});
