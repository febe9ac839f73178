import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { audioPlayer } from './audioPlayer';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  })),
}));

async function loadAudio(onStatus) {
  const controls = await audioPlayer.loadAudio({ uri: 'file:///answer.m4a', onStatus });
  return { ...controls, nativePlayer: createAudioPlayer.mock.results.at(-1).value };
}

test('audio plays while the phone is in silent mode', async () => {
  await loadAudio();

  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({ playsInSilentMode: true });
});

test('playing a file pauses the previous one', async () => {
  const [first, second] = [await loadAudio(), await loadAudio()];
  first.playAudio();

  second.playAudio();

  expect(first.nativePlayer.pause).toHaveBeenCalledTimes(1);
});

test('a released player receives no further call', async () => {
  const [first, second] = [await loadAudio(), await loadAudio()];
  first.playAudio();
  first.releaseAudio();
  first.nativePlayer.pause.mockClear();

  second.playAudio();

  expect(first.nativePlayer.release).toHaveBeenCalledTimes(1);
  expect(first.nativePlayer.pause).not.toHaveBeenCalled();
});

test.each([
  [
    { playing: true, currentTime: 2, duration: 5, error: null },
    { isPlaying: true, positionSeconds: 2, durationSeconds: 5, hasFailed: false },
  ],
  [{ didJustFinish: true }, { hasEnded: true }],
  [{ error: 'Source error' }, { hasFailed: true }],
])('the native status %j is reported as %j', async (nativeStatus, expected) => {
  const onStatus = jest.fn();
  const { nativePlayer } = await loadAudio(onStatus);
  const listenersByEvent = Object.fromEntries(nativePlayer.addListener.mock.calls);

  listenersByEvent.playbackStatusUpdate(nativeStatus);

  expect(onStatus).toHaveBeenCalledWith(expect.objectContaining(expected));
});
