import { getDeviceDate } from '../../calendar/dates';

/** The due time, or else the reminder time, or else null. */
export function getPlannedTime(todo) {
  return todo.dueAt ?? todo.remindAt;
}

/** To-dos are personal, so their days are the device's and not the couple's. */
export function getPlannedDate(todo) {
  const plannedTime = getPlannedTime(todo);
  return plannedTime && getDeviceDate(plannedTime);
}

function getGroupKey(todo, todayDate) {
  if (todo.done) return getDeviceDate(todo.completedAt) === todayDate ? 'done' : null;
  const plannedDate = getPlannedDate(todo);
  if (!plannedDate) return 'anytime';
  return plannedDate <= todayDate ? 'today' : 'later';
}

function sortByTime(todos, getTime) {
  return todos.sort((first, second) => Date.parse(getTime(first)) - Date.parse(getTime(second)));
}

/** Returns `{ today, later, anytime, done }`. `today` includes open to-dos of earlier days. */
export function groupTodos(todos, todayDate) {
  const groups = { today: [], later: [], anytime: [], done: [] };
  for (const todo of todos) groups[getGroupKey(todo, todayDate)]?.push(todo);
  return {
    today: sortByTime(groups.today, getPlannedTime),
    later: sortByTime(groups.later, getPlannedTime),
    anytime: sortByTime(groups.anytime, (todo) => todo.createdAt).reverse(),
    done: sortByTime(groups.done, (todo) => todo.completedAt).reverse(),
  };
}

/** Flattens `groups` into list rows: a 'heading', then that group's 'todo' rows. */
export function buildTodoRows(groups) {
  return Object.entries(groups)
    .filter(([, todos]) => todos.length > 0)
    .flatMap(([groupKey, todos]) => [
      { id: groupKey, type: 'heading', groupKey },
      ...todos.map((todo) => ({
        id: todo.id,
        type: 'todo',
        todo,
        isFirst: todo === todos[0],
        isLast: todo === todos.at(-1),
      })),
    ]);
}
