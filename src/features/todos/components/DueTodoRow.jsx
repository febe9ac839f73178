import { useNavigation } from '@react-navigation/native';
import ListTodo from 'lucide-react-native/icons/list-todo';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconTile, ListRow } from '../../../components';
import { formatClockTime } from '../../../i18n/formatters';
import { getPlannedTime } from '../groupTodos';
import { useTodoWrites } from '../useTodoWrites';

export const DueTodoRow = memo(function DueTodoRow({ todo }) {
  const { t } = useTranslation('todos');
  const navigation = useNavigation();
  const { completeTodo } = useTodoWrites();
  return (
    <ListRow
      leading={<IconTile icon={ListTodo} />}
      title={todo.title}
      subtitle={t('homeSubtitle', { time: formatClockTime(getPlannedTime(todo)) })}
      onPress={() => navigation.navigate('Todo', { todoId: todo.id })}
      trailing={
        <Button
          variant="tonal"
          size="small"
          label={t('common:actions.done')}
          aria-label={t('completeLabel', { title: todo.title })}
          onPress={() => completeTodo(todo)}
        />
      }
    />
  );
});
