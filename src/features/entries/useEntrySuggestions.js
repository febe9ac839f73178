import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApiClient } from '../../api';
import { EntriesCreateBody, EntrySuggestionsCreateResponse } from '../../api/generated/schemas';
import { useDebouncedText } from '../../forms';
import { suggestFromKeywords } from './suggestFromKeywords';

const SUGGESTION_TIMEOUT_MS = 5000;
const MAX_TITLE_COUNT = 10;

function selectRequestTitles(titles) {
  return titles
    .filter((title) => EntriesCreateBody.shape.title.safeParse(title).success)
    .slice(0, MAX_TITLE_COUNT);
}

/**
 * Returns `{ area, tag, minutes, icon, isProvisional }` for each of `titles`. A provisional
 * suggestion did not come from the server for this title: it is displayed but never saved.
 */
export function useEntrySuggestions(titles) {
  const { sendRequest } = useApiClient();
  const requestTitles = JSON.parse(useDebouncedText(JSON.stringify(selectRequestTitles(titles))));

  async function fetchSuggestions({ signal }) {
    if (requestTitles.length === 0) return [];
    const { results } = await sendRequest({
      method: 'post',
      url: '/entry-suggestions',
      data: { titles: requestTitles },
      schema: EntrySuggestionsCreateResponse,
      timeout: SUGGESTION_TIMEOUT_MS,
      signal,
    });
    return results.map((suggestion, index) => ({ title: requestTitles[index], suggestion }));
  }

  const { data: responses = [], isPaused } = useQuery({
    queryKey: ['entry-suggestions', requestTitles],
    queryFn: fetchSuggestions,
    placeholderData: keepPreviousData,
    retry: false,
    // A correction changes the next suggestion, so none is reused.
    gcTime: 0,
  });

  return titles.map((title, index) => {
    const response = responses.find((item) => item.title === title);
    if (response) return { ...response.suggestion, isProvisional: false };
    // The previous keystroke's suggestion stays on screen, so that the form does not flicker.
    const previous = isPaused ? undefined : responses[index]?.suggestion;
    return { ...(previous ?? suggestFromKeywords(title)), isProvisional: true };
  });
}
