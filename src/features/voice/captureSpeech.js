import { AppState } from 'react-native';

export const MAX_RECORDING_SECONDS = 60;
// The native limit applies only if the JavaScript thread stalls.
const NATIVE_LIMIT_SECONDS = MAX_RECORDING_SECONDS + 3;
const STATUS_INTERVAL_MS = 80;

function waitUntilRecordingEnds({ recorder, stopSignal, onStatus }) {
  return new Promise((resolve) => {
    const interval = setInterval(() => {
      const status = recorder.getStatus();
      if (status.isRecording && status.durationSeconds < MAX_RECORDING_SECONDS) onStatus(status);
      else stopWaiting();
    }, STATUS_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') stopWaiting();
    });

    function stopWaiting() {
      clearInterval(interval);
      appStateSubscription.remove();
      resolve();
    }

    if (stopSignal.aborted) stopWaiting();
    else stopSignal.addEventListener('abort', stopWaiting);
  });
}

/**
 * Records until `stopSignal` aborts, the limit is reached, a call interrupts or the app goes to the
 * background. In every case it resolves to the audio recorded so far, as `{ uri, type }`.
 */
export async function captureSpeech({ recorder, stopSignal, onStatus }) {
  await recorder.startRecording({ maxDurationSeconds: NATIVE_LIMIT_SECONDS });
  await waitUntilRecordingEnds({ recorder, stopSignal, onStatus });
  return recorder.stopRecording();
}
