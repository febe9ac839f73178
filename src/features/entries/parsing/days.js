import { applyRules, createRule } from './rewriteRules.js';
import { createMarker, DAY } from './tokens.js';

const WEEKDAY_PREFIXES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const WEEKDAY = '(?:sun|mon|tues|wednes|thurs|fri|satur)day';
const SHORT_WEEKDAY = '(?:sun|mon|tues?|weds?|thu|thurs?|fri|sat)';
const DAY_PART = '(?:morning|afternoon|evening|night)';
const YESTERDAY = "(?:yesterday|yesturday|yesteday|yday|y'day)";

// In "booked a table for Friday" and "made Sunday roast" the day belongs to the title.
const TOPIC_PREFIX_PATTERN =
  /(?:^| )(?:a|about|before|by|coming|due|every|for|from|next|of|our|since|the|till|to|until)$/;
const TOPIC_SUFFIX_PATTERN = /^(?:roast|school(?! run| pick| drop)|paper|football)\b/;

function createDayRule(source, getDaysAgo) {
  return createRule(`(?:(?:earlier|early|late) )?(?:${source})`, ({ groups, before, after }) =>
    TOPIC_PREFIX_PATTERN.test(before) || TOPIC_SUFFIX_PATTERN.test(after)
      ? null
      : [createMarker(DAY, { daysAgo: getDaysAgo(groups) })],
  );
}

const RELATIVE_DAY_RULES = [
  createDayRule(`(?:the )?(?:day before ${YESTERDAY}|night before last)`, () => 2),
  createDayRule(`${YESTERDAY}(?: ${DAY_PART})?|last (?:night|nite|evening)`, () => 1),
  createDayRule(
    String.raw`(?:about )?(?:(\d{1,4})|(?:a )?(couple|few)(?: of)?|a) (day|night|week)s? (?:ago|back)`,
    ([count, quantifier, unit]) =>
      (count ?? { couple: 2, few: 3 }[quantifier] ?? 1) * (unit === 'week' ? 7 : 1),
  ),
  createDayRule('last week', () => 7),
  createDayRule(`today|tonight|this ${DAY_PART}|just now|earlier`, () => 0),
  createDayRule(
    String.raw`(?:about )?(?:[\d.]+|(?:half )?an?|a couple(?: of)?|a few) (?:hours?|hrs?|h|minutes?|mins?) ago`,
    () => 0,
  ),
];

function createWeekdayRules(now) {
  const countDaysSince = (weekday) =>
    (now.getDay() - WEEKDAY_PREFIXES.indexOf(weekday.slice(0, 3)) + 7) % 7;
  return [
    createDayRule(
      `(?:last|this past) (${WEEKDAY}|${SHORT_WEEKDAY})(?: ${DAY_PART})?`,
      ([weekday]) => countDaysSince(weekday) || 7,
    ),
    createDayRule(
      `(?:(?:on |this )?(${WEEKDAY})|on (${SHORT_WEEKDAY}))(?: ${DAY_PART})?`,
      ([weekday, shortWeekday]) => countDaysSince(weekday ?? shortWeekday),
    ),
    createDayRule('last weekend', () => (countDaysSince('sunday') || 7) + 1),
    createDayRule('(?:(?:over|on|at) the|this) weekend', () => countDaysSince('saturday')),
  ];
}

/** Replaces each phrase that dates a task with a marker `{ daysAgo }`. A weekend is its Saturday. */
export function markDays(tokens, now) {
  return applyRules(tokens, [...RELATIVE_DAY_RULES, ...createWeekdayRules(now)]);
}
