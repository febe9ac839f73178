export { useEntryWrites, useLogEntries, useWeekEntries } from './api';
export { buildRepeatFields } from './buildRepeatFields';
export { EntryIcon } from './components/EntryIcon';
export { formatEntryDuration } from './formatEntryDuration';
export { parseEntryText } from './parseEntryText';
export { parseTodoRequest } from './parsing/parseTodoRequest';
export { sumMinutes } from './sumMinutes';
export { useEntrySuggestions } from './useEntrySuggestions';
export { AREAS, TAGS } from './vocabulary';
