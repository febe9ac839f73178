import { shiftWeekKey, useCalendar } from '../../calendar';
import { useCurrentUser } from '../../session';
import { useWeekEntries } from '../entries';
import { useThankedEntries } from './api';
import { selectPromptEntries } from './selectPromptEntries';

/** The partner's entries of this week and the previous one that a thank-you could be for. */
export function usePromptEntries() {
  const { currentWeekKey } = useCalendar();
  const previousWeekKey = shiftWeekKey(currentWeekKey, -1);
  return selectPromptEntries({
    partnerId: useCurrentUser().partner?.id,
    entries: [
      ...useWeekEntries(currentWeekKey).entries,
      ...useWeekEntries(previousWeekKey).entries,
    ],
    thankedEntries: [...useThankedEntries(currentWeekKey), ...useThankedEntries(previousWeekKey)],
  });
}
