import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;
const SHORT_SCREEN_HEIGHT = 700;
const NARROW_SCREEN_WIDTH = 360;

export function useHasLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

/** True where pictures and headings shrink to keep the primary action in view. */
export function useIsShortScreen() {
  const { height } = useWindowDimensions();
  return useHasLargeText() || height < SHORT_SCREEN_HEIGHT;
}

export function useIsNarrowScreen() {
  return useWindowDimensions().width < NARROW_SCREEN_WIDTH;
}
