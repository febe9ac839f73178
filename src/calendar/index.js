export { useCalendar } from './CalendarProvider';
export {
  DAY_DURATION_MS,
  getDeviceDate,
  getWeekKey,
  getWeekRange,
  shiftDate,
  shiftWeekKey,
} from './dates';
export { useDayOfInstant, useDeviceDate, useTimeAgo } from './relativeTime';
export { useClockValue, useCurrentMinute } from './useClockValue';
