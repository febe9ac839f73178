import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components';
import { useDeviceAdapters } from '../../device';
import { useIsOnline, useQueuedWrites, useSetAccountValue } from '../../offline';
import { useCoupleKey, useCurrentUser, usePartnerName } from '../../session';

export function useFeelingDraftKey() {
  return useCoupleKey('feelings.draft');
}

/** Queued writes to the viewer's own feelings, each with its confirmation. */
export function useFeelingWrites() {
  const { t } = useTranslation('feelings');
  const writes = useQueuedWrites('feelings');
  const setDraft = useSetAccountValue(useFeelingDraftKey());
  const { id: userId, coupleId } = useCurrentUser();
  const name = usePartnerName();
  const isOnline = useIsOnline();
  const { haptics } = useDeviceAdapters();
  const showSnackbar = useSnackbar();
  const sharedKey = isOnline ? 'shared' : 'sharedOffline';

  function showConfirmation(key, onUndo) {
    haptics.playSuccess();
    showSnackbar({ message: t(`confirmations.${key}`, { name }), onUndo });
  }

  /** Deletes the feeling and stores its fields as the form's draft. */
  function revertToDraft({ id, emotion, intensity, need, note }) {
    writes.deleteRecord(id);
    setDraft({ emotion, intensity, need, note });
  }

  function withdrawFeeling(feeling) {
    writes.updateRecord(feeling, { isPrivate: true });
    showConfirmation(isOnline ? 'withdrawn' : 'withdrawnOffline');
  }

  return {
    createFeeling(fields) {
      const createdAt = new Date().toISOString();
      const id = writes.createRecord(
        { ...fields, coupleId, createdAt },
        { localFields: { userId, postedAt: createdAt, reply: null } },
      );
      showConfirmation(fields.isPrivate ? 'keptPrivate' : sharedKey, () =>
        revertToDraft({ ...fields, id }),
      );
    },

    shareFeeling(feeling) {
      const localFields = { postedAt: new Date().toISOString() };
      writes.updateRecord(feeling, { isPrivate: false }, { localFields });
      showConfirmation(sharedKey, () => withdrawFeeling({ ...feeling, isPrivate: false }));
    },

    withdrawFeeling,
    revertToDraft,
    deleteFeelingWithUndo: ({ id }) => writes.deleteRecordWithUndo(id, t('confirmations.deleted')),
    discardChanges: ({ id }) => writes.discardChanges(id),
  };
}
