import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { motion, radii, useAppTheme } from '../../../theme';

// An overshoot below zero would be an invalid flexGrow.
const BAR_SPRING = { ...motion.softSpring, overshootClamping: true };

function Segment({ minutes, style, children }) {
  const growStyle = useAnimatedStyle(() => ({ flexGrow: withSpring(minutes, BAR_SPRING) }));
  return <Animated.View style={[styles.segment, style, growStyle]}>{children}</Animated.View>;
}

function GradientFill({ startColor, endColor }) {
  const gradientId = useId();
  return (
    <View style={styles.fill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 10" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="10" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** The viewer's and the partner's minutes side by side. The full width is `scaleMinutes`. */
export function SplitBar({ split, scaleMinutes = split.totalMinutes, height }) {
  const { colors } = useAppTheme();
  const { ownMinutes, partnerMinutes, totalMinutes } = split;
  const trackStyle = totalMinutes === 0 && { backgroundColor: colors.surfaceVariant };
  return (
    <View aria-hidden style={[styles.bar, { height }, trackStyle]}>
      {ownMinutes > 0 && (
        <Segment minutes={ownMinutes} style={{ minWidth: height }}>
          <GradientFill startColor={colors.primary} endColor={colors.primaryHighlight} />
        </Segment>
      )}
      {ownMinutes > 0 && partnerMinutes > 0 && <View style={styles.gap} />}
      {partnerMinutes > 0 && (
        <Segment minutes={partnerMinutes} style={{ minWidth: height }}>
          <GradientFill startColor={colors.partnerHighlight} endColor={colors.partnerFill} />
        </Segment>
      )}
      <Segment minutes={scaleMinutes - totalMinutes} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderRadius: radii.pill },
  segment: { flexBasis: 0, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { position: 'absolute', inset: 0 },
  gap: { width: 3 },
});
