import Heart from 'lucide-react-native/icons/heart';
import Sparkle from 'lucide-react-native/icons/sparkle';
import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Avatar } from '../../../components';
import { illustrationColors as fills, radii, useAppTheme } from '../../../theme';

const AVATAR_SIZE = 96;
const SLOW_SPRING = { damping: 9, stiffness: 40, mass: 1 };
const PARTICLES = [
  { icon: Heart, size: 40, color: fills.pink, x: 0, y: -78 },
  { icon: Sparkle, size: 22, color: fills.yellow, x: 92, y: -88 },
  { icon: Heart, size: 16, color: fills.lavender, x: -84, y: -92 },
  { icon: Sparkle, size: 16, color: fills.mint, x: -126, y: -28 },
  { icon: Heart, size: 18, color: fills.peach, x: 126, y: 4 },
  { icon: Sparkle, size: 20, color: fills.yellow, x: -98, y: 80 },
  { icon: Heart, size: 14, color: fills.pink, x: -8, y: 104 },
  { icon: Sparkle, size: 16, color: fills.lavender, x: 88, y: 90 },
];

/** The two avatars slide together while hearts and sparkles spread out from between them. */
export function PairedAnimation({ name, partnerName }) {
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  const interpolateProgress = (from, to) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
  const outline = { boxShadow: `0 0 0 5px ${colors.surface}` };

  useEffect(() => {
    Animated.spring(progress, { ...SLOW_SPRING, toValue: 1, useNativeDriver: true }).start();
  }, [progress]);

  return (
    <View aria-hidden style={styles.canvas}>
      <Animated.View
        style={[styles.disc, { backgroundColor: colors.surface, transform: [{ scale: progress }] }]}
      />
      {PARTICLES.map(({ icon: Icon, size, color, x, y }) => (
        <Animated.View
          key={x}
          style={[
            styles.layer,
            {
              transform: [
                { translateX: interpolateProgress(0, x) },
                { translateY: interpolateProgress(0, y) },
                { scale: progress },
              ],
            },
          ]}
        >
          <Icon size={size} color={color} fill={color} />
        </Animated.View>
      ))}
      <Animated.View
        style={[styles.layer, { transform: [{ translateX: interpolateProgress(-120, -41) }] }]}
      >
        <Avatar name={name} size={AVATAR_SIZE} style={outline} />
      </Animated.View>
      <Animated.View
        style={[styles.layer, { transform: [{ translateX: interpolateProgress(120, 41) }] }]}
      >
        <Avatar name={partnerName} isPartner size={AVATAR_SIZE} style={outline} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { alignItems: 'center', justifyContent: 'center', height: 260 },
  layer: { position: 'absolute' },
  disc: { position: 'absolute', width: 232, height: 232, borderRadius: radii.pill, opacity: 0.7 },
});
