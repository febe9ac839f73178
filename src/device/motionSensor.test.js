import { Accelerometer } from 'expo-sensors';
import { motionSensor } from './motionSensor';

jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));
jest.useFakeTimers();

/** `accelerations` are sideways, in g, for a phone that is held upright. */
function countShakes(accelerations, { intervalMs = 100 } = {}) {
  const onShake = jest.fn();
  motionSensor.subscribeToShakes(onShake);
  const [handleSample] = Accelerometer.addListener.mock.lastCall;
  for (const x of accelerations) {
    handleSample({ x, y: -1, z: 0 });
    jest.advanceTimersByTime(intervalMs);
  }
  return onShake.mock.calls.length;
}

test.each([100, 200])('a shake sampled every %i ms is reported once', (intervalMs) => {
  expect(countShakes([2, -0.4, -2.2, 0.8, 2.1, -2, 2, -2], { intervalMs })).toBe(1);
});

test('walking is not a shake', () => {
  expect(countShakes([0.6, -0.7, 0.8, -0.6, 0.7, -0.8])).toBe(0);
});

test('separate impacts are not a shake', () => {
  expect(countShakes([3, 3, 3], { intervalMs: 1000 })).toBe(0);
});

test('a shake after the cooldown is reported', () => {
  expect(countShakes([2, -2, 2, ...Array(20).fill(0), 2, -2, 2])).toBe(2);
});

test('unsubscribing removes the native listener', () => {
  const subscription = { remove: jest.fn() };
  Accelerometer.addListener.mockReturnValueOnce(subscription);
  const unsubscribe = motionSensor.subscribeToShakes(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
