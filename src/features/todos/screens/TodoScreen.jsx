import { useTranslation } from 'react-i18next';
import { QueryStateView, ScreenLayout, StateMessage } from '../../../components';
import { useTodos } from '../api';
import { ChecklistIllustration } from '../components/illustrations';
import { TodoEditor } from '../components/TodoEditor';

/** Takes the route parameter `todoId`. */
export function TodoScreen({ route }) {
  const { t } = useTranslation('todos');
  const { query, todos } = useTodos();
  const todo = todos.find(({ id }) => id === route.params.todoId);
  if (todo) return <TodoEditor key={todo.id} todo={todo} />;
  return (
    <ScreenLayout title={t('editor.screenTitle')}>
      <QueryStateView query={query}>
        <StateMessage
          illustration={<ChecklistIllustration />}
          title={t('common:errors.not_found')}
        />
      </QueryStateView>
    </ScreenLayout>
  );
}
