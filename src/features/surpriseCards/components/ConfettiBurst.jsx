import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { illustrationColors as fills } from '../../../theme';

const BURST_DURATION_MS = 1800;
const PIECE_COUNT = 36;
const PIECE_FILLS = [fills.pink, fills.yellow, fills.mint, fills.lavender, fills.peach, fills.sky];
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** A piece flies outward, then falls and fades. */
function buildPieceStyle(progress, index) {
  const distance = 70 + (index / PIECE_COUNT) * 130;
  const x = Math.cos(index * GOLDEN_ANGLE) * distance;
  const y = Math.sin(index * GOLDEN_ANGLE) * distance;
  const interpolateProgress = (outputRange) =>
    progress.interpolate({ inputRange: [0, 0.5, 1], outputRange });
  return {
    backgroundColor: PIECE_FILLS[index % PIECE_FILLS.length],
    opacity: interpolateProgress([1, 1, 0]),
    transform: [
      { translateX: interpolateProgress([0, x * 0.85, x]) },
      { translateY: interpolateProgress([0, y, y + 110]) },
      { rotate: interpolateProgress(['0deg', `${x * 2}deg`, `${x * 4}deg`]) },
    ],
  };
}

/** Plays once over its parent when it mounts. */
export function ConfettiBurst() {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: BURST_DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: true,
    }).start();
  }, [progress]);

  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={styles.overlay}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Animated.View key={index} style={[styles.piece, buildPieceStyle(progress, index)]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: '32%', left: '50%', width: 8, height: 14, borderRadius: 3 },
});
