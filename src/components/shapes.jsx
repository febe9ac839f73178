import { Path } from 'react-native-svg';

/** The props of an unfilled line in an illustration. */
export const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

/** A four-pointed star that is centered on `x` and `y`, and 20 units wide at a `scale` of 1. */
export function SparkleShape({ x, y, scale = 1, fill }) {
  return (
    <Path
      d="M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10Z"
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={fill}
    />
  );
}
