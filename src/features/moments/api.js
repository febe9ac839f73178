import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaginatedQuery } from '../../api';
import { MomentsDrawRetrieveResponse, MomentsListResponse } from '../../api/generated/schemas';
import { useQueuedWrites, useRecordsWithQueuedWrites } from '../../offline';
import { useCurrentUser } from '../../session';

const DRAW_TIMEOUT_MS = 2500;
const NO_PHOTO_FIELDS = { photoPath: null, thumbnailPath: null, photoAspectRatio: null };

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

/** A photo is a write of its own after the text, so that a slow or rejected one costs no words. */
export function useMomentWrites() {
  const { t } = useTranslation('moments');
  const user = useCurrentUser();
  const { createRecord, updateRecord, deleteRecordWithUndo, discardChanges } =
    useQueuedWrites('moments');

  function enqueueCreate({ id, coupleId, text, createdAt, ...localFields }) {
    return createRecord({ id, coupleId, text, createdAt }, { localFields });
  }

  function enqueuePhoto(moment, { file, aspectRatio }) {
    const attachment = { fieldName: 'photo', file };
    updateRecord(moment, {}, { attachment, localFields: { photoAspectRatio: aspectRatio } });
  }

  /** The queue discards all of a record's writes, so the create and the text are queued again. */
  function cancelPhotoUpload({ attachment, syncStatus, syncErrorCode, text, ...fields }) {
    discardChanges(fields.id);
    enqueueCreate({ ...fields, text });
    updateRecord(fields, { text });
  }

  return {
    /** `newPhoto` is `{ file, aspectRatio }` or null. */
    addMoment({ text, newPhoto }) {
      const createdAt = new Date().toISOString();
      const { id: userId, coupleId } = user;
      const moment = { coupleId, userId, text, createdAt, ...NO_PHOTO_FIELDS };
      const id = enqueueCreate(moment);
      if (newPhoto) enqueuePhoto({ ...moment, id }, newPhoto);
    },

    editMoment(moment, { text, newPhoto, isPhotoRemoved }) {
      const { attachment, syncStatus, photo, ...record } = moment;
      if (attachment && (newPhoto || isPhotoRemoved)) cancelPhotoUpload(moment);
      updateRecord(record, { text });
      if (newPhoto) {
        enqueuePhoto(record, newPhoto);
      } else if (isPhotoRemoved) {
        updateRecord(record, { photo: null }, { localFields: NO_PHOTO_FIELDS });
      }
    },

    cancelPhotoUpload,
    deleteMoment: (moment) => deleteRecordWithUndo(moment.id, t('deleted')),
    discardMoment: (moment) => discardChanges(moment.id),
  };
}
