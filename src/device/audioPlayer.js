import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

const STATUS_INTERVAL_MS = 100;

let activePlayer = null;

function convertStatus({ playing, currentTime, duration, didJustFinish, error }) {
  return {
    isPlaying: playing,
    positionSeconds: currentTime,
    durationSeconds: duration,
    hasEnded: didJustFinish,
    hasFailed: Boolean(error),
  };
}

export const audioPlayer = {
  /**
   * Resolves to the controls for the local file at `uri`. Playing it pauses any other file.
   * The caller must call `releaseAudio`.
   */
  async loadAudio({ uri, onStatus }) {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    const player = createAudioPlayer(uri, { updateInterval: STATUS_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', (status) =>
      onStatus(convertStatus(status)),
    );

    return {
      playAudio() {
        if (activePlayer !== player) activePlayer?.pause();
        activePlayer = player;
        player.play();
      },

      pauseAudio: () => player.pause(),

      releaseAudio() {
        if (activePlayer === player) activePlayer = null;
        subscription.remove();
        player.pause();
        // `remove` only unregisters the player; `release` frees the native object.
        player.remove();
        player.release();
      },
    };
  },
};
