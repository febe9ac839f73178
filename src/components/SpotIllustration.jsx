import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { illustrationColors, useAppTheme } from '../theme';
import { SparkleShape } from './shapes';
import { useIsShortScreen } from './screenSize';

/** The backdrop of an empty state's picture. `children` are SVG shapes on a 200 × 150 canvas. */
export function SpotIllustration({ tone = 'primary', width: requestedWidth, children }) {
  const { colors } = useAppTheme();
  const defaultWidth = useIsShortScreen() ? 148 : 200;
  const width = requestedWidth ?? defaultWidth;
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 200 150">
        <Path
          d="M30 88C22 48 56 10 102 10C146 10 178 40 174 84C171 122 140 142 98 142C62 142 36 120 30 88Z"
          fill={colors[`${tone}Container`]}
        />
        <SparkleShape x={176} y={28} scale={0.7} fill={illustrationColors.yellow} />
        <Circle cx="20" cy="48" r="4" fill={illustrationColors.apricot} />
        <Circle cx="186" cy="112" r="3" fill={illustrationColors.lavender} />
        {children}
      </Svg>
    </View>
  );
}
