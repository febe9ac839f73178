import { useQuery } from '@tanstack/react-query';
import { useApiClient } from '../../api';
import { useDeviceAdapters } from '../../device';
import { transcribeRecording } from '../voice';
import { applyTranscript } from './answerDraft';
import { useStoredDraft } from './useAnswerDraft';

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
