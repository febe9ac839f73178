import { applyRules, createRule } from './rewriteRules.js';
import { isWord } from './tokens.js';
import { createWordSet } from './vocabulary.js';

/** Words that carry no meaning at the start of a clause. */
export const DISCOURSE_WORDS = createWordSet(`
  actually alright also and anyway basically but finally hey hi just like oh ok okay please plus
  right so then well yeah yep yes`);

const HESITATION = 'u+[hm]+|e+r+m*|a+h+|h+m+|mm+h*m|ugh+|phew';
const FILLER_PHRASE = `basically|literally|honestly|you know|i (?:think|guess|reckon)|i'd say|let's see|let me (?:see|think)|what else`;

const FILLER_RULES = [
  createRule(`(?:${HESITATION}|${FILLER_PHRASE}) \\.`, ({ before, tokens }) =>
    /(?:^|[.\n])$/.test(before) ? [] : tokens,
  ),
  createRule(`(, )?(?:${HESITATION}|${FILLER_PHRASE})(?: ,)?|(, )like ,`, ({ before, tokens }) => {
    const isInsidePhrase = /(?:^|\b(?:a|about|for|i|my|of|spent|the|to|took|with|u[hm]+))$/.test(
      before,
    );
    return tokens[0].key === ',' && !isInsidePhrase ? [tokens[0]] : [];
  }),
];

/** Removes hesitations and filler phrases, with the punctuation that only sets them off. */
export function removeFillers(tokens) {
  const remainingTokens = applyRules(tokens, FILLER_RULES);
  const hasRemovedEveryWord = tokens.some(isWord) && !remainingTokens.some(isWord);
  return hasRemovedEveryWord ? [] : remainingTokens;
}

/** Reports whether `tokens` are blank or hold only discourse words, such as "okay, so". */
export function hasOnlyFillers(tokens) {
  const words = tokens.filter(isWord);
  return words.length > 0
    ? words.every(({ key }) => DISCOURSE_WORDS.has(key))
    : tokens.every(({ key }) => key === '\n');
}
