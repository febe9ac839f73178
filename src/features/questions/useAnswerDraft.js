import { useDeviceAdapters } from '../../device';
import { useAccountValue } from '../../offline';
import { useCoupleKey } from '../../session';
import { buildInitialDraft, hasContent } from './answerDraft';

export function useStoredDraft(question) {
  return useAccountValue(useCoupleKey(`questions.draft.${question.date}`));
}

/** The user's unsent answer to `question`. It survives leaving the screen and a restart. */
export function useAnswerDraft(question) {
  const { files } = useDeviceAdapters();
  const [storedDraft, setStoredDraft] = useStoredDraft(question);
  const initialDraft = buildInitialDraft(question.ownAnswer);
  const draft = storedDraft ?? initialDraft;

  function updateDraft(changes) {
    setStoredDraft((current) => ({ ...(current ?? initialDraft), ...changes }));
  }

  function deleteRecordingFile() {
    if (draft.recording) files.deleteFile(draft.recording.file);
  }

  return {
    draft,
    hasUnsentDraft: Boolean(storedDraft) && hasContent(storedDraft),
    updateDraft,

    removeAudio() {
      updateDraft({ recording: null, keepsAudio: false });
      deleteRecordingFile();
    },

    clearDraft() {
      setStoredDraft(undefined);
      deleteRecordingFile();
    },
  };
}
