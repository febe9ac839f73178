import { shiftDate } from '../../calendar/dates';
import { getDailyPrompt } from './getDailyPrompt';

test('no prompt repeats within 31 days', () => {
  const dates = Array.from({ length: 31 }, (_, index) => shiftDate('2026-12-20', index));

  expect(new Set(dates.map(getDailyPrompt)).size).toBe(31);
});
