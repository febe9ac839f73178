import { useWindowDimensions } from 'react-native';

const MAX_JAR_HEIGHT = 360;

/** The jar's height that leaves room for a heading and buttons above the floating bar. */
export function useJarHeight() {
  return Math.min(MAX_JAR_HEIGHT, useWindowDimensions().height * 0.55 - 150);
}
