import { Ellipse, Path } from 'react-native-svg';
import { SpotIllustration } from '../../../components';
import { illustrationColors as fills } from '../../../theme';

/** A smiling heart that rises from an open envelope. */
export function EnvelopeIllustration({ width }) {
  return (
    <SpotIllustration tone="presence" width={width}>
      <Path d="M52 80L94 47Q100 42 106 47L148 80V120H52Z" fill={fills.coral} />
      <Path
        d="M100 101C88 95 63 78 63 53C63 29 91 23 100 41C109 23 137 29 137 53C137 78 112 95 100 101Z"
        fill={fills.pink}
      />
      <Path
        d="M71 50Q72 41 80 39"
        stroke={fills.white}
        strokeOpacity="0.7"
        strokeWidth="3"
        strokeLinecap="round"
        fill="none"
      />
      <Ellipse cx="80" cy="66" rx="5" ry="3" fill={fills.coral} opacity="0.5" />
      <Ellipse cx="120" cy="66" rx="5" ry="3" fill={fills.coral} opacity="0.5" />
      <Path
        d="M84 60q4-5 8 0M108 60q4-5 8 0M94 68q6 6 12 0"
        stroke={fills.ink}
        strokeWidth="2.6"
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M52 80L100 108L148 80V124Q148 134 138 134H62Q52 134 52 124Z" fill={fills.peach} />
      <Path
        d="M54 130L94 102Q100 98 106 102L146 130Q143 134 138 134H62Q57 134 54 130Z"
        fill={fills.apricot}
      />
      <Path d="M100 127C87 119 94 109 100 115C106 109 113 119 100 127Z" fill={fills.violet} />
    </SpotIllustration>
  );
}
