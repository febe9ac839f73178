import { markCorrections } from './parsing/corrections.js';
import { markDays } from './parsing/days.js';
import { markDurations } from './parsing/durations.js';
import { hasOnlyFillers, removeFillers } from './parsing/fillers.js';
import { mergeNumberWords } from './parsing/numbers.js';
import { resolveDaysAgo, resolveMinutes } from './parsing/scope.js';
import { splitTasks } from './parsing/tasks.js';
import { buildTitle, getTitleTokens } from './parsing/titles.js';
import { tokenizeText } from './parsing/tokens.js';

/**
 * Splits typed or transcribed text into one draft per task.
 *
 * `minutes` is null and `daysAgo` is 0 unless the text states them. Weekday names resolve against
 * the local date of `now`. Values are not validated: the form reports those out of range. Text that
 * names no task, such as "20 minutes", becomes its own title so that it is never lost.
 *
 * @param {string} text
 * @param {{ now?: Date }} [options]
 * @returns {{ title: string, minutes: number | null, daysAgo: number }[]}
 */
export function parseEntryText(text, { now = new Date() } = {}) {
  const tokens = mergeNumberWords(removeFillers(tokenizeText(text)));
  if (hasOnlyFillers(tokens)) return [];

  const tasks = splitTasks(markCorrections(markDays(markDurations(tokens), now)));
  const minutesByTask = resolveMinutes(tasks);
  const daysAgoByTask = resolveDaysAgo(tasks);
  return tasks.map((task, index) => ({
    title: buildTitle(getTitleTokens(task.tokens)) || buildTitle(tokens),
    minutes: minutesByTask[index],
    daysAgo: daysAgoByTask[index],
  }));
}
