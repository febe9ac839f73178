/**
 * A token is `{ key, text, prefix }`. Patterns match the normalized `key`; `prefix` and `text`
 * reproduce the input in a title. A marker token replaces a recognized phrase and holds its value.
 */
export const DURATION = '<duration>';
export const DAY = '<day>';
export const CORRECTION = '<correction>';

const PUNCTUATION = String.raw`,.;:!?…()[\]<>"“”'‘’&+/~=•*·–—。，、；！？\-`;
const LETTER = String.raw`[^\s\d${PUNCTUATION}]`;
const ABBREVIATION = String.raw`(?:dr|mrs?|ms|st|approx|appt|vs|[ap]\.m)\.`;
const NUMERAL = String.raw`\d+(?:[.,:/]\d+)*(?:(?:st|nd|rd|th)\b)?`;
const WORD = `${LETTER}+(?:['’.&/-]${LETTER}+)*`;
const TOKEN_PATTERN = new RegExp(`${ABBREVIATION}|${NUMERAL}|${WORD}|[\n${PUNCTUATION}]`, 'gi');
const PUNCTUATION_PATTERN = new RegExp(`^[\n${PUNCTUATION}]$`);
const LIST_NUMBER_PATTERN = /^ {0,8}\d{1,2}[.)] (?=\S)/gm;
const HYPHENATED_AMOUNT_PATTERN =
  /^(?:twen|thir|for|fif|six|seven|eigh|nine)ty-|\b(?:half|hour|minute)\b/i;
const EQUIVALENT_KEYS = new Map(
  Object.entries({
    '–': '-',
    '—': '-',
    '&': 'and',
    '…': ',',
    '，': ',',
    '、': ',',
    '；': ';',
    '。': '.',
    '!': '.',
    '?': '.',
    '！': '.',
    '？': '.',
    '½': '1/2',
    '¼': '1/4',
    '¾': '3/4',
  }),
);

function createToken(text, prefix) {
  const key = text
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/^([ap])\.m\.?$/, '$1m')
    .replace(/^(\d+),(\d\d?)$/, '$1.$2');
  return { key: EQUIVALENT_KEYS.get(key) ?? key, text, prefix };
}

/** Splits `text` into words, numerals, punctuation and line breaks. */
export function tokenizeText(text) {
  const source = text
    .replace(LIST_NUMBER_PATTERN, '')
    .replace(/\.{2,}/g, '…')
    .replace(/([a-z]{2}\.)(?=[A-Z])/g, '$1 ')
    .replace(/(^|\s)\.(?=\d)/g, (match, space) => `${space}0.`);
  return Array.from(source.matchAll(TOKEN_PATTERN)).flatMap((match) => {
    const prefix = /\s/.test(source.charAt(match.index - 1)) ? ' ' : '';
    const parts = HYPHENATED_AMOUNT_PATTERN.test(match[0]) ? match[0].split('-') : [match[0]];
    return parts.map((part, index) => createToken(part, index === 0 ? prefix : '-'));
  });
}

export const createMarker = (key, values) => ({ key, text: '', prefix: '', ...values });
export const isDuration = (token) => token?.key === DURATION;
export const isDay = (token) => token?.key === DAY;
export const isMarker = (token) => token.text === '';
export const isPunctuation = (token) => PUNCTUATION_PATTERN.test(token.key);
export const isWord = (token) => token !== undefined && !isMarker(token) && !isPunctuation(token);
export const joinKeys = (tokens) => tokens.map((token) => token.key).join(' ');
