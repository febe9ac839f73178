import { renderHook } from '@testing-library/react-native';
import { setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { microphone } from './microphone';

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
}));

function renderRecorder(nativeStatus = { canRecord: false }) {
  const nativeRecorder = {
    uri: 'file:///cache/recording.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    getStatus: () => nativeStatus,
  };
  useAudioRecorder.mockReturnValue(nativeRecorder);
  return { nativeRecorder, recorder: renderHook(microphone.useRecorder).result.current };
}

test('each recording is prepared with options, so that it gets its own file', async () => {
  const { nativeRecorder, recorder } = renderRecorder();
  await recorder.startRecording({ maxDurationSeconds: 63 });
  expect(nativeRecorder.prepareToRecordAsync).toHaveBeenCalledWith(
    expect.objectContaining({ extension: '.m4a', isMeteringEnabled: true }),
  );
});

test('a recorder that an earlier failure left prepared is reset first', async () => {
  const { nativeRecorder, recorder } = renderRecorder({ canRecord: true });
  await recorder.startRecording({ maxDurationSeconds: 63 });
  expect(nativeRecorder.stop).toHaveBeenCalledTimes(1);
});

test('stopping releases the audio session', async () => {
  await renderRecorder().recorder.stopRecording();
  expect(setAudioModeAsync.mock.lastCall[0].allowsRecording).toBe(false);
});

test.each([
  [undefined, 0],
  [-160, 0],
  [0, 1],
])('metering of %s dB is level %i', (metering, expectedLevel) => {
  const { recorder } = renderRecorder({ isRecording: true, durationMillis: 0, metering });
  expect(recorder.getStatus().level).toBe(expectedLevel);
});
