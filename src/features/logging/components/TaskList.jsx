import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, useSnackbar } from '../../../components';
import { useAppTheme } from '../../../theme';
import { editDraft, mergeWithPrevious } from '../drafts';
import { TaskEditor } from './TaskEditor';
import { TaskSummaryRow } from './TaskSummaryRow';

// With more tasks, an open editor would push the others off the screen.
const MAX_TASK_COUNT_WITH_OPEN_EDITOR = 3;

/** One card per task. The selected card and any invalid one are open for editing. */
export function TaskList({ drafts, tasks, errorsById, onChange }) {
  const { t } = useTranslation('logging');
  const { colors } = useAppTheme();
  const showSnackbar = useSnackbar();
  const [selectedId, setSelectedId] = useState(null);
  const defaultId = tasks.length <= MAX_TASK_COUNT_WITH_OPEN_EDITOR ? tasks[0]?.id : null;
  const openId = tasks.some((task) => task.id === selectedId) ? selectedId : defaultId;

  function changeDraft(id, changes) {
    setSelectedId(id);
    onChange(drafts.map((draft) => (draft.id === id ? editDraft(draft, changes) : draft)));
  }

  function changeWithUndo(changedDrafts, message) {
    onChange(changedDrafts);
    showSnackbar({ message, onUndo: () => onChange(drafts) });
  }

  function removeDraft({ id, title }) {
    changeWithUndo(
      drafts.filter((draft) => draft.id !== id),
      t('card.removed', { title }),
    );
  }

  return tasks.map((task, index) =>
    task.id === openId || errorsById[task.id] ? (
      <TaskEditor
        key={task.id}
        task={task}
        errors={errorsById[task.id]}
        onChange={(changes) => changeDraft(task.id, changes)}
        onRemove={tasks.length > 1 ? () => removeDraft(task) : null}
        onMerge={
          index > 0
            ? () => changeWithUndo(mergeWithPrevious(drafts, index), t('card.merged'))
            : null
        }
      />
    ) : (
      <Card key={task.id} isList aria-expanded={false} onPress={() => setSelectedId(task.id)}>
        <TaskSummaryRow task={task} trailing={<ChevronDown size={20} color={colors.text} />} />
      </Card>
    ),
  );
}
