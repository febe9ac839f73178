import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery, useListedRecord, usePaginatedQuery } from '../../api';
import {
  ThankedEntriesListResponse,
  ThankYousListResponse,
  ThankYousRetrieveResponse,
} from '../../api/generated/schemas';
import { useSnackbar } from '../../components';
import { useDeviceAdapters } from '../../device';
import { useIsOnline, useQueuedWrites, useRecordsWithQueuedWrites } from '../../offline';
import { getPartnerName, useCurrentUser } from '../../session';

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

export function useThankYouWrites() {
  const { t } = useTranslation('thankYous');
  const user = useCurrentUser();
  const { haptics } = useDeviceAdapters();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const writes = useQueuedWrites('thank-yous');

  return {
    /** Queues a thank-you with `text`, for the partner's `entry`, or both, and offers Undo. */
    sendThankYou({ text = '', entry = null }) {
      const createdAt = new Date().toISOString();
      const id = writes.createRecord(
        { coupleId: user.coupleId, text, entryId: entry?.id ?? null, createdAt },
        { localFields: { fromUserId: user.id, entry } },
      );
      haptics.playSuccess();
      showSnackbar({
        message: t(isOnline ? 'sent' : 'queued', { name: getPartnerName(user) }),
        onUndo: () => writes.deleteRecord(id),
      });
    },

    deleteThankYouWithUndo: (thankYou) => writes.deleteRecordWithUndo(thankYou.id, t('deleted')),
    discardChanges: (thankYou) => writes.discardChanges(thankYou.id),
  };
}
