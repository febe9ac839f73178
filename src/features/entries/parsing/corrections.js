import { applyRules, createRule } from './rewriteRules.js';
import { getTitleTokens } from './titles.js';
import { CORRECTION, createMarker, DAY, DURATION, isMarker } from './tokens.js';
import { isPastVerb, isVerb } from './verbs.js';

const PAUSE = '(?:[,.-] )?';
const EXPLICIT_CUE = 'no (?:, )?(?:wait|sorry)|wait (?:, )?no|i meant?|scratch that|or rather';
// These words are a correction only before a new value: "said sorry" is a task.
const VALUE_CUE = `(?:${EXPLICIT_CUE}|no|nope|sorry|wait|actually|oops|oh|well|or|more(?: like)?|make (?:that|it)|(?:it|that) was)`;
const VALUE_CUES = `${PAUSE}(?:${VALUE_CUE} ${PAUSE}){1,4}`;

const CORRECTION_RULES = [
  // "20, no 30 minutes"
  createRule(
    `(?:(?:for|spent|took) )?(?:about )?\\d[\\d.]* ${VALUE_CUES}${DURATION}`,
    ({ tokens }) => tokens.slice(-1),
  ),
  // "2 hours, no 3"
  createRule(
    `${DURATION} ${VALUE_CUES}(\\d{1,4}(?:\\.\\d+)?)(?= (?:$|[^a-z]|and |then ))`,
    ({ tokens: [duration], groups: [count] }) => [
      { ...duration, minutes: Math.round(count * (count < 10 ? (duration.unitMinutes ?? 1) : 1)) },
    ],
  ),
  // "30 minutes, not 20"
  createRule(`(?:${DURATION}|${DAY}) ${PAUSE}not (?:${DURATION}|${DAY}|\\d+)`, ({ tokens }) =>
    tokens.slice(0, 1),
  ),
  // "on Monday, sorry, Tuesday"
  createRule(`(${DURATION}|${DAY}) ${VALUE_CUES}\\1`, ({ tokens }) => tokens.slice(-1)),
  // "20 minutes of ironing, actually 30 minutes"
  createRule(`${VALUE_CUES}(?:${DURATION}|${DAY})(?= (?:$|[,.;\n]|and |then ))`, ({ tokens }) => {
    const isTitleWord = tokens.length === 2 && /^(?:sorry|wait|well)$/.test(tokens[0].key);
    return isTitleWord ? null : [createMarker(CORRECTION), ...tokens.slice(-1)];
  }),
  // "fed the cat, I mean the dog"
  createRule(
    `${PAUSE}(?:(?:no|sorry) ${PAUSE})?(?:${EXPLICIT_CUE})(?: ,)?|, (?:no|sorry) ,`,
    () => [createMarker(CORRECTION)],
  ),
];

/** Resolves corrections of an adjacent value, and replaces other correction cues with a marker. */
export function markCorrections(tokens) {
  return applyRules(tokens, CORRECTION_RULES);
}

/** Returns how many leading tokens of `title` remain when `replacement` corrects it. */
function countRetainedTokens(title, replacement) {
  if (replacement.length === 0) return title.length;
  if (isPastVerb(replacement[0].key)) return 0;
  const repeatedIndex = title.map(({ key }) => key).lastIndexOf(replacement[0].key);
  if (repeatedIndex >= 0) return repeatedIndex;
  return Math.max(title.length - replacement.length, isVerb(title[0]?.key) ? 1 : 0);
}

/** Returns `tokens` with the words, duration or day that `correctionTokens` restate replaced. */
export function applyCorrection(tokens, correctionTokens) {
  const title = getTitleTokens(tokens);
  const replacement = getTitleTokens(correctionTokens);
  const markers = [...tokens, ...correctionTokens].filter(isMarker);
  const latestMarkerByKey = new Map(markers.map((marker) => [marker.key, marker]));
  return [
    ...latestMarkerByKey.values(),
    ...title.slice(0, countRetainedTokens(title, replacement)),
    ...replacement,
  ];
}
