import { joinKeys } from './tokens.js';

const CONTEXT_TOKEN_COUNT = 8;

/**
 * Creates a rule that rewrites a sequence of whole tokens.
 *
 * `source` is a regular expression over token keys joined by single spaces. Repetition across
 * tokens must be bounded, which keeps parsing linear. `rewrite` receives `{ groups, tokens, before,
 * after }`, where `before` and `after` are the joined keys around the match. It returns the
 * replacement tokens, or null to keep the match.
 */
export function createRule(source, rewrite) {
  return { pattern: new RegExp(` (?:${source})(?= )`, 'g'), rewrite };
}

function applyRule(tokens, { pattern, rewrite }) {
  const output = [];
  let index = 0;
  let offset = 0;
  for (const match of ` ${joinKeys(tokens)} `.matchAll(pattern)) {
    while (offset < match.index) {
      output.push(tokens[index]);
      offset += tokens[index].key.length + 1;
      index += 1;
    }
    const endIndex = index + match[0].split(' ').length - 1;
    const matchedTokens = tokens.slice(index, endIndex);
    const replacement = rewrite({
      groups: match.slice(1),
      tokens: matchedTokens,
      before: joinKeys(tokens.slice(Math.max(0, index - CONTEXT_TOKEN_COUNT), index)),
      after: joinKeys(tokens.slice(endIndex, endIndex + CONTEXT_TOKEN_COUNT)),
    });
    output.push(...(replacement ?? matchedTokens));
    index = endIndex;
    offset += match[0].length;
  }
  return output.concat(tokens.slice(index));
}

/** Applies `rules` in order, each to the output of the previous one. */
export function applyRules(tokens, rules) {
  return rules.reduce(applyRule, tokens);
}
