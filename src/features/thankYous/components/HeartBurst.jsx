import Heart from 'lucide-react-native/icons/heart';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { illustrationColors as fills, motion } from '../../../theme';
import { EnvelopeIllustration } from './EnvelopeIllustration';

const STAGGER_DELAY_MS = 90;

// `x` and `y` are offsets from the center, as fractions of the illustration's width.
const HEARTS = [
  { x: -0.3, y: -0.27, size: 30, degrees: -18, color: fills.lavender },
  { x: 0.27, y: -0.33, size: 24, degrees: 16, color: fills.pink },
  { x: -0.42, y: 0.08, size: 20, degrees: -24, color: fills.pink },
  { x: 0.39, y: -0.04, size: 28, degrees: 22, color: fills.apricot },
  { x: -0.06, y: -0.37, size: 18, degrees: -8, color: fills.yellow },
];

function AnimatedHeart({ heart, width, delayMs }) {
  const progress = useSharedValue(0);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: heart.x * width * progress.get() },
      { translateY: heart.y * width * progress.get() },
      { rotate: `${heart.degrees}deg` },
      { scale: progress.get() },
    ],
  }));

  useEffect(() => {
    progress.set(withDelay(delayMs, withSpring(1, motion.softSpring)));
  }, [progress, delayMs]);

  return (
    <Animated.View style={[styles.heart, positionStyle]}>
      <Heart size={heart.size} color={heart.color} fill={heart.color} />
    </Animated.View>
  );
}

/** The envelope, with small hearts that spring out of it once. */
export function HeartBurst({ width }) {
  return (
    <View aria-hidden style={styles.container}>
      <EnvelopeIllustration width={width} />
      {HEARTS.map((heart, index) => (
        <AnimatedHeart
          key={index}
          heart={heart}
          width={width}
          delayMs={motion.enterDurationMs + index * STAGGER_DELAY_MS}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  heart: { position: 'absolute' },
});
