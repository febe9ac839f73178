import { useMemo } from 'react';
import { usePaginatedQuery } from '../../api';
import { MomentsDrawRetrieveResponse, MomentsListResponse } from '../../api/generated/schemas';
import { useRecordsWithQueuedWrites } from '../../offline';
import { useCurrentUser } from '../../session';

const DRAW_TIMEOUT_MS = 2500;

function mergePages({ pages }) {
  return { moments: pages.flatMap((page) => page.results), count: pages[0].count };
}

function compareNewestFirst(first, second) {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

/**
 * `moments` are those read so far, newest first, and `momentCount` is the whole jar's. Both include
 * queued writes. `failedMoments` also holds those written for a couple that has ended.
 */
export function useMoments() {
  const { coupleId, partner } = useCurrentUser();
  const query = usePaginatedQuery({
    url: '/moments',
    schema: MomentsListResponse,
    select: mergePages,
    enabled: Boolean(partner),
  });
  const { data, dataUpdatedAt } = query;
  const records = useRecordsWithQueuedWrites('moments', { data: data?.moments, dataUpdatedAt });
  const moments = useMemo(
    () => records.filter((moment) => moment.coupleId === coupleId).sort(compareNewestFirst),
    [records, coupleId],
  );
  const unloadedCount = data ? data.count - data.moments.length : 0;
  return {
    query,
    moments,
    momentCount: moments.length + unloadedCount,
    failedMoments: records.filter((moment) => moment.syncStatus === 'failed'),
  };
}

/** Resolves to a random moment of the whole jar, or to null when the server's jar is empty. */
export async function fetchRandomMoment(sendRequest, previousId) {
  const { moment } = await sendRequest({
    url: '/moments/draw',
    params: { previousId },
    schema: MomentsDrawRetrieveResponse,
    timeout: DRAW_TIMEOUT_MS,
  });
  return moment;
}
