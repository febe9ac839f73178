import { formatDayOfInstant, formatTimeAgo } from '../i18n/formatters';
import { getDeviceDate } from './dates';
import { useClockValue } from './useClockValue';

/** Today's YYYY-MM-DD in the device's zone. `useCalendar` has the couple's. */
export function useDeviceDate() {
  return useClockValue(getDeviceDate);
}

export function useDayOfInstant(instant) {
  return useClockValue((now) => formatDayOfInstant(instant, now));
}

export function useTimeAgo(instant) {
  return useClockValue((now) => formatTimeAgo(instant, now));
}
