import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useClockValue } from '../../../calendar';
import { Card, ListRow, SyncStatusLabel } from '../../../components';
import { useIsOnline, useRecordsWithQueuedWrites } from '../../../offline';
import { EntryIcon } from '../../entries';

const QUEUE_ONLY = { data: [], dataUpdatedAt: Infinity };
const MAX_ROW_COUNT = 3;
// Online, an entry normally syncs at once, and showing it briefly would only move the screen.
const SLOW_SYNC_MS = 5000;

/** Entries that have not reached the server, so that the user can see that they are kept. */
export function UnsyncedEntries() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const entries = useRecordsWithQueuedWrites('entries', QUEUE_ONLY);
  const isDelayed = useClockValue((time) =>
    entries.some((entry) => entry.syncStatus === 'failed' || time - entry.queuedAt > SLOW_SYNC_MS),
  );
  if (entries.length === 0 || (isOnline && !isDelayed)) return null;

  const openHistory = ({ weekKey }) => navigation.navigate('History', { weekKey });
  const hiddenCount = entries.length - MAX_ROW_COUNT;
  return (
    <Card isList>
      {entries
        .slice(-MAX_ROW_COUNT)
        .reverse()
        .map((entry) => (
          <ListRow
            key={entry.id}
            leading={<EntryIcon entry={entry} />}
            title={entry.title}
            subtitle={<SyncStatusLabel record={entry} />}
            hasChevron
            onPress={() => openHistory(entry)}
          />
        ))}
      {hiddenCount > 0 && (
        <ListRow
          title={t('moreUnsynced', { count: hiddenCount })}
          titleColor="primary"
          onPress={() => openHistory(entries[0])}
        />
      )}
    </Card>
  );
}
