import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAllPagesQuery } from '../../api';
import { EntriesListResponse } from '../../api/generated/schemas';
import { getWeekKey, useCalendar } from '../../calendar';
import { useSnackbar } from '../../components';
import { useDeviceAdapters } from '../../device';
import { preventLineBreaks } from '../../i18n/formatters';
import { useQueuedWrites, useRecordsWithQueuedWrites } from '../../offline';
import { useCurrentUser } from '../../session';
import { formatEntryDuration } from './formatEntryDuration';
import { suggestFromKeywords } from './suggestFromKeywords';
import { sumMinutes } from './sumMinutes';

/** @typedef {import('zod').infer<typeof EntriesListResponse>['results'][number]} Entry */

/** Returns `{ query, entries }`: both partners' entries, newest first, queued ones included. */
export function useWeekEntries(weekKey) {
  const query = useAllPagesQuery({
    url: '/entries',
    params: { weekKey },
    schema: EntriesListResponse,
    isUpdatedByRecord: true,
    // Sharing compares by index, so a new first entry would replace every other one with a copy.
    structuralSharing: false,
  });

  const records = useRecordsWithQueuedWrites('entries', query);
  const entries = useMemo(
    () =>
      records
        .filter((entry) => entry.weekKey === weekKey)
        .sort((first, second) => Date.parse(second.doneAt) - Date.parse(first.doneAt)),
    [records, weekKey],
  );
  return { query, entries };
}

export function useEntryWrites() {
  const { t } = useTranslation('entries');
  const user = useCurrentUser();
  const { getDateOfInstant } = useCalendar();
  const writes = useQueuedWrites('entries');

  function getCalendarFields(doneAt) {
    const localDate = getDateOfInstant(doneAt);
    return { localDate, weekKey: getWeekKey(localDate) };
  }

  return {
    /**
     * Queues an entry and returns it as displayed. The server fills an omitted `minutes`, `area`
     * or `tag`; until then the keyword fallback is shown. `createUrl` replaces `/entries`.
     */
    createEntry({ icon, createUrl, ...fields }) {
      const body = { coupleId: user.coupleId, doneAt: new Date().toISOString(), ...fields };
      const fallback = suggestFromKeywords(body.title);
      const localFields = {
        userId: user.id,
        icon,
        minutes: body.minutes ?? fallback.minutes,
        area: body.area ?? fallback.area,
        tag: body.tag ?? fallback.tag,
        isApproximate: body.minutes === undefined,
        ...getCalendarFields(body.doneAt),
      };
      return { ...body, ...localFields, id: writes.createRecord(body, { localFields, createUrl }) };
    },

    updateEntry(entry, fields) {
      const localFields = {
        isApproximate: entry.isApproximate && fields.minutes === entry.minutes,
        ...(fields.doneAt !== entry.doneAt && getCalendarFields(fields.doneAt)),
      };
      writes.updateRecord(entry, fields, { localFields });
    },

    deleteEntry: (entry) => writes.deleteRecord(entry.id),
    deleteEntryWithUndo: (entry) => writes.deleteRecordWithUndo(entry.id, t('deleted')),
    discardChanges: (entry) => writes.discardChanges(entry.id),
  };
}

/**
 * Returns `logEntries(fieldsList)`, which creates the entries and offers one Undo for all.
 * Each item needs only `title` and `source`.
 */
export function useLogEntries() {
  const { t } = useTranslation('entries');
  const { haptics } = useDeviceAdapters();
  const showSnackbar = useSnackbar();
  const { createEntry, deleteEntry } = useEntryWrites();

  return function logEntries(fieldsList) {
    const entries = fieldsList.map(createEntry);
    const duration = formatEntryDuration({
      minutes: sumMinutes(entries),
      isApproximate: entries.some((entry) => entry.isApproximate),
    });
    haptics.playSuccess();
    showSnackbar({
      message: t('logged', {
        count: entries.length,
        title: entries[0].title,
        duration: preventLineBreaks(duration),
      }),
      onUndo: () => entries.forEach(deleteEntry),
    });
  };
}
