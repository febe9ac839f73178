export const todoRoutes = [];
export const TodosTab = () => null;
export const DueTodoRow = () => null;
export const useTodosDueToday = () => [];
export const useAddTodo = () => () => null;
