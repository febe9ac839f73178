import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { illustrationColors as fills } from '../../../theme';

const STARS = [
  { cx: 18, cy: 14, r: 1.2 },
  { cx: 64, cy: 9, r: 1 },
  { cx: 112, cy: 18, r: 1.4 },
  { cx: 136, cy: 62, r: 1 },
  { cx: 190, cy: 16, r: 1.6 },
  { cx: 246, cy: 10, r: 1 },
  { cx: 302, cy: 18, r: 1.3 },
];

/** Fills its parent with a night sky whose moon stays centered. */
export function NightSky() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 320 136" preserveAspectRatio="xMidYMin slice">
        <Defs>
          <LinearGradient id="nightSky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={fills.ink} />
            <Stop offset="1" stopColor={fills.violet} />
          </LinearGradient>
        </Defs>
        <Rect width="320" height="136" fill="url(#nightSky)" />
        {STARS.map((star) => (
          <Circle key={star.cx} {...star} fill={fills.cream} />
        ))}
        <Path d="M162 12a17 17 0 1 0 14 23a14 14 0 0 1-14-23z" fill={fills.yellow} />
        <Path d="M0 100q50-22 110-6t110-4 100 2v44H0z" fill={fills.indigo} />
      </Svg>
    </View>
  );
}
