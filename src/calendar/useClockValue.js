import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { MINUTE_DURATION_MS } from './dates';

const CLOCK_INTERVAL_MS = 15_000;

function subscribeToClock(onChange) {
  const interval = setInterval(onChange, CLOCK_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(onChange);
  return () => {
    clearInterval(interval);
    unsubscribeFromFocus();
  };
}

/** Returns the primitive `computeValue(Date.now())` and renders again when time changes it. */
export function useClockValue(computeValue) {
  return useSyncExternalStore(subscribeToClock, () => computeValue(Date.now()));
}

/** The start of the current minute, in epoch milliseconds. */
export function useCurrentMinute() {
  return useClockValue((time) => time - (time % MINUTE_DURATION_MS));
}
