import { applyRules, createRule } from './rewriteRules.js';
import { isWord } from './tokens.js';
import { createWordSet } from './vocabulary.js';

/** Words that carry no meaning at the start of a clause. */
export const DISCOURSE_WORDS = createWordSet(`
  actually alright also and anyway but finally hey hi just like oh ok okay oops please plus right so
  then well yeah yep yes`);

const HESITATION = 'u+[hm]+|e+r+m*|a+h+|h+m+|mmm?|mm?-?hmm?|ugh+|phew';
const HEDGE = "basically|literally|honestly|you know|i (?:think|guess|reckon)|i'd say";
const FILLER = `(?:${HESITATION}|${HEDGE}|let's see|let me (?:see|think)|what else)`;
const TIME_OF_DAY = 'morning|afternoon|evening|night|breakfast|lunch|dinner|school|work';

const CLAUSE_START_PATTERN = /(?:^|[,.;\n]|\b(?:also|and|oh|ok|okay|oops|please|so|then))$/;
const OPEN_PHRASE_PATTERN = /(?:^|\b(?:a|about|for|i|my|of|spent|the|to|took|with|u[hm]+))$/;

const FILLER_RULES = [
  createRule(`${FILLER} \\.`, ({ before }) => (/(?:^|[.\n])$/.test(before) ? [] : null)),
  createRule(`(?:, )?${FILLER}(?: ,)?|, like ,`, ({ before, tokens }) => {
    if (tokens.some(({ text }) => text === 'ER')) return null;
    return tokens[0].key === ',' && !OPEN_PHRASE_PATTERN.test(before) ? [tokens[0]] : [];
  }),
  createRule('(a|for|my|of|the|to|with) (?:, )?\\1', ({ tokens }) => tokens.slice(0, 1)),
];

/** Phrases that address the app or introduce a clause. They are removed only at a clause start. */
const FRAMING_RULES = [
  '(?:i )?(?:forgot|meant) to (?:log|add|mention|say)(?: (?:this|that|it))?',
  "(?:(?:can|could) you (?:please )?)?(?:log|add|record)(?: that)?(?= (?:i|we|i've|:|half|an|\\d+) )",
  "(?:thank you|thanks|that's (?:about )?(?:it|all|everything))(?= (?:$|[,.\n]))",
  'first(?= (?:i|we|,) )',
  `(?:after|at|before|during|in) (?:the )?(?:${TIME_OF_DAY})(?: ,)?(?= (?:i|we) )`,
].map((source) =>
  createRule(source, ({ before }) => (CLAUSE_START_PATTERN.test(before) ? [] : null)),
);

/** Removes hesitations, stutters and framing phrases, with the commas that set them off. */
export function removeFillers(tokens) {
  const fluentTokens = applyRules(tokens, FILLER_RULES);
  if (tokens.some(isWord) && !fluentTokens.some(isWord)) return [];
  const unframedTokens = applyRules(fluentTokens, FRAMING_RULES);
  return unframedTokens.some(isWord) ? unframedTokens : fluentTokens;
}

/** Reports whether `tokens` are blank or hold only discourse words, such as "okay, so". */
export function hasOnlyFillers(tokens) {
  const words = tokens.filter(isWord);
  return words.length > 0
    ? words.every(({ key }) => DISCOURSE_WORDS.has(key))
    : tokens.every(({ key }) => key === '\n');
}
