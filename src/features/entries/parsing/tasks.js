import { isContinuation } from './continuations.js';
import { applyCorrection } from './corrections.js';
import { getElidedTokens } from './ellipsis.js';
import { Boundary, splitSegments } from './segments.js';

// A correction rebuilds its task, so the limit keeps repeated corrections linear.
const MAX_CORRECTED_TOKEN_COUNT = 40;

const hasWords = (segment) => segment.words.length > 0;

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
  if (isCorrection(task, segment)) {
    task.tokens = applyCorrection(task.tokens, segment.tokens);
  } else {
    const [firstToken, ...otherTokens] = segment.tokens;
    const leadingTokens =
      hasWords(segment) && task.head
        ? [...segment.separators, firstToken]
        : [{ ...firstToken, prefix: ' ' }];
    [...leadingTokens, ...otherTokens].forEach((token) => task.tokens.push(token));
  }
  task.hasDuration ||= segment.hasDuration;
  task.hasDay ||= segment.hasDay;
  if (hasWords(segment)) {
    task.head ??= segment;
    task.tail = segment;
  }
}

/** Reports whether `segment`, which holds only a duration or a day, belongs to the next title. */
function isIntroduction(task, segment, nextSegments) {
  const titleSegment = nextSegments.find(hasWords);
  if (!titleSegment || titleSegment.boundary === Boundary.CORRECTION) return false;
  if (segment.boundary < titleSegment.boundary) return false;
  return segment.hasDay || task.hasDuration;
}

/** Returns the task that `segment` starts, or null if `segment` is part of the current `task`. */
function createNextTask(task, [segment, ...nextSegments], sentenceIndex) {
  if (!task.head || isCorrection(task, segment)) return null;
  const nextTask = createTask(sentenceIndex);
  if (hasWords(segment)) {
    if (isContinuation(task, segment)) return null;
    return { ...nextTask, tokens: getElidedTokens(task, segment) };
  }
  if (isIntroduction(task, segment, nextSegments)) return nextTask;

  const hasSecondValue = segment.hasDay ? task.hasDay : task.hasDuration;
  if (!hasSecondValue || segment.boundary === Boundary.COMMA) return null;
  return { ...nextTask, tokens: getElidedTokens(task, segment), head: task.head, tail: task.tail };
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
    const nextTask = createNextTask(task, segments.slice(index, index + 3), sentenceIndex);
    if (nextTask) tasks.push(nextTask);
    appendSegment(nextTask ?? task, segment);
  });
  return tasks;
}
