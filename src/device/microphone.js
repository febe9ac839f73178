import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useMemo } from 'react';
import { ensurePermission } from './ensurePermission';

const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
// Other apps' audio is paused, because the microphone would record it.
const RECORDING_AUDIO_MODE = {
  allowsRecording: true,
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
};
const SILENCE_DECIBELS = -55;

function useRecorder() {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  return useMemo(
    () => ({
      /** The native recorder stops by itself after `maxDurationSeconds`. */
      async startRecording({ maxDurationSeconds }) {
        // A recorder that failed to start is still prepared, and Android refuses a second prepare.
        if (recorder.getStatus().canRecord) await recorder.stop();
        await setAudioModeAsync(RECORDING_AUDIO_MODE);
        // Without options, iOS records over the previous file.
        await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
        recorder.record({ forDuration: maxDurationSeconds });
      },

      /** `level` is the input volume from 0 to 1. An interruption makes `isRecording` false. */
      getStatus() {
        const { isRecording, durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
        const level = Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS));
        return { isRecording, durationSeconds: durationMillis / 1000, level };
      },

      /** Resolves to the temporary file's `{ uri, type }`. */
      async stopRecording() {
        await recorder.stop();
        const { uri } = recorder;
        await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
        return { uri, type: 'audio/mp4' };
      },
    }),
    [recorder],
  );
}

export const microphone = {
  requestPermission: () =>
    ensurePermission({
      getPermission: getRecordingPermissionsAsync,
      requestPermission: requestRecordingPermissionsAsync,
    }),
  useRecorder,
};
