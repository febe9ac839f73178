export { useCalendar } from './CalendarProvider';
export {
  DAY_DURATION_MS,
  getDeviceDate,
  getWeekKey,
  getWeekRange,
  shiftDate,
  shiftWeekKey,
} from './dates';
export { useClockValue, useCurrentMinute } from './useClockValue';
export { useTimeAgo } from './useTimeAgo';
