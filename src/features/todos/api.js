import { useMemo } from 'react';
import { useAllPagesQuery } from '../../api';
import { TodosListResponse } from '../../api/generated/schemas';
import { useDeviceDate } from '../../calendar';
import { useRecordsWithQueuedWrites } from '../../offline';
import { getPlannedDate, groupTodos } from './groupTodos';

/** @typedef {import('zod').infer<typeof TodosListResponse>['results'][number]} Todo */

const MAX_HOME_TODO_COUNT = 3;

/** Returns `{ query, todos, isComplete }`. Until `isComplete`, the server may have more to-dos. */
export function useTodos() {
  const query = useAllPagesQuery({ url: '/todos', schema: TodosListResponse });
  const todos = useRecordsWithQueuedWrites('todos', query);
  return { query, todos, isComplete: query.data !== undefined && !query.hasNextPage };
}

export function useTodoGroups(todos) {
  const todayDate = useDeviceDate();
  return useMemo(() => groupTodos(todos, todayDate), [todos, todayDate]);
}

/** The first few open to-dos that are planned for today itself. */
export function useTodosDueToday() {
  const todayDate = useDeviceDate();
  const { today } = useTodoGroups(useTodos().todos);
  return today.filter((todo) => getPlannedDate(todo) === todayDate).slice(0, MAX_HOME_TODO_COUNT);
}
