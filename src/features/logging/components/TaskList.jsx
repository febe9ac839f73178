import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Card } from '../../../components';
import { useAppTheme } from '../../../theme';
import { editDraft, mergeWithPrevious } from '../drafts';
import { TaskEditor } from './TaskEditor';
import { TaskSummaryRow } from './TaskSummaryRow';

// With more tasks, an open editor would push the others off the screen.
const MAX_TASK_COUNT_WITH_OPEN_EDITOR = 3;

/** One card per task. The selected card and any invalid one are open for editing. */
export function TaskList({ drafts, tasks, errorsById, onChange }) {
  const { colors } = useAppTheme();
  const [selectedId, setSelectedId] = useState(null);
  const defaultId = tasks.length <= MAX_TASK_COUNT_WITH_OPEN_EDITOR ? tasks[0]?.id : null;
  const openId = tasks.some((task) => task.id === selectedId) ? selectedId : defaultId;

  function changeDraft(id, changes) {
    setSelectedId(id);
    onChange(drafts.map((draft) => (draft.id === id ? editDraft(draft, changes) : draft)));
  }

  function removeDraft(id) {
    onChange(drafts.filter((draft) => draft.id !== id));
  }

  return tasks.map((task, index) =>
    task.id === openId || errorsById[task.id] ? (
      <TaskEditor
        key={task.id}
        task={task}
        errors={errorsById[task.id]}
        onChange={(changes) => changeDraft(task.id, changes)}
        onRemove={tasks.length > 1 ? () => removeDraft(task.id) : null}
        onMerge={index > 0 ? () => onChange(mergeWithPrevious(drafts, index)) : null}
      />
    ) : (
      <Card key={task.id} isList aria-expanded={false} onPress={() => setSelectedId(task.id)}>
        <TaskSummaryRow task={task} trailing={<ChevronDown size={20} color={colors.text} />} />
      </Card>
    ),
  );
}
