import { DISCOURSE_WORDS, removeFillers } from './fillers.js';
import { buildTitle, getTitleTokens } from './titles.js';
import { isWord, joinKeys, tokenizeText } from './tokens.js';

const OBLIGATION =
  "(?:(?:i|we)(?:'ve|'ll)? )?(?:(?:still|really|also|just) )?(?:need to|have to|have got to|gotta|must(?! have )|should(?! have ))|(?:i|we)'ve got to";
const TODO = '(?:to-?do|to do)';
const REQUEST_PREFIXES = [
  `(?:(?:can|could|will) you (?:please )?)?remind (?:me|us) (?:to|about|of|(?:that )?(?:${OBLIGATION})|that)`,
  "(?:don'?t|do not) (?:let me )?forget(?: to| about)?",
  `(?:(?:${OBLIGATION}) )?remember to`,
  '(?:(?:set|add) a )?reminder (?:to|for|:)',
  `(?:add a |new )?${TODO} :|add a ${TODO}|todo|note to self`,
  OBLIGATION,
];
const REQUEST_PATTERN = new RegExp(`^(?:${REQUEST_PREFIXES.join('|')})(?= )`);
const LIST_REQUEST_PATTERN = new RegExp(
  `^(?:add|put) (.+) (?:to|on) (?:my|the) ${TODO}s?(?: list)?(?: \\.)?$`,
);

const countKeys = (keys) => keys.split(' ').length;

function getRequestedTokens(tokens) {
  const keys = joinKeys(tokens);
  const prefix = REQUEST_PATTERN.exec(keys)?.[0];
  if (prefix) return tokens.slice(countKeys(prefix));
  const listItem = LIST_REQUEST_PATTERN.exec(keys)?.[1];
  return listItem ? tokens.slice(1, 1 + countKeys(listItem)) : [];
}

/**
 * Returns the to-do title in a request such as "remind me to call the dentist", or null if `text`
 * is not such a request. A day or time in the request stays in the title.
 */
export function parseTodoRequest(text) {
  const tokens = removeFillers(tokenizeText(text));
  const startIndex = tokens.findIndex((token) => isWord(token) && !DISCOURSE_WORDS.has(token.key));
  if (startIndex < 0) return null;
  return buildTitle(getTitleTokens(getRequestedTokens(tokens.slice(startIndex)))) || null;
}
