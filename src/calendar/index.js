export { useCalendar } from './CalendarProvider';
export {
  DAY_DURATION_MS,
  getDeviceDate,
  getWeekKey,
  getWeekRange,
  HOUR_DURATION_MS,
  MINUTE_DURATION_MS,
  shiftDate,
  shiftWeekKey,
} from './dates';
export { useDayOfInstant, useDeviceDate, useTimeAgo } from './relativeTime';
export { useClockValue, useCurrentMinute } from './useClockValue';
