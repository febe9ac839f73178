import { parseEntryText } from '../parseEntryText.js';

const THURSDAY = new Date(2026, 0, 15, 20);

const parseDaysAgo = (text) =>
  parseEntryText(text, { now: THURSDAY }).map((draft) => draft.daysAgo);

test.each([
  ['yesterday I cooked and walked the dog', [1, 1]],
  ['cooked and walked the dog yesterday', [1, 1]],
  ['cooked yesterday and walked the dog today', [1, 0]],
  ['fed the cat and yesterday I mowed', [0, 1]],
  ['on Monday I mowed and raked the yard, then yesterday I baked', [3, 1]],
  ['yesterday i mowed the lawn today i washed the car', [1, 0]],
  ['Yesterday I mowed. Then I baked.', [1, 1]],
  ['Fed the cat. Yesterday, for 30 minutes, I mowed', [0, 1]],
  ['Mowed yesterday. Fed the cat.', [1, 0]],
  ['Fed the cat. Mowed yesterday.', [0, 1]],
  ['Yesterday:\ndishes\nlaundry\nToday:\ngroceries', [1, 1, 0]],
])('applies a day to the tasks that it covers: %j', (text, expected) => {
  expect(parseDaysAgo(text)).toEqual(expected);
});

const parseMinutes = (text) => parseEntryText(text).map((draft) => draft.minutes);

test.each([
  ['cooked for 40 min and walked the dog', [40, null]],
  ['cooked and walked the dog for 40 min', [null, 40]],
  ['dishes and laundry, 20 mins each', [20, 20]],
  ['mowed for an hour, then dusted and ironed ten minutes each', [60, 10, 10]],
  ['3 loads of laundry, 20 minutes each', [60]],
  ['walked the dog twice, 15 min each time', [30]],
  ['drove Mia to practice, 20 minutes each way', [40]],
  ['dishes, laundry and ironing, 50 minutes in total', [17, 17, 16]],
  ['Cleaned the oven. It took about an hour. Fed the cat.', [60, null]],
  ['dishes, 10 min, laundry, 25 min', [10, 25]],
  ['10 min, dishes, 25 min, laundry', [10, 25]],
])('applies a duration to the tasks that it covers: %j', (text, expected) => {
  expect(parseMinutes(text)).toEqual(expected);
});
