import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';
import { translate } from './index';

const RELATIVE_DAY_KEYS = { '-1': 'days.yesterday', 0: 'days.today', 1: 'days.tomorrow' };
const MONTH_AND_DAY = { month: 'short', day: 'numeric' };
const MAX_SHORT_NAME_LENGTH = 14;

/** 80 → "1 h 20 min". */
export function formatMinuteCount(minuteCount) {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return translate('duration.minutes', { minutes });
  if (minutes === 0) return translate('duration.hours', { hours });
  return translate('duration.hoursAndMinutes', { hours, minutes });
}

/** 67 → "1:07". */
export function formatSecondCount(secondCount) {
  const seconds = String(Math.floor(secondCount % 60)).padStart(2, '0');
  return `${Math.floor(secondCount / 60)}:${seconds}`;
}

/** The time of `instant` in the device's zone and locale, such as "7:30 PM". */
export function formatClockTime(instant) {
  return new Date(instant).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** "Today", "Yesterday", "Tomorrow" or "Tue, Jan 5". Both parameters are YYYY-MM-DD. */
export function formatDayName(date, todayDate) {
  return formatDayOfInstant(parseISO(date), parseISO(todayDate));
}

/** Like `formatDayName`, for the day of `instant` in the device's zone. */
export function formatDayOfInstant(instant, now) {
  const date = new Date(instant);
  const relativeDayKey = RELATIVE_DAY_KEYS[differenceInCalendarDays(date, now)];
  if (relativeDayKey) return translate(relativeDayKey);
  const year = date.getFullYear() === new Date(now).getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(undefined, { weekday: 'short', ...MONTH_AND_DAY, year });
}

/** "Tomorrow, 9:00 AM", in the device's zone and locale. */
export function formatDayAndTime(instant, now) {
  const day = formatDayOfInstant(instant, now);
  return translate('dayAndTime', { day, time: formatClockTime(instant) });
}

/** "Just now", "12 min ago", "3 h ago", then the day. */
export function formatTimeAgo(instant, now) {
  const minutes = differenceInMinutes(now, instant);
  if (minutes < 1) return translate('timeAgo.now');
  if (minutes < 60) return translate('timeAgo.minutes', { minutes });
  if (minutes < 24 * 60) return translate('timeAgo.hours', { hours: Math.floor(minutes / 60) });
  return formatDayOfInstant(instant, now);
}

/** "Jan 4–10" or "Dec 28 – Jan 3". Both fields are YYYY-MM-DD. */
export function formatDayRange({ firstDate, lastDate }) {
  const [first, last] = [parseISO(firstDate), parseISO(lastDate)];
  const formatter = new Intl.DateTimeFormat(undefined, MONTH_AND_DAY);
  // Hermes has no formatRange, and its formatToParts is unreliable on iOS.
  const textsAroundDay = formatter.format(last).split(String(last.getDate()));
  if (first.getMonth() !== last.getMonth() || textsAroundDay.length !== 2) {
    return `${formatter.format(first)} – ${formatter.format(last)}`;
  }
  return textsAroundDay.join(`${first.getDate()}–${last.getDate()}`);
}

/** `name` at a length that fits a button or a sentence: whole, its first word, or cut short. */
export function formatShortName(name) {
  const fitsLength = (text) => [...text].length <= MAX_SHORT_NAME_LENGTH;
  const truncatedName = `${[...name].slice(0, MAX_SHORT_NAME_LENGTH - 1).join('')}…`;
  return [name, name.split(' ')[0]].find(fitsLength) ?? truncatedName;
}

/** "Jan 5, 2026", in the device's zone and locale. */
export function formatFullDate(instant) {
  return new Date(instant).toLocaleDateString(undefined, { ...MONTH_AND_DAY, year: 'numeric' });
}

/** "America/New_York" → "New York". */
export function formatTimezoneCity(timezone) {
  const city = timezone.split('/').pop().replace(/_/g, ' ');
  // The sign in a name such as Etc/GMT+5 is the opposite of the zone's offset.
  return city.replace(/^GMT([+-])/, (_match, sign) => (sign === '+' ? 'UTC−' : 'UTC+'));
}

export function formatQuote(text) {
  return translate('quote', { text });
}

export function preventLineBreaks(text) {
  return text.replace(/ /g, '\u00A0');
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
