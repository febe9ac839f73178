import { applyRules, createRule } from './rewriteRules.js';
import { splitRunOn } from './runOns.js';
import { getTitleTokens } from './titles.js';
import { CORRECTION, isDay, isDuration, isMarker, isWord } from './tokens.js';

/** Kinds of boundary before a segment. Of adjacent separators, the highest value applies. */
export const Boundary = { NONE: 0, COMMA: 1, AND: 2, SEQUENCE: 3, SENTENCE: 4, CORRECTION: 5 };

function createSeparatorRule(source, boundary) {
  return createRule(source, ({ tokens }) => tokens.map((token) => ({ ...token, boundary })));
}

const SEPARATOR_RULES = [
  createSeparatorRule('[,/]', Boundary.COMMA),
  createSeparatorRule(String.raw`and|n|but|plus|\+|as well as|so(?= i )`, Boundary.AND),
  createSeparatorRule(
    '[;•]|then|also|as well(?! as)|afterwards?|followed by|(?:after|before) that',
    Boundary.SEQUENCE,
  ),
  createSeparatorRule('[.\n]', Boundary.SENTENCE),
  createSeparatorRule(CORRECTION, Boundary.CORRECTION),
];

function createSegment(tokens, separators, boundary) {
  return {
    tokens,
    separators,
    boundary,
    words: getTitleTokens(tokens)
      .filter((token) => isWord(token))
      .map(({ key }) => key),
    hasDuration: tokens.some(isDuration),
    hasDay: tokens.some(isDay),
  };
}

function groupBySeparator(tokens) {
  const groups = [{ separators: [], tokens: [] }];
  for (const token of applyRules(tokens, SEPARATOR_RULES)) {
    if (token.boundary) groups.push({ separators: [token], tokens: [] });
    else groups[groups.length - 1].tokens.push(token);
  }
  return groups;
}

/**
 * Splits `tokens` at every possible task boundary. A segment has its `tokens`, the keys of its
 * title as `words`, and the `separators` and kind of `boundary` before it.
 */
export function splitSegments(tokens) {
  const segments = [];
  let separators = [];
  for (const group of groupBySeparator(tokens)) {
    separators.push(...group.separators);
    if (getTitleTokens(group.tokens).length === 0 && !group.tokens.some(isMarker)) continue;

    const [firstPart, ...otherParts] = splitRunOn(group.tokens);
    const boundary = separators.reduce(
      (max, token) => Math.max(max, token.boundary),
      Boundary.NONE,
    );
    segments.push(createSegment(firstPart, separators, boundary));
    otherParts.forEach((part) => segments.push(createSegment(part, [], Boundary.SEQUENCE)));
    separators = [];
  }
  return segments;
}
