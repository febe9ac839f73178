import { parseEntryText } from '../parseEntryText.js';

const parseMinutes = (text) => parseEntryText(text).map((draft) => draft.minutes);

test.each([
  ['watched the kids from 2 to 4', [120]],
  ['gardening from 11 to 1', [120]],
  ['cleaned from 9:15 to 10', [45]],
  ['yard work 10am-12:30pm', [150]],
  ['up with the baby from 11 p.m. until 1 a.m.', [120]],
  ['cooked between six and seven', [60]],
  ['ironed from two thirty to three fifteen', [45]],
  ['homework from half past four till five', [30]],
  ["painted from noon to 3 o'clock", [180]],
  ['errands 14:00–15:20', [80]],
  ['babysat 8am to 9pm', [780]],
  ['sorted the attic 2-4', [120]],
])('reads a clock range: %j', (text, expected) => {
  expect(parseMinutes(text)).toEqual(expected);
});

test.each([
  ['moved the dentist appointment from 2 to 4', [null]],
  ['read chapters 3 to 5', [null]],
  ['washed 2-3 loads', [null]],
])('ignores a range that is not elapsed time: %j', (text, expected) => {
  expect(parseMinutes(text)).toEqual(expected);
});
