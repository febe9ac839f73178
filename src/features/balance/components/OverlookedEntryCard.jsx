import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../calendar';
import { Card, IconTile, ListRow } from '../../../components';
import { formatDayName } from '../../../i18n/formatters';
import { useCurrentUser } from '../../../session';
import { ThankEntryButton } from '../../thankYous';
import { findOverlookedEntry } from '../findOverlookedEntry';

export function OverlookedEntryCard({ entries }) {
  const { t } = useTranslation('balance');
  const { partner } = useCurrentUser();
  const { todayDate } = useCalendar();
  const entry = findOverlookedEntry(entries, partner.id);
  if (!entry) return null;

  const day = formatDayName(entry.localDate, todayDate);
  return (
    <Card isList>
      <ListRow
        leading={<IconTile icon={Eye} tone="partner" />}
        overline={t('overlooked.title')}
        title={entry.title}
        subtitle={t('overlooked.detail', { name: partner.displayName, day })}
        trailing={<ThankEntryButton key={entry.id} entry={entry} />}
      />
    </Card>
  );
}
