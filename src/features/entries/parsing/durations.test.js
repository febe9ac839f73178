import { parseEntryText } from '../parseEntryText.js';

const parseMinutes = (text) => parseEntryText(text).map((draft) => draft.minutes);

test.each([
  ['ironed shirts for 25 minutes', [25]],
  ['mopped 10min', [10]],
  ['weeding 45m', [45]],
  ['painted the fence 2h', [120]],
  ['sorted the garage 1h30', [90]],
  ['batch cooking 1h 15m', [75]],
  ['tax return 2 hours and 10 minutes', [130]],
  ['raked leaves 1.5 hrs', [90]],
  ['raked leaves 1,5 h', [90]],
  ['raked leaves .5 hours', [30]],
  ['cleared the gutters 1 1/2 hours', [90]],
  ['cleared the gutters 1½ hours', [90]],
  ['fixed the gate 1:20 h', [80]],
  ['had a 35-minute call with the bank', [35]],
  ['DISHES 12 MINS', [12]],
])('reads a duration in digits: %j', (text, expected) => {
  expect(parseMinutes(text)).toEqual(expected);
});

test.each([
  ['scrubbed the tub for twenty five minutes', [25]],
  ['a forty-five-minute grocery run', [45]],
  ['drove for a hundred and ten minutes', [110]],
  ['cooked for an hour', [60]],
  ['cooked for an hour and a half', [90]],
  ['hour and a half of yard work', [90]],
  ['two and a half hours at the clinic', [150]],
  ['two hours and a quarter on the budget', [135]],
  ['half an hour of ironing', [30]],
  ['tidied for a half hour', [30]],
  ['a quarter of an hour watering plants', [15]],
  ['three quarters of an hour on hold', [45]],
  ['baked for an hour twenty', [80]],
  ['a couple of hours in the garden', [120]],
  ['packed for a few hours', [180]],
  ['listened to Ana for a good hour', [60]],
])('reads a duration in words: %j', (text, expected) => {
  expect(parseMinutes(text)).toEqual(expected);
});

test.each([
  ['dusted for 20-30 minutes', [25]],
  ['dusted for ten or twenty minutes', [15]],
  ['researched strollers for an hour or two', [90]],
  ['hoovered for like maybe 15 minutes or so', [15]],
  ['laundry ~40 min', [40]],
])('reads an estimate: %j', (text, expected) => {
  expect(parseMinutes(text)).toEqual(expected);
});

test.each([
  ['dishes 20', [20]],
  ['cleaned the oven, took 42', [42]],
  ['cooked for 30 minutes and mopped for 10', [30, 10]],
])('reads minutes without a unit: %j', (text, expected) => {
  expect(parseMinutes(text)).toEqual(expected);
});

test.each([
  ['3 loads of laundry', [null]],
  ['cooked dinner for 10', [null]],
  ['paid the sitter 40', [null]],
  ['paid the $120 water bill', [null]],
  ['picked up Leo at 5', [null]],
  ['picked up Leo at three thirty', [null]],
  ['fed the cat 2 hours ago', [null]],
  ['fed the baby every 3 hours', [null]],
  ['went to the 24 hour pharmacy', [null]],
  ['planned her 5th birthday', [null]],
  ['last minute gift shopping', [null]],
  ['spent ages on the insurance claim', [null]],
])('ignores a number that is not a duration: %j', (text, expected) => {
  expect(parseMinutes(text)).toEqual(expected);
});

test.each([
  ['dishes 0 minutes', [0]],
  ['painted for 11 hours', [660]],
])('does not clamp minutes: %j', (text, expected) => {
  expect(parseMinutes(text)).toEqual(expected);
});

test.each([
  ["ironing 25'", [25]],
  ['mowed for one point five hours', [90]],
  ['Küche geputzt, 30 Minuten', [30]],
  ['spent 20 minutes on dishes and 30 on laundry', [20, 30]],
  ['dog walk 30 dishes 15', [30, 15]],
])('reads other notations: %j', (text, expected) => {
  expect(parseMinutes(text)).toEqual(expected);
});

test.each([
  ['booked a 2 hour cleaning', [null]],
  ['booked a sitter for Friday from 6 to 10', [null]],
])('ignores the length of a booking: %j', (text, expected) => {
  expect(parseMinutes(text)).toEqual(expected);
});
