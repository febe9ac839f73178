import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaginatedQuery } from '../../api';
import { GratitudeListResponse } from '../../api/generated/schemas';
import { useCalendar } from '../../calendar';
import { useQueuedWrites, useRecordsWithQueuedWrites } from '../../offline';
import { useCurrentUser } from '../../session';
import { groupNotesByDay } from './groupNotesByDay';

/**
 * `today` and `pastDays` are `{ date, ownNote, partnerNote }` and include queued writes.
 * `findStoredNote(date)` returns the viewer's note as the server has it.
 */
export function useGratitude() {
  const { id: userId, coupleId, partner } = useCurrentUser();
  const { todayDate } = useCalendar();
  const query = usePaginatedQuery({
    url: '/gratitude',
    schema: GratitudeListResponse,
    enabled: Boolean(partner),
  });
  const notes = useRecordsWithQueuedWrites('gratitude', query);
  const days = useMemo(() => {
    const coupleNotes = notes.filter((note) => note.coupleId === coupleId);
    return groupNotesByDay(coupleNotes, userId);
  }, [notes, coupleId, userId]);
  return {
    query,
    today: days.find((day) => day.date === todayDate) ?? { date: todayDate },
    pastDays: days.filter((day) => day.date !== todayDate),
    failedNotes: notes.filter((note) => note.syncStatus === 'failed'),
    findStoredNote: (date) =>
      query.data?.find((note) => note.date === date && note.userId === userId),
  };
}

export function useGratitudeWrites() {
  const { t } = useTranslation('gratitude');
  const { id: userId, coupleId } = useCurrentUser();
  const { getDateOfInstant } = useCalendar();
  const writes = useQueuedWrites('gratitude');
  return {
    /** `replacesId` names the viewer's stored note of the same day, which this one replaces. */
    addNote({ text, createdAt = new Date().toISOString(), replacesId }) {
      const localFields = { userId, date: getDateOfInstant(createdAt) };
      writes.createRecord({ coupleId, text, createdAt, replacesId }, { localFields });
    },
    editNote(note, text) {
      if (text !== note.text) writes.updateRecord(note, { text, previousText: note.text });
    },
    deleteNote: (note) => writes.deleteRecordWithUndo(note.id, t('deleted')),
    discardNote: (note) => writes.discardChanges(note.id),
  };
}
