import { useMemo, useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from '../theme';

const TransformablePressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.7;
const DISABLED_OPACITY = 0.45;

/** The base of every tappable element. It shrinks when pressed, or dims under reduced motion. */
export function ScalePressable({ role = 'button', style, disabled, ...props }) {
  const [pressProgress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();

  function animatePress(toValue) {
    const duration = isMotionReduced ? 0 : motion.pressDurationMs;
    Animated.timing(pressProgress, { toValue, duration, useNativeDriver: true }).start();
  }

  const pressStyle = useMemo(() => {
    const pressedValue = isMotionReduced ? PRESSED_OPACITY : motion.pressScale;
    const value = pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedValue] });
    return isMotionReduced ? { opacity: value } : { transform: [{ scale: value }] };
  }, [pressProgress, isMotionReduced]);

  return (
    <TransformablePressable
      role={role}
      disabled={disabled}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, pressStyle, disabled && { opacity: DISABLED_OPACITY }]}
      {...props}
    />
  );
}
