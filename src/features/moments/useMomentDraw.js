import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useApiClient } from '../../api';
import { useIsScreenVisible } from '../../components';
import { useDeviceAdapters } from '../../device';
import { useAccountValue, useIsOnline } from '../../offline';
import { fetchRandomMoment } from './api';
import { chooseMoment } from './chooseMoment';
import { SHAKE_DURATION_MS } from './components/Jar';

function waitForDuration(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** The accelerometer runs only while the screen is visible. */
function useShakeListener(onShake) {
  const { motionSensor } = useDeviceAdapters();
  const isVisible = useIsScreenVisible();
  const handleShake = useEffectEvent(onShake);
  useEffect(() => {
    if (isVisible) return motionSensor.subscribeToShakes(() => handleShake());
  }, [motionSensor, isVisible]);
}

/** Draws a moment when `drawMoment` is called or the phone is shaken. See `chooseMoment`. */
export function useMomentDraw({ storedMoments, moments }) {
  const { sendRequest } = useApiClient();
  const { haptics } = useDeviceAdapters();
  const isOnline = useIsOnline();
  const isMotionReduced = useReducedMotion();
  const [previousId, setPreviousId] = useAccountValue('moments.lastDrawnId');
  const [drawnMoment, setDrawnMoment] = useState(null);
  const [isDrawing, setIsDrawing] = useState(false);

  async function drawMoment() {
    if (isDrawing) return;
    setIsDrawing(true);
    setDrawnMoment(null);
    haptics.playImpact();
    const [serverDraw] = await Promise.all([
      isOnline ? fetchRandomMoment(sendRequest, previousId).catch(() => null) : null,
      waitForDuration(isMotionReduced ? 0 : SHAKE_DURATION_MS),
    ]);
    const moment = chooseMoment({ serverDraw, storedMoments, moments, previousId });
    haptics.playSuccess();
    setPreviousId(moment.id);
    setDrawnMoment(moment);
    setIsDrawing(false);
  }

  useShakeListener(drawMoment);
  return { drawnMoment, isDrawing, drawMoment, closeMoment: () => setDrawnMoment(null) };
}
