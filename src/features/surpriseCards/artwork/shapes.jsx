import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

export const CANVAS = { width: 300, height: 200 };

/** Fills the canvas with `colors`, from top to bottom. */
export function GradientBackdrop({ colors }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {colors.map((color, index) => (
            <Stop key={color} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect {...CANVAS} fill={`url(#${gradientId})`} />
    </>
  );
}

/** A heart that is centered on `x` and `y`, and 20 units wide at a `scale` of 1. */
export function HeartShape({ x, y, scale = 1, angle = 0, fill }) {
  return (
    <Path
      d="M0 9C-4 6-10 2-10-3.5C-10-10-2-11 0-5C2-11 10-10 10-3.5C10 2 4 6 0 9Z"
      transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}
      fill={fill}
    />
  );
}

export function CloudShape({ x, y, scale = 1, fill }) {
  return (
    <Path
      d="M-22 8A9 9 0 0 1-19-9A15 15 0 0 1 9-12A11 11 0 0 1 22-6A7 7 0 0 1 22 8Z"
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={fill}
    />
  );
}

/** `points` holds `[x, y, radius]` triples. */
export function Dots({ points, fill }) {
  return points.map(([x, y, radius]) => (
    <Circle key={`${x} ${y}`} cx={x} cy={y} r={radius} fill={fill} />
  ));
}
