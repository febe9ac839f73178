import { Boundary } from './segments.js';
import { getTitleTokens } from './titles.js';
import { isWord } from './tokens.js';
import { isPastVerb } from './verbs.js';
import { DETERMINERS, PREPOSITIONS } from './vocabulary.js';

// Each elliptical task copies from the previous one, so the limit keeps the output linear.
const MAX_SOURCE_TOKEN_COUNT = 40;

function countElidedTokens(title, { tokens, words }) {
  if (words.length === 0) return title.length;
  if (words.some(isPastVerb)) return 0;
  const firstKey = tokens.find(isWord).key;
  if (firstKey === 'the')
    return isPastVerb(title[0]?.key) && DETERMINERS.has(title[1]?.key) ? 1 : 0;
  const isPrepositionalPhrase = PREPOSITIONS.has(tokens[0].key);
  return isPrepositionalPhrase ? Math.max(0, title.map(({ key }) => key).indexOf(firstKey)) : 0;
}

/**
 * Returns the title tokens of the previous `task` that `segment` omits: "did" in "did the dishes
 * and the laundry", or the whole title in "walked the dog yesterday and today".
 */
export function getElidedTokens(task, segment) {
  const isNewSentence = segment.boundary === Boundary.SENTENCE && segment.words.length > 0;
  if (isNewSentence) return [];
  const title = getTitleTokens(task.tokens.slice(0, MAX_SOURCE_TOKEN_COUNT));
  return title.slice(0, countElidedTokens(title, segment));
}
