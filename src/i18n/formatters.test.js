import {
  formatDayName,
  formatMinuteCount,
  formatSecondCount,
  formatShortName,
  formatTimeAgo,
  formatTimezoneCity,
} from './formatters';
import { getErrorMessage } from './getErrorMessage';
import { translate } from './index';

test.each([
  [45, '45 min'],
  [60, '1 h'],
  [80, '1 h 20 min'],
])('%i minutes read as %s', (minuteCount, expectedText) => {
  expect(formatMinuteCount(minuteCount)).toBe(expectedText);
});

test('seconds are padded to two digits', () => {
  expect(formatSecondCount(67.9)).toBe('1:07');
});

test('the day before today is Yesterday', () => {
  expect(formatDayName('2026-12-31', '2027-01-01')).toBe('Yesterday');
});

test('an instant ahead of the device clock is Just now', () => {
  expect(formatTimeAgo('2027-01-08T12:05:00Z', new Date('2027-01-08T12:00:00Z'))).toBe('Just now');
});

test('an unknown error code gets the general message', () => {
  expect(getErrorMessage({ code: 'future_code' })).toBe('That didn’t work. Please try again.');
});

test('template syntax in a name stays text', () => {
  const name = '$t(appName) {{name}} <b>';
  expect(translate('home:couple', { name })).toBe(`You and ${name}`);
});

test.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['UTC', 'UTC'],
  ['Etc/GMT+5', 'UTC−5'],
])('the zone %s is displayed as %s', (timezone, expected) => {
  expect(formatTimezoneCity(timezone)).toBe(expected);
});

test.each([
  ['Mary Jane', 'Mary Jane'],
  ['Maximiliana Wolfeschlegel', 'Maximiliana'],
  ['Wolfeschlegelsteinhausen', 'Wolfeschlegel…'],
  ['🦊'.repeat(15), `${'🦊'.repeat(13)}…`],
])('the short form of %s is %s', (name, expected) => {
  expect(formatShortName(name)).toBe(expected);
});
