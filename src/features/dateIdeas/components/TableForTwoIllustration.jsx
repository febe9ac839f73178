import { Circle, Path, Rect } from 'react-native-svg';
import { ROUND_STROKE, SpotIllustration } from '../../../components';
import { illustrationColors as fills } from '../../../theme';

export function TableForTwoIllustration() {
  return (
    <SpotIllustration tone="presence">
      <Path d="M100 58C72 38 86 17 100 31C114 17 128 38 100 58Z" fill={fills.pink} />
      <Circle cx="51" cy="96" r="10" {...ROUND_STROKE} stroke={fills.lavender} strokeWidth="6" />
      <Circle cx="149" cy="96" r="10" {...ROUND_STROKE} stroke={fills.peach} strokeWidth="6" />
      <Rect x="52" y="74" width="45" height="48" rx="13" fill={fills.lavender} />
      <Rect x="103" y="74" width="45" height="48" rx="13" fill={fills.peach} />
      <Path
        d="M66 94q3-4 6 0M81 94q3-4 6 0M71 103q6 5 11 0M113 94q3-4 6 0M128 94q3-4 6 0M118 103q6 5 11 0"
        {...ROUND_STROKE}
        stroke={fills.ink}
        strokeWidth="2.5"
      />
      <Path
        d="M74 66q-5-6 1-13M126 66q5-6-1-13"
        {...ROUND_STROKE}
        stroke={fills.orchid}
        strokeWidth="3"
      />
      <Rect x="36" y="121" width="128" height="7" rx="3.5" fill={fills.violet} />
    </SpotIllustration>
  );
}
