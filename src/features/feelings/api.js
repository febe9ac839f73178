import { useMemo } from 'react';
import { useApiMutation, useListedRecord, usePaginatedQuery } from '../../api';
import { FeelingsListResponse, FeelingsRetrieveResponse } from '../../api/generated/schemas';
import { useDeviceAdapters } from '../../device';
import { useRecordsWithQueuedWrites } from '../../offline';
import { useCurrentUser } from '../../session';

/** Returns `{ query, feelings }`: the timeline, newest first, queued feelings included. */
export function useFeelings() {
  const { coupleId } = useCurrentUser();
  const query = usePaginatedQuery({ url: '/feelings', schema: FeelingsListResponse });
  const records = useRecordsWithQueuedWrites('feelings', query);
  const feelings = useMemo(
    () =>
      records
        .filter((feeling) => feeling.coupleId === coupleId || feeling.syncStatus === 'failed')
        .sort((first, second) => Date.parse(second.postedAt) - Date.parse(first.postedAt)),
    [records, coupleId],
  );
  return { query, feelings };
}

/** Returns `{ query, record }`. */
export function useFeeling(feelingId) {
  const { query, feelings } = useFeelings();
  return useListedRecord({
    resource: 'feelings',
    recordId: feelingId,
    schema: FeelingsRetrieveResponse,
    listQuery: query,
    records: feelings,
  });
}

/** A mutation of `{ text }` that sets the viewer's reply to the partner's `feeling`. */
export function useReplyMutation(feeling, { showsErrors } = {}) {
  const { haptics } = useDeviceAdapters();
  return useApiMutation({
    buildRequest: (data) => ({ method: 'put', url: `/feelings/${feeling.id}/reply`, data }),
    changes: ['feelings'],
    showsErrors,
    onSuccess() {
      haptics.playSuccess();
    },
  });
}
