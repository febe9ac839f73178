import { TodoScreen } from './screens/TodoScreen';

export { useTodos, useTodosDueToday } from './api';
export { DueTodoRow } from './components/DueTodoRow';
export { TodosTab } from './screens/TodosTab';
export { useAddTodo, useTodoWrites } from './useTodoWrites';

export const todoRoutes = [{ name: 'Todo', component: TodoScreen, presentation: 'form' }];
