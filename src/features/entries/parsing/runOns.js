import { isTitlePrefix } from './titles.js';
import { isDay, isDuration, isMarker, isWord } from './tokens.js';
import {
  findIntransitiveGroup,
  isBaseVerb,
  isKnownVerb,
  isObjectStart,
  isPastAction,
  isPastVerb,
  isVerb,
} from './verbs.js';
import {
  ACTIVITY_NOUNS,
  AUXILIARIES,
  CHORE_NOUNS,
  createWordSet,
  DETERMINERS,
  PREPOSITIONS,
  SUBORDINATORS,
} from './vocabulary.js';

const SUBJECT_WORDS = createWordSet("also i i've just we");
const THIRD_PERSON_SUBJECTS = createWordSet('he she they');
// A verb after one of these is its complement: "got the car washed", "help Sam clean the shed".
const CAUSATIVE_VERBS = createWordSet('get got had have help let watch');
const TIME_NOUNS = createWordSet('bed bedtime breakfast dinner lunch school work');
const MAX_SUBJECT_TOKEN_COUNT = 3;

function canEndTask({ key }) {
  const needsComplement =
    [DETERMINERS, AUXILIARIES, THIRD_PERSON_SUBJECTS].some((words) => words.has(key)) ||
    (PREPOSITIONS.has(key) && key !== 'on' && key !== 'in');
  return !needsComplement && !key.endsWith("'s");
}

/** Reports whether `tokens[index]` starts a task after one whose title begins with `headKey`. */
function isTaskStart(tokens, index, headKey) {
  const [previous, { key }, next] = tokens.slice(index - 1, index + 2);
  if (!canEndTask(previous)) return false;
  if (CHORE_NOUNS.has(key)) {
    return isDuration(previous)
      ? CHORE_NOUNS.has(headKey)
      : CHORE_NOUNS.has(previous.key) && previous.key !== key;
  }

  const hasObject = isWord(next) && !PREPOSITIONS.has(next.key);
  if (!isPastAction(key, next?.key)) {
    const isImperative = isBaseVerb(headKey) && !isPastVerb(headKey) && previous.key !== headKey;
    return (
      isImperative && !CAUSATIVE_VERBS.has(headKey) && isBaseVerb(key) && isObjectStart(next?.key)
    );
  }
  if (isMarker(previous)) return true;
  if (CAUSATIVE_VERBS.has(headKey) || !isVerb(headKey)) {
    const isTask = isVerb(headKey) || CHORE_NOUNS.has(headKey) || ACTIVITY_NOUNS.has(previous.key);
    return isTask && hasObject && (DETERMINERS.has(next.key) || !isObjectStart(next.key));
  }
  if (!isKnownVerb(key)) return isObjectStart(next?.key);
  if (previous.key === headKey && !findIntransitiveGroup(headKey)) return false;
  return (
    hasObject ||
    findIntransitiveGroup(key) !== undefined ||
    /^(?:to|with)$/.test(next?.key ?? '') ||
    key === 'went'
  );
}

/** Returns the index where the task of the verb at `verbIndex` begins, with its subject and day. */
function findTaskBoundary(tokens, verbIndex, clause) {
  let index = verbIndex;
  while (verbIndex - index < MAX_SUBJECT_TOKEN_COUNT && SUBJECT_WORDS.has(tokens[index - 1]?.key)) {
    index -= 1;
  }
  return isDay(tokens[index - 1]) && clause.dayIndex < index - 1 ? index - 1 : index;
}

/** Returns the end index (exclusive) of the task that begins at `startIndex`. */
function findTaskEnd(tokens, startIndex) {
  const clause = { headIndex: null, durationIndex: null, dayIndex: null, isSubordinate: false };
  for (let index = startIndex; index < tokens.length; index += 1) {
    const [token, next] = tokens.slice(index, index + 2);
    if (isDay(token)) {
      clause.dayIndex ??= index;
    } else if (isDuration(token)) {
      if (clause.durationIndex !== null && clause.headIndex !== null) {
        return clause.headIndex < clause.durationIndex ? clause.durationIndex + 1 : index;
      }
      clause.durationIndex = index;
    } else if (clause.headIndex === null) {
      if (!isTitlePrefix(token, next)) clause.headIndex = index;
    } else if (SUBORDINATORS.has(token.key) && !TIME_NOUNS.has(next?.key)) {
      clause.isSubordinate = true;
    } else if (clause.isSubordinate) {
      clause.isSubordinate = !isPastVerb(token.key) && !AUXILIARIES.has(token.key);
    } else if (isTaskStart(tokens, index, tokens[clause.headIndex].key)) {
      return findTaskBoundary(tokens, index, clause);
    }
  }
  return tokens.length;
}

/** Splits `tokens` that hold no separator, as in "fed the cat walked the dog", into one per task. */
export function splitRunOn(tokens) {
  const parts = [];
  for (let startIndex = 0; startIndex < tokens.length;) {
    const endIndex = findTaskEnd(tokens, startIndex);
    parts.push(tokens.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return parts;
}
