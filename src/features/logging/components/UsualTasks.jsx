import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../calendar';
import { Card, LabeledField } from '../../../components';
import { useRepeatTasks } from '../useRepeatTasks';
import { TaskSummaryRow } from './TaskSummaryRow';

const TASK_COUNT = 5;

/** Starting points for an empty form. `onSelect` receives a title. */
export function UsualTasks({ onSelect }) {
  const { t } = useTranslation('logging');
  const { todayDate } = useCalendar();
  // Only the title is copied into the form, so a task with a hidden title is not offered.
  const tasks = useRepeatTasks().filter((task) => task.area && !task.isTitleHidden);
  if (tasks.length === 0) return null;
  return (
    <LabeledField label={t('sentence.usualTasks')}>
      <Card isList>
        {tasks.slice(0, TASK_COUNT).map((task) => (
          <TaskSummaryRow
            key={task.title}
            task={{ ...task, date: todayDate, isApproximate: true }}
            hasChevron
            onPress={() => onSelect(task.title)}
          />
        ))}
      </Card>
    </LabeledField>
  );
}
