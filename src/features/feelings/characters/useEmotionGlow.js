import { interpolateColor } from 'react-native-reanimated';
import { useAppTheme } from '../../../theme';
import { CHARACTERS } from './artwork';

const LIGHT_GLOW_STRENGTH = 0.34;
const DARK_GLOW_STRENGTH = 0.22;

/** The screen's background tinted with the color of `emotion`, or violet while that is null. */
export function useEmotionGlow(emotion) {
  const { colors, dark: isDark } = useAppTheme();
  if (!emotion) return colors.primaryGlow;
  const strength = isDark ? DARK_GLOW_STRENGTH : LIGHT_GLOW_STRENGTH;
  const colorRange = [colors.background, CHARACTERS[emotion].color];
  return interpolateColor(strength, [0, 1], colorRange, 'RGB', { gamma: 1 });
}
