import { Circle, Path, Rect } from 'react-native-svg';
import { ROUND_STROKE, SpotIllustration } from '../../../components';
import { illustrationColors as fills } from '../../../theme';

export function SharedBasketIllustration() {
  return (
    <SpotIllustration>
      <Path d="M32 128V98A20 20 0 0 1 72 98V128Z" fill={fills.lavender} />
      <Circle cx="54" cy="58" r="17" fill={fills.lavender} />
      <Path d="M128 128V98A20 20 0 0 1 168 98V128Z" fill={fills.peach} />
      <Circle cx="146" cy="58" r="17" fill={fills.peach} />
      <Path
        d="M48 56q3-3 6 0M60 56q3-3 6 0M53 64q4 4 8 0M134 56q3-3 6 0M146 56q3-3 6 0M139 64q4 4 8 0"
        stroke={fills.ink}
        strokeWidth="2.5"
        {...ROUND_STROKE}
      />
      <Rect x="80" y="72" width="40" height="12" rx="6" fill={fills.mint} />
      <Rect x="84" y="62" width="32" height="11" rx="5.5" fill={fills.sky} />
      <Path d="M100 52C86 42 93 31 100 38C107 31 114 42 100 52Z" fill={fills.pink} />
      <Path d="M76 82H124L120 110Q119 116 113 116H87Q81 116 80 110Z" fill={fills.yellow} />
      <Path
        d="M91 93v13M100 93v13M109 93v13"
        stroke={fills.cream}
        strokeWidth="4"
        {...ROUND_STROKE}
      />
      <Path d="M56 96q10 10 23 2" stroke={fills.violet} strokeWidth="8" {...ROUND_STROKE} />
      <Path d="M144 96q-10 10-23 2" stroke={fills.coral} strokeWidth="8" {...ROUND_STROKE} />
      <Rect x="24" y="125" width="152" height="7" rx="3.5" fill={fills.violet} />
    </SpotIllustration>
  );
}
