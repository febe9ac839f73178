export function createFakeAudioPlayer() {
  const releaseAudio = jest.fn();
  const loadAudio = jest.fn(async ({ onStatus }) => {
    const status = { positionSeconds: 1, durationSeconds: 4, hasEnded: false, hasFailed: false };
    return {
      playAudio: () => onStatus({ ...status, isPlaying: true }),
      pauseAudio: () => onStatus({ ...status, isPlaying: false }),
      releaseAudio,
    };
  });
  return { loadAudio, releaseAudio };
}
