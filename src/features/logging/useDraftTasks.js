import { useCalendar } from '../../calendar';
import { useCurrentUser } from '../../session';
import { useEntrySuggestions, useLogEntries, useWeekEntries } from '../entries';
import { applySuggestion, buildEntryFields } from './drafts';

/** Completes `drafts` with suggestions as `tasks`, and saves them. `recording` is their source. */
export function useDraftTasks(drafts, recording) {
  const user = useCurrentUser();
  const { todayDate, currentWeekKey, getDateOfInstant } = useCalendar();
  const { entries } = useWeekEntries(currentWeekKey);
  const suggestions = useEntrySuggestions(drafts.map((draft) => draft.title.trim()));
  const logEntries = useLogEntries();
  const captureDate = recording ? getDateOfInstant(recording.capturedAt) : todayDate;

  function isLoggedToday({ id, title }) {
    return entries.some(
      (entry) =>
        entry.userId === user.id &&
        entry.localDate === todayDate &&
        entry.id !== id &&
        entry.title.toLowerCase() === title.trim().toLowerCase(),
    );
  }

  const tasks = drafts.map((draft, index) => {
    const date = draft.date ?? captureDate;
    const isDuplicate = date === todayDate && isLoggedToday(draft);
    return { ...applySuggestion(draft, suggestions[index]), date, isDuplicate };
  });

  function saveTasks() {
    const capture = recording
      ? { ...recording, source: 'voice' }
      : { capturedAt: new Date().toISOString(), coupleId: user.coupleId, source: 'text' };
    logEntries(
      drafts.map((draft, index) =>
        buildEntryFields({ draft, suggestion: suggestions[index], capture, getDateOfInstant }),
      ),
    );
  }

  return { tasks, saveTasks };
}
