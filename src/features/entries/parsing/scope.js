import { getTitleTokens } from './titles.js';
import { isDay, isDuration, joinKeys } from './tokens.js';

/** Returns the count in "3 loads" or "walked the dog twice", or 1. */
function getRepeatCount({ tokens }) {
  const keys = joinKeys(tokens).replace(/\bat \d+/g, '');
  return /\btwice\b/.test(keys) ? 2 : Number(/(?:^| )([1-9]\d?) [a-z]/.exec(keys)?.[1] ?? 1);
}

/** Returns the minutes of each of `tasks`, which share a `duration` stated as "each" or "total". */
function distributeMinutes({ minutes, isPerTask }, tasks) {
  if (isPerTask) {
    return tasks.map((task) => minutes * (tasks.length === 1 ? getRepeatCount(task) : 1));
  }
  const quotient = Math.floor(minutes / tasks.length);
  return tasks.map((task, index) => quotient + (index < minutes % tasks.length ? 1 : 0));
}

/** Returns each task's minutes or null. "Each" and "total" cover the untimed tasks before them. */
export function resolveMinutes(tasks) {
  const minutesByTask = [];
  let untimedIndex = 0;
  tasks.forEach((task, index) => {
    const duration = task.tokens.find(isDuration);
    minutesByTask.push(duration?.minutes ?? null);
    if (duration?.isPerTask || duration?.isTotal) {
      const shares = distributeMinutes(duration, tasks.slice(untimedIndex, index + 1));
      minutesByTask.splice(untimedIndex, shares.length, ...shares);
    }
    if (duration) untimedIndex = index + 1;
  });
  return minutesByTask;
}

function findStatedDay({ tokens, sentenceIndex }) {
  const dayIndex = tokens.findIndex(isDay);
  if (dayIndex < 0) return null;
  const isLeading = dayIndex < tokens.indexOf(getTitleTokens(tokens)[0]);
  return { daysAgo: tokens[dayIndex].daysAgo, isLeading, sentenceIndex };
}

/**
 * Returns each task's daysAgo. A day before a title ("yesterday I cooked") applies until the next
 * stated day. A day after a title ("cooked and mopped yesterday") applies within its sentence.
 */
export function resolveDaysAgo(tasks) {
  const statedDays = tasks.map(findStatedDay);
  const firstDayBySentence = new Map(
    statedDays
      .filter(Boolean)
      .reverse()
      .map((day) => [day.sentenceIndex, day]),
  );
  let currentDay = null;
  return tasks.map(({ sentenceIndex }, index) => {
    currentDay = statedDays[index] ?? currentDay;
    if (currentDay?.sentenceIndex === sentenceIndex) return currentDay.daysAgo;
    const laterDay = firstDayBySentence.get(sentenceIndex);
    if (laterDay && !laterDay.isLeading) return laterDay.daysAgo;
    return currentDay?.isLeading ? currentDay.daysAgo : 0;
  });
}
