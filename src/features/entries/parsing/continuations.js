import { Boundary } from './segments.js';
import { isDuration } from './tokens.js';
import {
  findIntransitiveGroup,
  isKnownVerb,
  isObjectStart,
  isPastAction,
  isPastVerb,
  isVerb,
} from './verbs.js';
import {
  CHORE_NOUNS,
  createWordSet,
  DETERMINERS,
  isTaskNoun,
  PARTICLES,
  PREPOSITIONS,
  SUBORDINATORS,
} from './vocabulary.js';

const REMARK_WORDS = createWordSet(`
  again exhausted exhausting he he's it it's mostly not she she's such thanks that that's there they
  tired twice very was what which who`);
const GENERIC_VERBS = createWordSet('did do doing done finished handled');
const OBJECT_PRONOUNS = createWordSet('it them');
const FIXED_PAIR_PATTERN =
  /^(?:(?:trash|garbage|rubbish|bins) recycling|bath(?:time)? bed(?:time)?|pick drop|wash fold)$/;

const COMPLETE_ACTION_PATTERN =
  /^(?:babysat|exercised|gardened|read|studied|volunteered|wash\w* up|washing|worked(?: out)?)$/;
const COMPOUND_NOUN_PATTERN = /^(?:book club|dry clean|phone (?:bill|call)|post office|water bill)/;
const PURPOSE_PATTERN =
  /^(?:(?:went|ran|drove) (?:pharmacy|shops?|store|supermarket) (?:bought|got)|(?:called|rang|phoned|emailed) \S+ (?:asked|left))$/;
const MEAL_NOUNS = createWordSet('breakfast lunch dinner');

const getLastWord = ({ words }) => words[words.length - 1];
const hasSubject = ({ tokens }) => tokens.some(({ key }) => /^(?:i|we)(?:'ve)?$/.test(key));
const isBareVerb = (words) =>
  isVerb(words[0]) && (words.length === 1 || (words.length === 2 && PARTICLES.has(words[1])));

/** Matches "it was a mess", "because she was upset" and "with the kids". */
function isRemark(segment) {
  const [head] = segment.words;
  const isDependent = PREPOSITIONS.has(head) || SUBORDINATORS.has(head);
  return REMARK_WORDS.has(head) || head === 'because' || (isDependent && !hasSubject(segment));
}

/** Matches a `task` that is only the start of a sentence: "Sam and I", "while she napped, I". */
function isIncomplete({ head, tail, hasDuration }, { boundary, tokens }) {
  if (head !== tail || hasDuration) return false;
  const [firstWord] = head.words;
  if (firstWord === 'me' || firstWord === "didn't") return true;
  if (SUBORDINATORS.has(firstWord)) return !/^(?:i|we)$|ing$/.test(head.words[1] ?? '');
  const isName = head.words.length <= 2 && !isVerb(firstWord) && !isActivityPhrase(head.words);
  return isName && boundary === Boundary.AND && tokens[0].key === 'i';
}

/** Matches "went to the store and bought milk" and "called the school and asked about the trip". */
function isPurpose(previous, { words }) {
  return PURPOSE_PATTERN.test(`${previous.words[0]} ${getLastWord(previous)} ${words[0]}`);
}

/** Matches "washed and folded the towels" and "folded the laundry and put it away". */
function hasSharedObject(previous, { words, hasDuration, boundary }) {
  if (!isVerb(words[0])) return false;
  if (OBJECT_PRONOUNS.has(words[1])) return words.length <= 3 || PARTICLES.has(words[2]);
  if (!isBareVerb(previous.words) || CHORE_NOUNS.has(previous.words[0])) return false;

  const group = findIntransitiveGroup(previous.words[0]);
  if (!group) return !COMPLETE_ACTION_PATTERN.test(previous.words.join(' '));
  const hasComplement = words.length > 1 || hasDuration;
  return boundary === Boundary.AND && hasComplement && group === findIntransitiveGroup(words[0]);
}

function startsWithAction(task, segment) {
  const [head, next] = segment.words;
  if (isPastAction(head, next) || hasSubject(segment)) return true;
  if (isPastVerb(next) && isKnownVerb(next) && !DETERMINERS.has(head)) return true;
  if (!isKnownVerb(head)) return DETERMINERS.has(next) && !/^(?:all|both|half)$/.test(head);
  // After a past-tense verb, "water" and "wrapping paper" are further objects.
  return isObjectStart(next) || !isPastVerb(task.head.words[0]);
}

function isActivityPhrase(words) {
  return words.slice(0, 4).some(isTaskNoun);
}

/** Matches "school run" and "bedtime with Mia", but not "laundry detergent". */
function hasTaskNounHead(words) {
  const modifierIndex = words.findIndex((word) => PREPOSITIONS.has(word) || PARTICLES.has(word));
  return isTaskNoun(words[modifierIndex - 1]) || isTaskNoun(words[words.length - 1]);
}

/** Matches the last segment of "bought milk, eggs and bread" but not of "did dishes and laundry". */
function isListItem(task, { words, boundary, hasDuration }) {
  const [verb, object] = task.head.words;
  const hasSpecificVerb =
    isVerb(verb) && !GENERIC_VERBS.has(verb) && !COMPOUND_NOUN_PATTERN.test(`${verb} ${object}`);
  if (isBareVerb(task.tail.words) && task.tail === task.head) return false;
  if (boundary === Boundary.COMMA) {
    const isMealList = MEAL_NOUNS.has(getLastWord(task.tail)) && MEAL_NOUNS.has(words[0]);
    const isObject = isMealList || !hasTaskNounHead(words);
    return hasSpecificVerb && isObject && !hasDuration && !task.tail.hasDuration;
  }
  return hasSpecificVerb || !isActivityPhrase(words);
}

/** Matches "an hour cooking and cleaning", where the leading duration covers both activities. */
function isCoveredByDuration({ head }, segment) {
  const titleIndex = head.tokens.findIndex(({ key }) => key === head.words[0]);
  return (
    segment.boundary === Boundary.AND &&
    head.tokens.slice(0, titleIndex).some(isDuration) &&
    !isPastVerb(segment.words[0]) &&
    !hasSubject(segment)
  );
}

/** Reports whether `segment`, which has title words, continues `task` or starts a new one. */
export function isContinuation(task, segment) {
  if (task.hasDuration && segment.hasDuration) return false;
  if (isRemark(segment)) return !segment.separators.some(({ key }) => key === '\n');
  if (segment.boundary >= Boundary.SEQUENCE || (task.hasDay && segment.hasDay)) return false;

  const pair = `${getLastWord(task.tail)} ${segment.words[0]}`;
  if (segment.boundary === Boundary.AND && FIXED_PAIR_PATTERN.test(pair)) return true;
  if (isIncomplete(task, segment) || isCoveredByDuration(task, segment)) return true;
  const isSameAction = hasSharedObject(task.tail, segment) || isPurpose(task.tail, segment);
  if (isSameAction && !task.tail.hasDuration) return true;
  return !startsWithAction(task, segment) && isListItem(task, segment);
}
