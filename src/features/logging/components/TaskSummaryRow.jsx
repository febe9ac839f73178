import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../calendar';
import { ListRow } from '../../../components';
import { formatDayName } from '../../../i18n/formatters';
import { EntryIcon, formatEntryDuration } from '../../entries';

/** A task before it is saved. It takes ListRow's props. */
export function TaskSummaryRow({ task, ...rowProps }) {
  const { t } = useTranslation('logging');
  const { todayDate } = useCalendar();
  const details = [
    formatEntryDuration(task),
    task.date !== todayDate && formatDayName(task.date, todayDate),
    task.isDuplicate ? t('card.duplicateShort') : t(`entries:tags.${task.tag}`),
  ];
  return (
    <ListRow
      leading={<EntryIcon entry={task} />}
      title={task.title}
      subtitle={details.filter(Boolean).join(' · ')}
      {...rowProps}
    />
  );
}
