import { formatTimeAgo } from '../i18n/formatters';
import { useClockValue } from './useClockValue';

/** `formatTimeAgo(instant)`, which renders again as time passes. */
export function useTimeAgo(instant) {
  return useClockValue((time) => formatTimeAgo(instant, new Date(time)));
}
