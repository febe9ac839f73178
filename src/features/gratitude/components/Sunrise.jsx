import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { illustrationColors as fills, radii, useAppTheme } from '../../../theme';
import { Flower, Sun } from './SunriseShapes';

const CANVAS = { width: 350, height: 150 };
const RISE_DURATION_MS = 1200;
// The sun's distance below its highest position, as a fraction of the picture's height.
const SUN_OFFSETS_BY_NOTE_COUNT = [0.34, 0.17, 0];
const INITIAL_SUN_OFFSET = 0.5;

function SceneLayer({ children }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}

/** Each of today's notes opens its author's flower and raises the sun. */
export function Sunrise({ hasOwnNote, hasPartnerNote, width }) {
  const height = Math.round((width * CANVAS.height) / CANVAS.width);
  const { dark: isDark } = useAppTheme();
  const targetOffset = SUN_OFFSETS_BY_NOTE_COUNT[Number(hasOwnNote) + Number(hasPartnerNote)];
  const sunOffset = useSharedValue(INITIAL_SUN_OFFSET);
  const sunStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: sunOffset.get() * height }],
  }));

  useEffect(() => {
    sunOffset.set(withTiming(targetOffset, { duration: RISE_DURATION_MS }));
  }, [sunOffset, targetOffset]);

  const skyColors = isDark
    ? [fills.indigo, fills.orchid, fills.apricot]
    : [fills.pink, fills.apricot, fills.cream];
  return (
    <View aria-hidden style={[styles.scene, { height }]}>
      <LinearGradient colors={skyColors} style={StyleSheet.absoluteFill} />
      <Animated.View style={[StyleSheet.absoluteFill, sunStyle]}>
        <SceneLayer>
          <Circle cx="175" cy="70" r="62" fill={fills.cream} opacity={isDark ? 0.25 : 0.7} />
          <Sun transform="translate(175 70)" />
        </SceneLayer>
      </Animated.View>
      <SceneLayer>
        <Path
          d="M26 50a9 9 0 0 1 3-17a13 13 0 0 1 25-2a10 10 0 0 1 4 19ZM286 40a7 7 0 0 1 2-14a11 11 0 0 1 21-1a8 8 0 0 1 3 15Z"
          fill={fills.white}
          opacity={0.6}
        />
        <Path d="M0 104C60 88 120 120 190 122C250 122 290 92 350 100V150H0Z" fill={fills.lime} />
        <Path d="M0 130C70 112 130 134 200 136C260 136 300 118 350 126V150H0Z" fill={fills.mint} />
        <Flower fill={fills.violet} isOpen={hasOwnNote} transform="translate(78 138)" />
        <Flower fill={fills.coral} isOpen={hasPartnerNote} transform="translate(272 140)" />
      </SceneLayer>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden', borderRadius: radii.control },
});
