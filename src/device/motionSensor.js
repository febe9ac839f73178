import { Accelerometer } from 'expo-sensors';

// Android may deliver only one sample per 200 ms, so a shake must be detectable at that rate too.
const SAMPLE_INTERVAL_MS = 100;
const PEAK_THRESHOLD_G = 1.7;
const PEAKS_PER_SHAKE = 3;
const PEAK_WINDOW_MS = 1200;
const COOLDOWN_MS = 2000;

export const motionSensor = {
  /** Calls `onShake` once per shake, until the returned function is called. */
  subscribeToShakes(onShake) {
    let peakTimes = [];
    let cooldownEndTime = 0;

    function handleSample({ x, y, z }) {
      const time = Date.now();
      if (time < cooldownEndTime || Math.hypot(x, y, z) < PEAK_THRESHOLD_G) return;
      peakTimes = [...peakTimes.filter((peakTime) => time - peakTime < PEAK_WINDOW_MS), time];
      if (peakTimes.length < PEAKS_PER_SHAKE) return;
      cooldownEndTime = time + COOLDOWN_MS;
      onShake();
    }

    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(handleSample);
    return () => subscription.remove();
  },
};
