import { createRule } from './rewriteRules.js';
import { createMarker, DURATION } from './tokens.js';

const HALF_DAY_MINUTES = 12 * 60;
const DAY_MINUTES = 24 * 60;
const OFFSET_MINUTES = { 'half past': 30, 'quarter past': 15, 'quarter to': -15, half: 30 };

const OFFSET = `(?:(?:a )?(${Object.keys(OFFSET_MINUTES).join('|')}) )?`;
const HOUR = String.raw`(noon|midday|midnight|[01]?\d|2[0-4])`;
const CLOCK_TIME = String.raw`${OFFSET}${HOUR}(?:[:. ]([0-5]\d))?(?: o'?clock)?(?: ([ap]m))?(?: ish)?`;
const CLOCK_TIME_GROUP_COUNT = 4;
const APPROXIMATION = '(?:(?:about|around|like) )?';

const RESCHEDULING_PATTERN =
  /\b(?:reschedul\w+|(?:moved?|changed?|pushed|switched) .*(?:appointment|appt|booking|dentist|doctor|meeting|reservation|thermostat))\b/;
const BOOKING_PATTERN = /\b(?:for|next) (?:[a-z]+day|tomorrow|tonight)$/;
const NUMBERED_ITEM_PATTERN = /\b(?:age[ds]?|chapters?|grades?|pages?|questions?|sizes?|steps?)$/;
const RANGE_END_PATTERN =
  /^(?:$|[^a-z\d]|(?:and|then|i|on|with|last|this|today|tonight|yesterday|\w+ing|\w+ed)\b)/;

function parseClockTime([offset, hourKey, minute = 0, meridiem]) {
  const namedHour = { noon: 12, midday: 12, midnight: 0 }[hourKey];
  const hour = namedHour ?? Number(hourKey);
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'pm' ? 12 : 0) : hour;
  return {
    minuteOfDay: hourOfDay * 60 + Number(minute) + (OFFSET_MINUTES[offset] ?? 0),
    isUnambiguous: Boolean(meridiem) || namedHour !== undefined || hour > 12,
  };
}

function getElapsedMinutes(groups) {
  const start = parseClockTime(groups.slice(0, CLOCK_TIME_GROUP_COUNT));
  const end = parseClockTime(groups.slice(CLOCK_TIME_GROUP_COUNT));
  const period = start.isUnambiguous && end.isUnambiguous ? DAY_MINUTES : HALF_DAY_MINUTES;
  return (end.minuteOfDay - start.minuteOfDay + 2 * DAY_MINUTES) % period || period;
}

function rewriteRange({ groups, tokens, before, after }) {
  const hasClockWord = tokens.some(({ key }) => /^(?:from|between|[ap]m|till?|until)$|:/.test(key));
  const isClockRange =
    (hasClockWord || RANGE_END_PATTERN.test(after)) &&
    ![RESCHEDULING_PATTERN, BOOKING_PATTERN, NUMBERED_ITEM_PATTERN].some((pattern) =>
      pattern.test(before),
    );
  return isClockRange ? [createMarker(DURATION, { minutes: getElapsedMinutes(groups) })] : null;
}

/** Rules that turn "from 2 to 4", "9:15-10am" or "between 6 and 7" into a duration marker. */
export const CLOCK_RANGE_RULES = [
  createRule(
    `(?:from ${APPROXIMATION})?${CLOCK_TIME} (?:to|-|until|till?) ${APPROXIMATION}${CLOCK_TIME}`,
    rewriteRange,
  ),
  createRule(`between ${APPROXIMATION}${CLOCK_TIME} and ${CLOCK_TIME}`, rewriteRange),
];
