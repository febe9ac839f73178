import { useMemo } from 'react';
import { OfflineNotice, RecordList, WeekStepper } from '../../../components';
import { useWeekEntries } from '../../entries';
import { buildHistoryRows, filterEntries } from '../buildHistoryRows';
import { EmptyHistory } from './EmptyHistory';
import { HistoryFilters } from './HistoryFilters';

const NO_FILTERS = { userId: undefined, area: undefined, tag: undefined };

/** One week's entries by day. `onChange` receives the changed week or filters. */
export function EntryList({ weekKey, userId, area, tag, onChange, renderRow }) {
  const { query, entries } = useWeekEntries(weekKey);
  const rows = useMemo(
    () => buildHistoryRows(filterEntries(entries, { userId, area, tag })),
    [entries, userId, area, tag],
  );

  return (
    <RecordList
      query={query}
      records={rows}
      renderRecord={renderRow}
      // The two partners' rows have different controls, so each recycles only its own kind.
      getItemType={(row) => row.entry?.userId ?? row.type}
      ItemSeparatorComponent={null}
      header={
        <>
          <WeekStepper weekKey={weekKey} onChange={(value) => onChange({ weekKey: value })} />
          <OfflineNotice />
          {entries.length > 0 && (
            <HistoryFilters userId={userId} area={area} tag={tag} onChange={onChange} />
          )}
        </>
      }
      emptyView={
        <EmptyHistory isFiltered={entries.length > 0} onClearFilters={() => onChange(NO_FILTERS)} />
      }
    />
  );
}
