import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../calendar';
import {
  MenuSheet,
  OfflineNotice,
  RecordList,
  ScreenLayout,
  WeekStepper,
} from '../../../components';
import { useWeekEntries } from '../../entries';
import { buildHistoryRows, filterEntries } from '../buildHistoryRows';
import { DayHeading } from '../components/DayHeading';
import { EmptyHistory } from '../components/EmptyHistory';
import { EntryRow } from '../components/EntryRow';
import { HistoryFilters } from '../components/HistoryFilters';
import { useEntryActions } from '../useEntryActions';

const NO_FILTERS = { userId: undefined, area: undefined, tag: undefined };

/** Takes the optional route parameters `weekKey`, `userId`, `area` and `tag`. */
export function HistoryScreen({ navigation, route }) {
  const { t } = useTranslation('history');
  const { currentWeekKey } = useCalendar();
  const { weekKey = currentWeekKey, userId, area, tag } = route.params ?? {};
  const { query, entries } = useWeekEntries(weekKey);
  const getEntryActions = useEntryActions();
  const [menu, setMenu] = useState({ isOpen: false, items: [] });
  const rows = useMemo(
    () => buildHistoryRows(filterEntries(entries, { userId, area, tag })),
    [entries, userId, area, tag],
  );

  function renderRow({ id, type, ...row }) {
    if (type === 'day') return <DayHeading {...row} />;
    const actions = getEntryActions(row.entry);
    const openMenu = () =>
      setMenu({ isOpen: true, title: row.entry.title, items: Object.values(actions) });
    return <EntryRow {...row} actions={actions} onOpenMenu={openMenu} />;
  }

  return (
    <ScreenLayout title={t('title')} isScrollable={false}>
      <RecordList
        query={query}
        records={rows}
        renderRecord={renderRow}
        getItemType={(row) => row.type}
        ItemSeparatorComponent={null}
        header={
          <>
            <WeekStepper
              weekKey={weekKey}
              onChange={(value) => navigation.setParams({ weekKey: value })}
            />
            <OfflineNotice />
            {entries.length > 0 && (
              <HistoryFilters filters={{ userId, area, tag }} onChange={navigation.setParams} />
            )}
          </>
        }
        emptyView={
          <EmptyHistory
            isFiltered={entries.length > 0}
            onClearFilters={() => navigation.setParams(NO_FILTERS)}
          />
        }
      />
      <MenuSheet {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />
    </ScreenLayout>
  );
}
