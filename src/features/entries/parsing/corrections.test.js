import { parseEntryText } from '../parseEntryText.js';

const THURSDAY = new Date(2026, 0, 15, 20);

const parseDaysAgo = (text) =>
  parseEntryText(text, { now: THURSDAY }).map((draft) => draft.daysAgo);

test.each([
  ['mowed on Monday, sorry, Tuesday', [2]],
  ['today no yesterday i mowed', [1]],
  ['yesterday I mowed, no wait, it was Monday', [3]],
])('replaces a corrected day: %j', (text, expected) => {
  expect(parseDaysAgo(text)).toEqual(expected);
});

const parseMinutes = (text) => parseEntryText(text).map((draft) => draft.minutes);

test.each([
  ['ironed for 20, no 30 minutes', [30]],
  ['ironed for twelve no wait eighteen minutes', [18]],
  ['ironed for 20 minutes, actually 35', [35]],
  ['painted for 2 hours, no, 3', [180]],
  ['cooked for an hour, well, more like 45 minutes', [45]],
  ['20 minutes of ironing, actually make that 30 minutes', [30]],
  ['ironed for 30 minutes, not 20', [30]],
  ['fed the cat for 5 minutes, I mean the dog', [5]],
])('replaces a corrected duration: %j', (text, expected) => {
  expect(parseMinutes(text)).toEqual(expected);
});

const parseTitles = (text) => parseEntryText(text).map((draft) => draft.title);

test.each([
  ['fed the cat, I mean the dog', ['Fed the dog']],
  ['did the dishes no wait the laundry', ['Did the laundry']],
  ['vacuumed, sorry, mopped the hall', ['Mopped the hall']],
  ['ironed for 20, no 30 minutes', ['Ironed']],
])('replaces corrected words: %j', (text, expected) => {
  expect(parseTitles(text)).toEqual(expected);
});

test.each([
  ['said sorry to Ben', ['Said sorry to Ben']],
  ['said sorry yesterday', ['Said sorry']],
  ['made no bake cookies', ['Made no bake cookies']],
])('keeps a cue word that corrects nothing: %j', (text, expected) => {
  expect(parseTitles(text)).toEqual(expected);
});
