import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useAppTheme } from '../../../theme';

const WIDTH = 340;
const HEIGHT = 128;
const BAR_WIDTH = 6;

/** One vertical stroke per level, tapered toward both ends. */
function buildBarsPath(levels) {
  return levels
    .map((level, index) => {
      const position = (index + 0.5) / levels.length;
      const taper = Math.sin(position * Math.PI);
      const height = 3 + Math.min(1, level * 1.25) * taper * (HEIGHT - BAR_WIDTH - 3);
      return `M${position * WIDTH} ${(HEIGHT - height) / 2}v${height}`;
    })
    .join('');
}

export function Waveform({ levels }) {
  const { colors } = useAppTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.waveform}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} x2={WIDTH}>
            <Stop offset="0" stopColor={colors.primary} />
            <Stop offset="1" stopColor={colors.partnerFill} />
          </LinearGradient>
        </Defs>
        <Path
          d={buildBarsPath(levels)}
          stroke={`url(#${gradientId})`}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: { alignSelf: 'stretch', aspectRatio: WIDTH / HEIGHT },
});
