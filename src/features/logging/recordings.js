import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useApiClient } from '../../api';
import { useCalendar } from '../../calendar';
import { useDeviceAdapters } from '../../device';
import { useAccountValue } from '../../offline';
import { useCurrentUser } from '../../session';
import { transcribeRecording } from '../voice';
import { parseDrafts } from './drafts';

/**
 * Speech that is not saved as entries yet. It has `file` until it is transcribed, then `log`.
 *
 * @typedef {object} PendingRecording
 * @property {string} id
 * @property {string} capturedAt
 * @property {string | null} coupleId
 * @property {boolean} isAbandoned The user left while recording, so silence needs no message.
 * @property {import('../../device/files').StoredFile} [file]
 * @property {{ sentence: string, drafts: import('./drafts').EntryDraft[] }} [log]
 */

const NO_RECORDINGS = [];

export function usePendingRecordings() {
  const { coupleId } = useCurrentUser();
  const { files } = useDeviceAdapters();
  const [recordings, setRecordings] = useAccountValue('logging.recordings', NO_RECORDINGS);

  return {
    recordings,

    addRecording(file, { isAbandoned = false } = {}) {
      const capturedAt = new Date().toISOString();
      const recording = { id: randomUUID(), capturedAt, coupleId, isAbandoned, file };
      setRecordings((items) => [...items, recording]);
      return recording;
    },

    updateRecording({ id }, changes) {
      setRecordings((items) =>
        items.map((item) => (item.id === id ? { ...item, ...changes } : item)),
      );
    },

    removeRecording({ id, file }) {
      setRecordings((items) => items.filter((item) => item.id !== id));
      if (file) files.deleteFile(file);
    },
  };
}

/**
 * Transcribes `recording`, retrying until the server is reachable. Returns `{ status, error }`,
 * where `status` is 'transcribing', 'waiting', 'failed', 'silent' or 'ready'.
 */
export function useTranscription(recording) {
  const { sendRequest } = useApiClient();
  const { files } = useDeviceAdapters();
  const { getDateOfInstant } = useCalendar();
  const { updateRecording, removeRecording } = usePendingRecordings();

  async function transcribeAndStore() {
    const { file, capturedAt, isAbandoned } = recording;
    const sentence = await transcribeRecording({ sendRequest, files, file, purpose: 'entry' });
    const drafts = parseDrafts({ sentence, captureDate: getDateOfInstant(capturedAt) });
    if (isAbandoned && drafts.length === 0) {
      removeRecording(recording);
    } else {
      updateRecording(recording, { file: undefined, log: { sentence, drafts } });
      files.deleteFile(file);
    }
    return sentence;
  }

  const { error, isPaused, failureCount } = useQuery({
    queryKey: ['transcriptions', recording.id],
    queryFn: transcribeAndStore,
    enabled: !recording.log,
    retry: (_failureCount, failure) => Boolean(failure.isRetryable),
  });

  if (recording.log) return { status: recording.log.drafts.length > 0 ? 'ready' : 'silent' };
  if (error) return { status: 'failed', error };
  return { status: isPaused || failureCount > 0 ? 'waiting' : 'transcribing' };
}
