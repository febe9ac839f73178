import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion, spacing } from '../theme';

/** A view that fades in and rises on a soft spring when it mounts, unless `isPaused`. */
export function EnterTransition({ isPaused = false, style, ...props }) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    if (isPaused) return;
    Animated.spring(progress, { ...motion.softSpring, toValue: 1, useNativeDriver: true }).start();
  }, [progress, isPaused]);

  const opacity = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [0.4, 1, 1] });
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [spacing.md, 0] });
  return <Animated.View style={[style, { opacity, transform: [{ translateY }] }]} {...props} />;
}
