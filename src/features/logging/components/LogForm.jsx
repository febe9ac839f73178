import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../calendar';
import { AppText, Button, ScreenLayout, TextField } from '../../../components';
import { useSchemaForm } from '../../../forms';
import { formatMinuteCount, formatQuote } from '../../../i18n/formatters';
import { parseTodoRequest, sumMinutes } from '../../entries';
import { useAddTodo } from '../../todos';
import { parseDrafts, validateDrafts } from '../drafts';
import { useDraftTasks } from '../useDraftTasks';
import { TaskList } from './TaskList';
import { TodoOffer } from './TodoOffer';
import { UsualTasks } from './UsualTasks';

/**
 * The screen that reviews and saves `initialLog` (`{ sentence, drafts }`). `onChange(log)` lets the
 * caller store each edit, and `onSaved()` lets it remove what it stored.
 */
export function LogForm({
  initialLog,
  recording,
  isSentenceEditable = false,
  notice,
  action,
  onChange,
  onSaved,
}) {
  const { t } = useTranslation('logging');
  const navigation = useNavigation();
  const { todayDate } = useCalendar();
  const addTodo = useAddTodo();
  const form = useSchemaForm({
    defaultValues: initialLog,
    validate: ({ drafts }) =>
      drafts.length === 0 ? { sentence: t('sentence.required') } : validateDrafts(drafts),
    onSubmit: () => completeWith(saveTasks),
  });
  const { sentence, drafts } = form.values;
  const { tasks, saveTasks } = useDraftTasks(drafts, recording);
  const todoTitle = parseTodoRequest(sentence);
  const count = tasks.length;

  function completeWith(saveLog) {
    saveLog();
    navigation.navigate('Home');
    onSaved?.();
  }

  function changeLog(log) {
    form.setValue('sentence', log.sentence);
    form.setValue('drafts', log.drafts);
    onChange?.(log);
  }

  function changeSentence(text) {
    const parsed = parseDrafts({ sentence: text, captureDate: todayDate, previousDrafts: drafts });
    changeLog({ sentence: text, drafts: parsed });
  }

  const saveLabel = t('form.save', { count, duration: formatMinuteCount(sumMinutes(tasks)) });
  return (
    <ScreenLayout
      title={t('title')}
      action={action}
      footer={<Button label={saveLabel} onPress={form.submitForm} />}
    >
      {notice}
      <AppText role="heading" variant="headline">
        {t([`form.headings.${count}`, 'form.headings.many'], { taskCount: count })}
      </AppText>
      {isSentenceEditable && (
        <TextField
          label={t('sentence.label')}
          isLabelHidden
          placeholder={t('sentence.formPlaceholder')}
          hint={count === 0 && t('sentence.hint')}
          autoFocus={!initialLog.sentence}
          returnKeyType="done"
          value={sentence}
          error={form.fieldErrors.sentence}
          onChange={changeSentence}
        />
      )}
      {recording && (
        <AppText variant="detail" color="secondaryText">
          {formatQuote(sentence)}
        </AppText>
      )}
      {Boolean(todoTitle) && (
        <TodoOffer title={todoTitle} onAccept={() => completeWith(() => addTodo(todoTitle))} />
      )}
      {count === 0 && <UsualTasks onSelect={changeSentence} />}
      <TaskList
        drafts={drafts}
        tasks={tasks}
        errorsById={form.fieldErrors}
        onChange={(changedDrafts) => changeLog({ sentence, drafts: changedDrafts })}
      />
    </ScreenLayout>
  );
}
