import { useQuery } from '@tanstack/react-query';
import { useApiClient } from '../../api';
import { useDeviceAdapters } from '../../device';
import { useAccountValue } from '../../offline';
import { useCoupleKey } from '../../session';
import { transcribeRecording } from '../voice';
import { applyTranscript, buildInitialDraft, hasContent } from './answerDraft';

function useStoredDraft(question) {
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

/**
 * Transcribes the recording of the draft for `question` into its text. Returns 'transcribing',
 * 'waiting' (for a connection), 'failed', or null when there is nothing to transcribe.
 */
export function useDraftTranscription(question) {
  const { sendRequest } = useApiClient();
  const { files } = useDeviceAdapters();
  const [storedDraft, setStoredDraft] = useStoredDraft(question);
  const { file, isAbandoned, isTranscribed } = storedDraft?.recording ?? {};
  const needsTranscript = Boolean(file) && !isTranscribed;

  const { isError, isPaused } = useQuery({
    queryKey: ['answerTranscripts', file?.name],
    enabled: needsTranscript,
    async queryFn() {
      const transcript = await transcribeRecording({ sendRequest, files, file, purpose: 'answer' });
      setStoredDraft((draft) => applyTranscript(draft, { file, transcript }));
      if (isAbandoned && !transcript) files.deleteFile(file);
      return transcript;
    },
  });

  if (!needsTranscript) return null;
  if (isPaused) return 'waiting';
  return isError ? 'failed' : 'transcribing';
}
