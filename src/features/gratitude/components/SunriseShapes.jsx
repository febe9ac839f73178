import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { illustrationColors as fills } from '../../../theme';

const RAY_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30);
const PETAL_ANGLES = [0, 60, 120, 180, 240, 300];

/** A sun centered on the origin, with a radius of 52 including its rays. */
export function Sun({ transform }) {
  return (
    <G transform={transform} strokeLinecap="round">
      {RAY_ANGLES.map((angle) => (
        <Path
          key={angle}
          d="M0-41V-50"
          transform={`rotate(${angle})`}
          stroke={fills.yellow}
          strokeWidth={5}
        />
      ))}
      <Circle r="33" fill={fills.yellow} />
      <Circle cx="-19" cy="1" r="5" fill={fills.coral} opacity={0.45} />
      <Circle cx="19" cy="1" r="5" fill={fills.coral} opacity={0.45} />
      <Path
        d="M-16-8q4-5 8 0M8-8q4-5 8 0M-6 1q6 7 12 0"
        fill="none"
        stroke={fills.ink}
        strokeWidth={2.5}
      />
    </G>
  );
}

/** A flower that grows up from the origin. It is a bud until `isOpen`. */
export function Flower({ fill, isOpen, transform }) {
  return (
    <G transform={transform}>
      <Path
        d={isOpen ? 'M0 0Q-3-22 0-44' : 'M0 0Q-2-14 0-28'}
        fill="none"
        stroke={fills.teal}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path d="M-1-6Q-15-6-16-20Q-3-19-1-6ZM-1-10Q12-10 14-23Q1-22-1-10Z" fill={fills.teal} />
      {isOpen ? (
        <G transform="translate(0 -48)">
          {PETAL_ANGLES.map((angle) => (
            <Ellipse
              key={angle}
              cy="-11"
              rx="7"
              ry="9"
              transform={`rotate(${angle})`}
              fill={fill}
            />
          ))}
          <Circle r="6.5" fill={fills.cream} />
        </G>
      ) : (
        <Path d="M0-26C-11-26-11-38-8-46L-3-41L0-48L3-41L8-46C11-38 11-26 0-26Z" fill={fill} />
      )}
    </G>
  );
}
