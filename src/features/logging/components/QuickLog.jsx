import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import PenLine from 'lucide-react-native/icons/pen-line';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useCalendar } from '../../../calendar';
import { Card, IconButton, TextField } from '../../../components';
import { useAccountValue } from '../../../offline';
import { parseTodoRequest } from '../../entries';
import { useAddTodo } from '../../todos';
import { EMPTY_LOG, parseDrafts, TYPED_LOG_KEY, validateDrafts } from '../drafts';
import { useDraftTasks } from '../useDraftTasks';
import { LogButton } from './LogButton';
import { RepeatChips } from './RepeatChips';
import { TaskSummaryRow } from './TaskSummaryRow';
import { TodoOffer } from './TodoOffer';

/** Home's three ways to log: the microphone, the text field and the one-tap chips. */
export const QuickLog = memo(function QuickLog() {
  const { t } = useTranslation('logging');
  const navigation = useNavigation();
  const { todayDate } = useCalendar();
  const [{ sentence, drafts }, setLog] = useAccountValue(TYPED_LOG_KEY, EMPTY_LOG);
  const { tasks, saveTasks } = useDraftTasks(drafts);
  const addTodo = useAddTodo();
  const todoTitle = parseTodoRequest(sentence);
  const needsReview = drafts.length > 1 || Boolean(todoTitle || validateDrafts(drafts));
  const openForm = () => navigation.navigate('LogEntry');

  function changeSentence(text) {
    const parsed = parseDrafts({ sentence: text, captureDate: todayDate, previousDrafts: drafts });
    setLog({ sentence: text, drafts: parsed });
  }

  function completeWith(saveSentence) {
    saveSentence();
    setLog(undefined);
    Keyboard.dismiss();
  }

  function submitSentence() {
    if (needsReview) openForm();
    else if (drafts.length === 1) completeWith(saveTasks);
  }

  return (
    <>
      <LogButton />
      <TextField
        label={t('sentence.label')}
        isLabelHidden
        placeholder={t('sentence.homePlaceholder')}
        icon={PenLine}
        maxFontSizeMultiplier={1.6}
        value={sentence}
        onChange={changeSentence}
        onSubmitEditing={submitSentence}
        returnKeyType="done"
        trailing={
          drafts.length > 0 && (
            <IconButton
              variant="filled"
              icon={needsReview ? ArrowRight : Check}
              label={t(needsReview ? 'sentence.review' : 'common:actions.save')}
              onPress={submitSentence}
            />
          )
        }
      />
      {todoTitle ? (
        <TodoOffer title={todoTitle} onAccept={() => completeWith(() => addTodo(todoTitle))} />
      ) : (
        tasks.length > 0 && (
          <Card isList>
            {tasks.map((task) => (
              <TaskSummaryRow key={task.id} task={task} hasChevron onPress={openForm} />
            ))}
          </Card>
        )
      )}
      <RepeatChips />
    </>
  );
});
