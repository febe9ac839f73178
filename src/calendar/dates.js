import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import { parseISO } from 'date-fns/parseISO';

// In this module a `date` is a YYYY-MM-DD string and a `weekKey` is YYYY-Www.

export const MINUTE_DURATION_MS = 60_000;
export const HOUR_DURATION_MS = 60 * MINUTE_DURATION_MS;
export const DAY_DURATION_MS = 24 * HOUR_DURATION_MS;

/** The date of `instant` in the device's zone. */
export function getDeviceDate(instant) {
  return formatISO(instant, { representation: 'date' });
}

export function shiftDate(date, dayCount) {
  return getDeviceDate(addDays(parseISO(date), dayCount));
}

export function getWeekKey(date) {
  const day = parseISO(date);
  return `${getISOWeekYear(day)}-W${String(getISOWeek(day)).padStart(2, '0')}`;
}

export function getWeekRange(weekKey) {
  const firstDate = getDeviceDate(parseISO(weekKey));
  return { firstDate, lastDate: shiftDate(firstDate, 6) };
}

export function shiftWeekKey(weekKey, weekCount) {
  return getWeekKey(shiftDate(getWeekRange(weekKey).firstDate, weekCount * 7));
}

/**
 * The date of `instant` in the couple's zone, from the day boundaries in the server's `calendar`.
 * Days outside it are taken as 24 hours long. Without a calendar, the device's zone is used.
 */
export function getCoupleDate(calendar, instant) {
  if (!calendar) return getDeviceDate(instant);
  const time = new Date(instant).getTime();
  const days = calendar.weeks.flatMap((week) => week.days);
  const nextDayIndex = days.findIndex((day) => time < Date.parse(day.startsAt));
  if (nextDayIndex > 0) return days[nextDayIndex - 1].date;
  const nearestDay = nextDayIndex === 0 ? days[0] : days.at(-1);
  const dayCount = Math.floor((time - Date.parse(nearestDay.startsAt)) / DAY_DURATION_MS);
  return shiftDate(nearestDay.date, dayCount);
}
