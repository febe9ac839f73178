import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components';
import { useDeviceAdapters } from '../../device';
import { useQueuedWrites } from '../../offline';
import { useLogEntries } from '../entries';
import { useNotificationPermission } from '../notifications';

export function useTodoWrites() {
  const { t } = useTranslation('todos');
  const { haptics } = useDeviceAdapters();
  const { requestPermission } = useNotificationPermission();
  const writes = useQueuedWrites('todos');
  const showSnackbar = useSnackbar();
  const logEntries = useLogEntries();

  function reopenTodo(todo) {
    writes.updateRecord(todo, { done: false }, { localFields: { completedAt: null } });
  }

  return {
    /** Returns the new to-do's id. */
    createTodo({ title, remindAt = null }) {
      if (remindAt) requestPermission();
      const localFields = { done: false, completedAt: null, createdAt: new Date().toISOString() };
      return writes.createRecord({ title, dueAt: null, remindAt }, { localFields });
    },

    updateTodo(todo, fields) {
      if (fields.remindAt) requestPermission();
      writes.updateRecord(todo, fields);
    },

    completeTodo(todo) {
      const { title } = todo;
      const localFields = { completedAt: new Date().toISOString() };
      writes.updateRecord(todo, { done: true }, { localFields });
      haptics.playSuccess();
      showSnackbar({
        message: t('completed', { title }),
        action: { label: t('logIt'), onPress: () => logEntries([{ title, source: 'todo' }]) },
        onUndo: () => reopenTodo({ ...todo, done: true }),
      });
    },

    reopenTodo,
    deleteTodo: (todo) => writes.deleteRecordWithUndo(todo.id, t('deleted')),
    discardChanges: (todo) => writes.discardChanges(todo.id),
  };
}

/** Returns `addTodo(title)`, whose snackbar offers to set a reminder. */
export function useAddTodo() {
  const { t } = useTranslation('todos');
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { createTodo } = useTodoWrites();

  return function addTodo(title, { remindAt } = {}) {
    const todoId = createTodo({ title, remindAt });
    const action = { label: t('remindMe'), onPress: () => navigation.navigate('Todo', { todoId }) };
    showSnackbar({ message: t('added'), action: remindAt ? null : action });
  };
}
