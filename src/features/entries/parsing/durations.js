import { CLOCK_RANGE_RULES } from './clockRanges.js';
import { applyRules, createRule } from './rewriteRules.js';
import { createMarker, DURATION, isDuration } from './tokens.js';
import { isPastVerb } from './verbs.js';
import { CHORE_NOUNS, isTaskNoun } from './vocabulary.js';

const NUMBER = String.raw`\d{1,9}(?:\.\d+)?`;
const HOURS = '(?:- )?(?:hours?|hrs?|h)';
const MINUTES = '(?:- )?(?:minut(?:es?|en|os|i|s)|minuets|mintues|mins?|mn|m)';
const UNIT = `(?:(?:more|whole|full|solid|extra) )?(?:(${HOURS})|${MINUTES})`;
const COUNTED_NOUN = '(?:loads?|times|bags?|kids|shirts|[ap]m)';
const APPROXIMATION = String.raw`(?:about|around|roughly|approx\.?|approximately|like|maybe|probably|almost|nearly|just|only|over|under|another|at least|close to|a (?:good|solid|full|whole|bit|little)|~)`;
const BACK_REFERENCE =
  '(?:(?:that|it|which|this|they|the whole thing) (?:all |only )?(?:took|was|lasted)|took|takes|taking|lasted|was)';

