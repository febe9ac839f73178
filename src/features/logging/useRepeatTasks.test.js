import { rankRepeatTasks } from './useRepeatTasks';

function buildTask(title, peakHour) {
  const scoresByUtcHour = Array.from({ length: 24 }, (_, hour) => (hour === peakHour ? 3 : 1));
  return { title, scoresByUtcHour };
}

test.each([
  ['2027-01-08T08:10:00Z', 'School run'],
  ['2027-01-08T19:10:00Z', 'Bedtime'],
])('at %s the first chip is %s', (instant, expectedTitle) => {
  const tasks = [buildTask('Dishes', 13), buildTask('School run', 8), buildTask('Bedtime', 19)];
  expect(rankRepeatTasks(tasks, new Date(instant))[0].title).toBe(expectedTitle);
});
