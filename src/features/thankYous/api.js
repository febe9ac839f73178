import { useMemo } from 'react';
import { useApiQuery, useListedRecord, usePaginatedQuery } from '../../api';
import {
  ThankedEntriesListResponse,
  ThankYousListResponse,
  ThankYousRetrieveResponse,
} from '../../api/generated/schemas';
import { useRecordsWithQueuedWrites } from '../../offline';
import { useCurrentUser } from '../../session';

/** Returns `{ query, thankYous }`: sent and received, newest first, queued ones included. */
export function useThankYous() {
  const { coupleId } = useCurrentUser();
  const query = usePaginatedQuery({ url: '/thank-yous', schema: ThankYousListResponse });
  const records = useRecordsWithQueuedWrites('thank-yous', query);
  const thankYous = useMemo(
    () =>
      records
        .filter((thankYou) => thankYou.coupleId === coupleId || thankYou.syncStatus === 'failed')
        .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
    [records, coupleId],
  );
  return { query, thankYous };
}

/** Returns `{ query, record }`. */
export function useThankYou(thankYouId) {
  const { query, thankYous } = useThankYous();
  return useListedRecord({
    resource: 'thank-yous',
    recordId: thankYouId,
    schema: ThankYousRetrieveResponse,
    listQuery: query,
    records: thankYous,
  });
}

function selectResults({ results }) {
  return results;
}

/** `[{ id, entryId }]` of the viewer's thank-yous for the entries of `weekKey`, and queued ones. */
export function useThankedEntries(weekKey) {
  const query = useApiQuery({
    url: '/thanked-entries',
    params: { weekKey },
    schema: ThankedEntriesListResponse,
    dependsOn: ['thank-yous'],
    select: selectResults,
  });
  return useRecordsWithQueuedWrites('thank-yous', query);
}
