import { AppState } from 'react-native';
import { captureSpeech } from './captureSpeech';

const AUDIO = { uri: 'file:///recording.m4a', type: 'audio/mp4' };

function startCapture() {
  const startTime = Date.now();
  const recorder = {
    startRecording: jest.fn(),
    getStatus: () => ({ isRecording: true, durationSeconds: (Date.now() - startTime) / 1000 }),
    stopRecording: jest.fn(async () => AUDIO),
  };
  const stopSignal = new AbortController().signal;
  return { recorder, result: captureSpeech({ recorder, stopSignal, onStatus: jest.fn() }) };
}

beforeEach(() => jest.useFakeTimers());

test('recording continues until 60 seconds', async () => {
  const { recorder } = startCapture();
  await jest.advanceTimersByTimeAsync(59_900);
  expect(recorder.stopRecording).not.toHaveBeenCalled();
});

test('the 60-second limit keeps the audio', async () => {
  const { result } = startCapture();
  await jest.advanceTimersByTimeAsync(60_100);
  await expect(result).resolves.toBe(AUDIO);
});

test('going to the background keeps the audio', async () => {
  const { result } = startCapture();
  await jest.advanceTimersByTimeAsync(1000);

  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  handleAppStateChange('background');

  await expect(result).resolves.toBe(AUDIO);
});
