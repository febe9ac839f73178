import { stepMinutes } from './MinutesStepper';

test.each([
  [12, 1, 15],
  [12, -1, 10],
  [60, 1, 75],
  [60, -1, 55],
  [5, -1, 1],
  [600, 1, 600],
])('%i minutes stepped by %i give %i', (minutes, direction, expectedMinutes) => {
  expect(stepMinutes(minutes, direction)).toBe(expectedMinutes);
});
