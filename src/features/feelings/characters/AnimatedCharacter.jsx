import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { CHARACTERS } from './artwork';
import { EmotionCharacter } from './EmotionCharacter';

// `steps` are successive values between -1 and 1, which `outputRange` maps onto `property`.
const ANIMATIONS = {
  bounce: { property: 'translateY', outputRange: [10, -10], steps: [1, 0, 0.5, 0], stepMs: 170 },
  pulse: { property: 'scale', outputRange: [0.88, 1.12], steps: [1, 0, 0.7, 0], stepMs: 190 },
  sway: { property: 'rotate', outputRange: ['-8deg', '8deg'], steps: [1, -0.7, 0], stepMs: 380 },
  sink: { property: 'scaleY', outputRange: [0.88, 1.12], steps: [0.5, -1, 0], stepMs: 480 },
  shake: { property: 'translateX', outputRange: [-4, 4], steps: [1, -1, 1, -1, 0], stepMs: 70 },
};

/** Plays the character's animation once, when it mounts or when `isActive` becomes true. */
export function AnimatedCharacter({ emotion, size, isActive = true }) {
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(0));
  const { property, outputRange, steps, stepMs } = ANIMATIONS[CHARACTERS[emotion].animation];

  useEffect(() => {
    if (!isActive || isMotionReduced) return;
    const createStep = (toValue) =>
      Animated.timing(offset, { toValue, duration: stepMs, useNativeDriver: true });
    Animated.sequence(steps.map(createStep)).start();
  }, [offset, steps, stepMs, isActive, isMotionReduced]);

  const transform = [{ [property]: offset.interpolate({ inputRange: [-1, 1], outputRange }) }];
  return (
    <Animated.View style={{ transform }}>
      <EmotionCharacter emotion={emotion} size={size} />
    </Animated.View>
  );
}
