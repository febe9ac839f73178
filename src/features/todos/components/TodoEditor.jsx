import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { todosCreateBodyTitleMax } from '../../../api/generated/schemas';
import {
  Badge,
  Button,
  ButtonRow,
  Card,
  IconButton,
  ScreenLayout,
  TextField,
} from '../../../components';
import { trimValues, useSchemaForm } from '../../../forms';
import {
  getWallClockTime,
  NotificationPermissionNotice,
  QuietHoursNotice,
} from '../../notifications';
import { useTodoWrites } from '../useTodoWrites';
import { validateTodo } from '../validateTodo';
import { TodoTimeRow } from './TodoTimeRow';

export function TodoEditor({ todo }) {
  const { t } = useTranslation('todos');
  const navigation = useNavigation();
  const { updateTodo, completeTodo, deleteTodo } = useTodoWrites();
  // The form holds only the edited fields, so the others follow changes from another device.
  const form = useSchemaForm({
    draftKey: `todos.edits.${todo.id}`,
    defaultValues: { edits: {} },
    validate: ({ edits }) => validateTodo({ title: todo.title, ...edits }),
    onSubmit({ edits }) {
      updateTodo(todo, trimValues(edits));
      navigation.goBack();
    },
  });
  const { edits } = form.values;
  const editedTodo = { ...todo, ...edits };

  function getFieldProps(name) {
    const onChange = (value) => form.setValue('edits', { ...edits, [name]: value });
    return { value: editedTodo[name], error: form.fieldErrors[name], onChange };
  }

  async function saveAndComplete() {
    await form.submitForm();
    if (!validateTodo(edits)) completeTodo(editedTodo);
  }

  function deleteAndClose() {
    navigation.goBack();
    form.resetForm();
    deleteTodo(todo);
  }

  return (
    <ScreenLayout
      hasGlow
      title={t('editor.screenTitle')}
      action={
        <IconButton icon={Trash} label={t('common:actions.delete')} onPress={deleteAndClose} />
      }
      footer={
        <ButtonRow>
          {!todo.done && (
            <Button
              variant="tonal"
              icon={Check}
              label={t('editor.complete')}
              onPress={saveAndComplete}
            />
          )}
          <Button label={t('common:actions.save')} onPress={form.submitForm} />
        </ButtonRow>
      }
    >
      <TextField
        {...getFieldProps('title')}
        label={t('editor.title')}
        textVariant="title"
        characterLimit={todosCreateBodyTitleMax}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <Card isList>
        <TodoTimeRow {...getFieldProps('dueAt')} name="dueAt" icon={CalendarClock} tone="rhythm" />
        <TodoTimeRow
          {...getFieldProps('remindAt')}
          name="remindAt"
          icon={Bell}
          tone="primary"
          dueAt={editedTodo.dueAt}
        />
      </Card>
      {editedTodo.remindAt && (
        <>
          <QuietHoursNotice time={getWallClockTime(editedTodo.remindAt)} />
          <NotificationPermissionNotice />
        </>
      )}
      <Badge icon={Lock} label={t('editor.private')} />
    </ScreenLayout>
  );
}
