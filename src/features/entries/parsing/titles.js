import { DISCOURSE_WORDS } from './fillers.js';
import { isMarker, isPunctuation } from './tokens.js';
import { isPastVerb } from './verbs.js';
import { createWordSet } from './vocabulary.js';

const LEADING_WORDS = createWordSet(`
  a afterward afterwards already an even for i i'd i'm i've im ive lastly later maybe now of
  on probably the to we we're we've`);
const TRAILING_WORDS = createWordSet(`
  about actually also and at but for from i like maybe of ok okay or please probably roughly so spent
  the then though to too with yeah`);
const TENSE_AUXILIARIES = createWordSet('am been had have was were');
const PAIRED_PUNCTUATION_PATTERN = /^[()[\]<>"“”'‘]$/;

const isSeparatorSymbol = (token) =>
  isPunctuation(token) && !PAIRED_PUNCTUATION_PATTERN.test(token.key);

/** Reports whether `token` is dropped at the start of a title, given the `nextToken` after it. */
export function isTitlePrefix(token, nextToken) {
  if (token.key === 'on' && nextToken?.key === 'hold') return false;
  if (TENSE_AUXILIARIES.has(token.key)) {
    return isPastVerb(nextToken?.key) || /^(?:been|just|done|to)$|ing$/.test(nextToken?.key ?? '');
  }
  return isSeparatorSymbol(token) || DISCOURSE_WORDS.has(token.key) || LEADING_WORDS.has(token.key);
}

const isTitleSuffix = (token) => isSeparatorSymbol(token) || TRAILING_WORDS.has(token.key);

function isEmptyBracket(token, index, tokens) {
  const pairs = [tokens[index - 1]?.key + token.key, token.key + tokens[index + 1]?.key];
  return pairs.includes('()') || pairs.includes('[]');
}

/** Returns `tokens` without markers, the subject, and dangling words or punctuation. */
export function getTitleTokens(tokens) {
  const words = tokens
    .filter((token) => !isMarker(token))
    .filter((token, index, others) => !isEmptyBracket(token, index, others));
  let startIndex = 0;
  let endIndex = words.length;
  while (startIndex < endIndex && isTitlePrefix(words[startIndex], words[startIndex + 1])) {
    startIndex += 1;
  }
  while (startIndex < endIndex && isTitleSuffix(words[endIndex - 1])) endIndex -= 1;
  return words.slice(startIndex, endIndex);
}

/** Joins `tokens` as written and capitalizes the first letter, except in names such as "iPad". */
export function buildTitle(tokens) {
  const title = tokens
    .map((token) => token.prefix + token.text)
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
  return /^[a-z][A-Z]/.test(title) ? title : title.charAt(0).toUpperCase() + title.slice(1);
}
