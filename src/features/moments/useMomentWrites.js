import { useTranslation } from 'react-i18next';
import { useQueuedWrites } from '../../offline';
import { useCurrentUser } from '../../session';

const NO_PHOTO_FIELDS = { photoPath: null, thumbnailPath: null, photoAspectRatio: null };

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
