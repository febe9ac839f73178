import { useWindowDimensions } from 'react-native';

const NARROW_SCREEN_WIDTH = 360;

/** True on narrow phones, and on wider ones whose large text leaves as little room. */
export function useIsNarrowScreen() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_SCREEN_WIDTH;
}
