import { isContinuation } from './continuations.js';
import { applyCorrection } from './corrections.js';
import { Boundary, splitSegments } from './segments.js';
import { isWord } from './tokens.js';
import { isPastVerb } from './verbs.js';
import { DETERMINERS } from './vocabulary.js';

// A correction rebuilds its task, so the limit keeps repeated corrections linear.
const MAX_CORRECTED_TOKEN_COUNT = 40;

function createTask(sentenceIndex) {
  return { tokens: [], sentenceIndex, head: null, tail: null, hasDuration: false, hasDay: false };
}

function isCorrection(task, { boundary, words }) {
  return (
    boundary === Boundary.CORRECTION &&
    task.tokens.length <= MAX_CORRECTED_TOKEN_COUNT &&
    !/^(?:it|that|he|she|they)\b/.test(words[0] ?? '')
  );
}

function appendSegment(task, segment) {
  const hasWords = segment.words.length > 0;
  if (isCorrection(task, segment)) {
    task.tokens = applyCorrection(task.tokens, segment.tokens);
  } else {
    const separators = hasWords && task.head ? segment.separators : [];
    [...separators, ...segment.tokens].forEach((token) => task.tokens.push(token));
  }
  task.hasDuration ||= segment.hasDuration;
  task.hasDay ||= segment.hasDay;
  if (hasWords) {
    task.head ??= segment;
    task.tail = segment;
  }
}

/** Reports whether `segment`, which holds only a duration or a day, introduces `nextSegment`. */
function isIntroduction(task, segment, nextSegment) {
  if (!nextSegment || nextSegment.boundary === Boundary.CORRECTION) return false;
  if (segment.hasDuration) return task.hasDuration;
  return task.hasDay || segment.boundary >= nextSegment.boundary;
}

function isNewTask(task, segment, nextSegment) {
  if (!task.head || isCorrection(task, segment)) return false;
  return segment.words.length > 0
    ? !isContinuation(task, segment)
    : isIntroduction(task, segment, nextSegment) && nextSegment.words.length > 0;
}

/** Repeats the verb of `task` in `segment`: "cleaned the hall 10 min and the porch 5 min". */
function restoreElidedVerb({ head }, segment) {
  const objectIndex = segment.tokens.findIndex(isWord);
  const isElided =
    segment.tokens[objectIndex]?.key === 'the' &&
    !segment.words.some(isPastVerb) &&
    isPastVerb(head.words[0]) &&
    DETERMINERS.has(head.words[1]);
  if (!isElided || segment.boundary === Boundary.SENTENCE) return segment;

  const tokens = [...segment.tokens];
  const verb = head.tokens.find(({ key }) => key === head.words[0]);
  tokens.splice(objectIndex, 1, verb, { ...tokens[objectIndex], prefix: ' ' });
  return { ...segment, tokens };
}

/**
 * Groups `tokens` into at least one task `{ tokens, sentenceIndex }`. `head` and `tail` are the
 * task's first and last segments that have title words.
 */
export function splitTasks(tokens) {
  const tasks = [createTask(0)];
  let sentenceIndex = 0;
  splitSegments(tokens).forEach((segment, index, segments) => {
    const task = tasks[tasks.length - 1];
    if (segment.boundary === Boundary.SENTENCE && task.head) sentenceIndex += 1;
    if (isNewTask(task, segment, segments[index + 1])) {
      const nextTask = createTask(sentenceIndex);
      appendSegment(nextTask, restoreElidedVerb(task, segment));
      tasks.push(nextTask);
    } else {
      appendSegment(task, segment);
    }
  });
  return tasks;
}
