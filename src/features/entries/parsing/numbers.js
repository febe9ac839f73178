import { applyRules, createRule } from './rewriteRules.js';

const DIGITS = 'zero one two three four five six seven eight nine'.split(' ');
const TEENS =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const VALUE_BY_WORD = new Map([
  ...[...DIGITS, ...TEENS].map((word, index) => [word, index]),
  ...TENS.map((word, index) => [word, (index + 2) * 10]),
  ['fourty', 40],
]);

const DIGIT = `(?:${DIGITS.join('|')})`;
const BELOW_HUNDRED = `(?:(?:${TENS.join('|')}|fourty)(?: ${DIGIT})?|${TEENS.join('|')}|${DIGIT})`;

function addNumberWord(total, { key }) {
  return key === 'hundred' ? (total || 1) * 100 : total + (VALUE_BY_WORD.get(key) ?? 0);
}

function mergeTokens(tokens, value) {
  const [{ prefix }] = tokens;
  const text = tokens.map((token) => token.prefix + token.text).join('');
  return [{ key: String(value), text: text.slice(prefix.length), prefix }];
}

const NUMBER_RULES = [
  createRule(
    `(?:(?:a|${DIGIT}) )?hundred(?: (?:and )?${BELOW_HUNDRED})?|${BELOW_HUNDRED}`,
    ({ tokens }) => mergeTokens(tokens, tokens.reduce(addNumberWord, 0)),
  ),
  createRule(String.raw`(\d+) point (\d+)`, ({ tokens, groups }) =>
    mergeTokens(tokens, groups.join('.')),
  ),
  createRule(String.raw`(\d+) and (?:a )?(half|quarter)`, ({ tokens, groups: [whole, fraction] }) =>
    mergeTokens(tokens, Number(whole) + (fraction === 'half' ? 0.5 : 0.25)),
  ),
  createRule(
    String.raw`(?:(\d) )?([13])/([24])`,
    ({ tokens, groups: [whole = 0, numerator, denominator] }) =>
      mergeTokens(tokens, Number(whole) + numerator / denominator),
  ),
];

/** Merges each spelled-out or fractional number into one token whose key is its decimal value. */
export function mergeNumberWords(tokens) {
  return applyRules(tokens, NUMBER_RULES);
}
