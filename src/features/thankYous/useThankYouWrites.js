import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components';
import { useDeviceAdapters } from '../../device';
import { useIsOnline, useQueuedWrites, useSetAccountValue } from '../../offline';
import { useCoupleKey, useCurrentUser, usePartnerName } from '../../session';

export function useThankYouDraftKey() {
  return useCoupleKey('thankYous.draft');
}

export function useThankYouWrites() {
  const { t } = useTranslation('thankYous');
  const user = useCurrentUser();
  const name = usePartnerName();
  const { haptics } = useDeviceAdapters();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const writes = useQueuedWrites('thank-yous');
  const setDraft = useSetAccountValue(useThankYouDraftKey());

  /** Deletes the thank-you and stores its note, if it has one, as the form's draft. */
  function revertToDraft({ id, text, entryId }) {
    writes.deleteRecord(id);
    if (text) setDraft({ text, entryId });
  }

  return {
    /** Queues a thank-you with `text`, for the partner's `entry`, or both, and offers Undo. */
    sendThankYou({ text = '', entry = null }) {
      const entryId = entry?.id ?? null;
      const id = writes.createRecord(
        { coupleId: user.coupleId, text, entryId, createdAt: new Date().toISOString() },
        { localFields: { fromUserId: user.id, entry } },
      );
      haptics.playSuccess();
      showSnackbar({
        message: t(isOnline ? 'sent' : 'queued', { name }),
        onUndo: () => revertToDraft({ id, text, entryId }),
      });
    },

    revertToDraft,
    deleteThankYouWithUndo: (thankYou) => writes.deleteRecordWithUndo(thankYou.id, t('deleted')),
    discardChanges: (thankYou) => writes.discardChanges(thankYou.id),
  };
}
