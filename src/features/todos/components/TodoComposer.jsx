import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { todosCreateBodyTitleMax } from '../../../api/generated/schemas';
import { EnterTransition, IconButton, TextField } from '../../../components';
import { useDeviceAdapters } from '../../../device';
import { useSchemaForm } from '../../../forms';
import { spacing } from '../../../theme';
import { useAddTodo } from '../useTodoWrites';
import { validateTodo } from '../validateTodo';
import { ReminderChips } from './ReminderChips';

/** Adds a to-do and keeps the keyboard open for the next. Return on an empty field closes it. */
export function TodoComposer({ inputRef }) {
  const { t } = useTranslation('todos');
  const { haptics } = useDeviceAdapters();
  const addTodo = useAddTodo();
  const form = useSchemaForm({
    draftKey: 'todos.draft',
    defaultValues: { title: '', remindAt: null },
    validate: validateTodo,
    onSubmit({ title, remindAt }) {
      addTodo(title, { remindAt });
      haptics.playSelection();
      form.resetForm();
    },
  });
  const hasTitle = form.values.title.trim() !== '';

  function submitTodo() {
    if (hasTitle) form.submitForm();
    else inputRef.current.blur();
  }

  return (
    <View style={styles.composer}>
      <TextField
        {...form.getFieldProps('title')}
        ref={inputRef}
        label={t('composer.label')}
        isLabelHidden
        icon={Plus}
        placeholder={t('composer.placeholder')}
        characterLimit={todosCreateBodyTitleMax}
        returnKeyType="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={submitTodo}
        trailing={
          hasTitle && (
            <IconButton
              variant="filled"
              icon={ArrowUp}
              label={t('composer.submit')}
              onPress={submitTodo}
            />
          )
        }
      />
      {hasTitle && (
        <EnterTransition>
          <ReminderChips {...form.getFieldProps('remindAt')} />
        </EnterTransition>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
