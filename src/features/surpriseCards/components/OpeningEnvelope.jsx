import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDeviceAdapters } from '../../../device';
import { useIsForeground } from '../../../offline';
import { Envelope } from './Envelope';

const OPENING_DURATION_MS = 1900;

/** The envelope of `card`. It opens once the card is revealed and the app is in the foreground. */
export function OpeningEnvelope({ card, width, onOpened }) {
  const { haptics } = useDeviceAdapters();
  const isMotionReduced = useReducedMotion();
  const isOpening = useIsForeground() && card.status === 'revealed';
  const [progress] = useState(() => new Animated.Value(0));

  const startOpening = useEffectEvent(() => {
    haptics.playImpact();
    Animated.timing(progress, {
      toValue: 1,
      duration: isMotionReduced ? 0 : OPENING_DURATION_MS,
      easing: Easing.inOut(Easing.sin),
      useNativeDriver: true,
    }).start(({ finished }) => {
      if (!finished) return;
      haptics.playSuccess();
      onOpened();
    });
  });

  useEffect(() => {
    if (isOpening) startOpening();
    return () => progress.stopAnimation();
  }, [isOpening, progress]);

  return <Envelope design={card.design} width={width} openingProgress={progress} />;
}