const TOPIC_PREFIX_PATTERN = /\b(?:every|(?:booked|scheduled) an?)$/;
const OFFSET_SUFFIX_PATTERN = /^(?:ago|away|early|late|later|old|pharmacy)(?: |$)/;
const CLAUSE_END_PATTERN = /^(?:$|[,.;)\n]|(?:and|then|each|yesterday|today)\b)/;
const QUANTITY_CONTEXT_PATTERN =
  /(?:[$€£#]|\b(?:and|at|by|of|to|on|until|till|age|chapter|grade|number|page|size|turned|x|\d+))$|\b(?:paid|pay|bought|cost|bill|rent|tipped|transferred)\b/;

const createDuration = (minutes, unitMinutes) =>
  createMarker(DURATION, { minutes: Math.round(minutes), unitMinutes });

/** Creates a rule for an amount of time. Offsets such as "2 hours ago" are not durations. */
function createAmountRule(source, createAmount) {
  return createRule(source, ({ groups, before, after }) =>
    OFFSET_SUFFIX_PATTERN.test(after) || TOPIC_PREFIX_PATTERN.test(before)
      ? null
      : [createAmount(groups)],
  );
}

function createUnitDuration(count, hourUnit) {
  const unitMinutes = hourUnit ? 60 : 1;
  return createDuration(count * unitMinutes, unitMinutes);
}

const AMOUNT_RULES = [
  createAmountRule(
    `(?:(${NUMBER}) |an? )?${HOURS} and (?:a )?(half|quarter)(?! (?:of )?(?:an )?hour)`,
    ([hours = 1, fraction]) => createDuration(hours * 60 + (fraction === 'half' ? 30 : 15), 60),
  ),
  createAmountRule(`(?:half|0\\.5) (?:of )?(?:an? )?${HOURS}`, () => createDuration(30)),
  createAmountRule(`(?:([13]) )?quarters? (?:of )?(?:an )?${HOURS}`, ([count = 1]) =>
    createDuration(count * 15),
  ),
  createAmountRule(
    `(?:(${NUMBER})|an?) ${HOURS} (?:and )?([0-5]?\\d) ${MINUTES}`,
    ([hours = 1, minutes]) => createDuration(hours * 60 + Number(minutes)),
  ),
  createAmountRule(
    `(?:(${NUMBER})|an) ${HOURS} (?:and )?([0-5]\\d)(?! ${COUNTED_NOUN} )`,
    ([hours = 1, minutes]) => createDuration(hours * 60 + Number(minutes)),
  ),
  createAmountRule(`(\\d\\d?):([0-5]\\d) ${HOURS}`, ([hours, minutes]) =>
    createDuration(hours * 60 + Number(minutes)),
  ),
  createAmountRule(`(\\d{1,3}) ['′](?! (?:s|\\d+) )`, ([minutes]) => createUnitDuration(minutes)),
  createAmountRule('an hour or 2', () => createDuration(90)),
  createAmountRule(`(${NUMBER}) (?:to|or|-) (${NUMBER}) ${UNIT}`, ([low, high, hourUnit]) =>
    createUnitDuration((Number(low) + Number(high)) / 2, hourUnit),
  ),
  createAmountRule(`(${NUMBER})(?: ish| odd| or so)? ${UNIT}`, ([count, hourUnit]) =>
    createUnitDuration(count, hourUnit),
  ),
  createAmountRule(`(?:a )?couple (?:of )?${UNIT}`, ([hourUnit]) =>
    createUnitDuration(2, hourUnit),
  ),
  createAmountRule('(?:a )?few (?:hours|hrs)', () => createDuration(180, 60)),
  createAmountRule('(?:an?|another) (?:(?:good|solid|full|whole|entire|extra) )?(?:hour|hr)', () =>
    createDuration(60, 60),
  ),
];

/** Creates the rule for minutes without a unit: "dishes 20", "took 45", "and mopped for 10". */
function createUnitlessRule(hasExplicitDuration) {
  return createRule(String.raw`\d{1,3}`, ({ tokens: [{ key }], before, after }) => {
    const minutes = Number(key);
    const [nextKey] = after.split(' ');
    if (before === '' || minutes < 5) return null;
    if (hasExplicitDuration && /(?:,|\band|\bthen)$/.test(before) && /^on$|ing$/.test(nextKey)) {
      return [createDuration(minutes)];
    }
    const isAtClauseEnd =
      CLAUSE_END_PATTERN.test(after) ||
      isPastVerb(nextKey) ||
      (CHORE_NOUNS.has(nextKey) && isTaskNoun(before.split(' ').pop()));
    if (!isAtClauseEnd) return null;
    if (/\b(?:took|took me|for about|for like|another)$/.test(before)) {
      return [createDuration(minutes)];
    }
    const isCount =
      QUANTITY_CONTEXT_PATTERN.test(before) ||
      /\b(?:about|around|before|after) (?:5|10)$/.test(`${before} ${key}`) ||
      (/\bfor$/.test(before) && !hasExplicitDuration);
    return minutes % 5 === 0 && !isCount ? [createDuration(minutes)] : null;
  });
}

const VAGUE_DURATION_RULE = createRule(
  `(?:for|spent|${BACK_REFERENCE}(?: me)?) (?:ages|forever|hours|a (?:little )?(?:while|bit)(?! of)|a long time|a few ${MINUTES}|(?:all|the(?: whole)?) (?:day|morning|afternoon|evening))`,
  () => [],
);

/** Absorbs the words around a duration marker, which would otherwise dangle in the title. */
const PHRASE_RULES = [
  createRule(`a ${DURATION}(?= (?:$|[^a-z]|(?:and|then|on|of|\\w+ing|\\w+day) ))`, ({ tokens }) =>
    tokens.slice(1),
  ),
  createRule(
    `(?:(each|both(?= took)) )?(?:(?:${BACK_REFERENCE}(?: me| us)?|spent|spend|spending|for|in) )?(?:${APPROXIMATION} ){0,3}${DURATION}` +
      '(?: (?:or so|or something|(?:- )?ish|long|straight|give or take|tops)){0,2}' +
      '(?: (each way)| (each|apiece)(?: time)?| ((?:in )?total|altogether|all together|in all))?',
    ({ tokens, groups: [leadingEach, eachWay, trailingEach, total] }) => {
      const duration = tokens.find(isDuration);
      return [
        {
          ...duration,
          minutes: duration.minutes * (eachWay ? 2 : 1),
          isPerTask: Boolean(leadingEach || trailingEach),
          isTotal: Boolean(total),
        },
      ];
    },
  ),
];

/** Replaces each duration phrase with a marker `{ minutes, unitMinutes, isPerTask, isTotal }`. */
export function markDurations(tokens) {
  const markedTokens = applyRules(tokens, [...AMOUNT_RULES, ...CLOCK_RANGE_RULES]);
  const unitlessRule = createUnitlessRule(markedTokens.some(isDuration));
  return applyRules(markedTokens, [unitlessRule, VAGUE_DURATION_RULE, ...PHRASE_RULES]);
}
