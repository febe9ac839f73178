import { TodoScreen } from './screens/TodoScreen';

export { useAddTodo, useTodos, useTodosDueToday, useTodoWrites } from './api';
export { DueTodoRow } from './components/DueTodoRow';
export { TodosTab } from './screens/TodosTab';

export const todoRoutes = [{ name: 'Todo', component: TodoScreen, presentation: 'form' }];
