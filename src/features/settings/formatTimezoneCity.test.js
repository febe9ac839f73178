import { formatTimezoneCity } from './formatTimezoneCity';

test.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['UTC', 'UTC'],
  ['Etc/GMT+5', 'UTC−5'],
])('%s is displayed as %s', (timezone, expected) => {
  expect(formatTimezoneCity(timezone)).toBe(expected);
});
