import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { illustrationColors as fills } from '../../../theme';

// Characters are drawn on a 100 × 100 canvas.
const CENTER = 50;

/** The path of a round body with `lobeCount` lobes, one of which points up. */
export function buildLobedPath({ lobeCount, outerRadius, innerRadius }) {
  const points = Array.from({ length: lobeCount * 2 }, (_item, index) => {
    const angle = (index * Math.PI) / lobeCount;
    const radius = index % 2 === 0 ? outerRadius : innerRadius;
    return { x: CENTER + radius * Math.sin(angle), y: CENTER + 2 - radius * Math.cos(angle) };
  });
  const formatPoint = ({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`;
  const midpoints = points.map((point, index) => {
    const next = points[(index + 1) % points.length];
    return formatPoint({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 });
  });
  const curves = points.map((point, index) => `Q${formatPoint(point)} ${midpoints[index]}`);
  return `M${midpoints.at(-1)}${curves.join('')}Z`;
}

export function Stroke({ d, color = fills.ink, width = 3.4, opacity }) {
  return (
    <Path
      d={d}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
      opacity={opacity}
    />
  );
}

/** Draws `children` twice, with their origin `offset` to either side of `x`. */
export function Pair({ x = CENTER, y, offset, children }) {
  return (
    <>
      <G transform={`translate(${x - offset} ${y})`}>{children}</G>
      <G transform={`translate(${x + offset} ${y})`}>{children}</G>
    </>
  );
}

export function Cheeks({ color, offset = 23, ...position }) {
  return (
    <Pair offset={offset} {...position}>
      <Ellipse rx="6" ry="3.8" fill={color} />
    </Pair>
  );
}

export function OpenEyes({ radius = 4, offset = 13, ...position }) {
  return (
    <Pair offset={offset} {...position}>
      <Ellipse rx={radius} ry={radius * 1.15} fill={fills.ink} />
      <Circle cx={radius * 0.3} cy={radius * -0.4} r={radius * 0.36} fill={fills.white} />
    </Pair>
  );
}

const ORNAMENT_PATHS = {
  sparkle: 'M0-8Q1.4-1.4 8 0Q1.4 1.4 0 8Q-1.4 1.4-8 0Q-1.4-1.4 0-8Z',
  heart: 'M0 7C-14-2-6-12 0-4.5C6-12 14-2 0 7Z',
  drop: 'M0-8C3-3 5-1 5 2A5 5 0 0 1-5 2C-5-1-3-3 0-8Z',
  bolt: 'M3-10L-6 2H-1L-3 10L6-2H1Z',
  moon: 'M1-8A8 8 0 1 0 8 3A7 7 0 0 1 1-8Z',
};

export function Ornament({ shape, x, y, color, scale = 1, degrees = 0 }) {
  const transform = `translate(${x} ${y}) rotate(${degrees}) scale(${scale})`;
  return <Path d={ORNAMENT_PATHS[shape]} fill={color} transform={transform} />;
}
