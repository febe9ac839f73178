import { getCoupleDate, getWeekKey, getWeekRange, shiftDate, shiftWeekKey } from './dates';

const NEW_YORK_CALENDAR = {
  weeks: [
    {
      days: Array.from({ length: 14 }, (_, index) => {
        const date = shiftDate('2026-01-05', index);
        return { date, startsAt: `${date}T05:00:00Z` };
      }),
    },
  ],
};

test.each([
  ['2026-01-12T04:59:59Z', '2026-W02'],
  ['2026-01-12T05:00:00Z', '2026-W03'],
])('%s is in week %s for a New York couple', (instant, expectedWeekKey) => {
  expect(getWeekKey(getCoupleDate(NEW_YORK_CALENDAR, instant))).toBe(expectedWeekKey);
});

test.each([
  ['2025-12-25T04:00:00Z', '2025-12-24'],
  ['2026-02-01T05:00:00Z', '2026-02-01'],
])('%s, outside the calendar, is on %s', (instant, expectedDate) => {
  expect(getCoupleDate(NEW_YORK_CALENDAR, instant)).toBe(expectedDate);
});

test('a week runs from Monday to Sunday', () => {
  expect(getWeekRange('2026-W53')).toEqual({ firstDate: '2026-12-28', lastDate: '2027-01-03' });
});

test('the week before the first of a year can be week 53', () => {
  expect(shiftWeekKey('2027-W01', -1)).toBe('2026-W53');
});
