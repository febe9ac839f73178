import { memo, useState } from 'react';
import { MenuSheet } from '../../../components';
import { useEntryThanks } from '../../thankYous';
import { useEntryActions } from '../useEntryActions';
import { DayHeading } from './DayHeading';
import { EntryList } from './EntryList';
import { EntryRow } from './EntryRow';

/**
 * An EntryList and the actions of its rows. It does not read the entries, so the rows' props stay
 * the same when one entry changes.
 */
export const WeekHistory = memo(function WeekHistory(listProps) {
  const getEntryActions = useEntryActions();
  const getHeartProps = useEntryThanks(listProps.weekKey);
  const [menu, setMenu] = useState({ isOpen: false, items: [] });

  function openMenu(entry) {
    setMenu({ isOpen: true, title: entry.title, items: Object.values(getEntryActions(entry)) });
  }

  function renderRow({ id, type, ...row }) {
    if (type === 'day') return <DayHeading {...row} />;
    return (
      <EntryRow
        {...row}
        getEntryActions={getEntryActions}
        getHeartProps={getHeartProps}
        onOpenMenu={openMenu}
      />
    );
  }

  return (
    <>
      <EntryList {...listProps} renderRow={renderRow} />
      <MenuSheet {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />
    </>
  );
});
