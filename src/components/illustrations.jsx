import { Circle, G, Path, Rect } from 'react-native-svg';
import { illustrationColors as fills } from '../theme';
import { ROUND_STROKE } from './shapes';
import { SpotIllustration } from './SpotIllustration';

const FACE_STROKE = { ...ROUND_STROKE, stroke: fills.ink, strokeWidth: 2.5 };

export function CoupleIllustration({ width }) {
  return (
    <SpotIllustration width={width}>
      <Path d="M54 128V104A26 26 0 0 1 106 104V128Z" fill={fills.lavender} />
      <Circle cx="80" cy="56" r="19" fill={fills.lavender} />
      <Path d="M98 128V108A24 24 0 0 1 146 108V128Z" fill={fills.peach} />
      <Circle cx="119" cy="64" r="18" fill={fills.peach} />
      <Path d="M72 55q3-3 6 0M85 55q3-3 6 0M77 63q5 4 9 0" {...FACE_STROKE} />
      <Path d="M108 63q3-3 6 0M121 63q3-3 6 0M113 71q5 4 9 0" {...FACE_STROKE} />
      <Path d="M106 38C92 28 99 17 106 24C113 17 120 28 106 38Z" fill={fills.pink} />
      <Rect x="44" y="125" width="112" height="7" rx="3.5" fill={fills.violet} />
    </SpotIllustration>
  );
}

export function OfflineIllustration() {
  return (
    <SpotIllustration tone="rhythm">
      <Circle cx="132" cy="54" r="22" fill={fills.yellow} />
      <Path
        d="M68 112A21 21 0 0 1 66 70A30 30 0 0 1 124 66A23 23 0 1 1 132 112Z"
        fill={fills.sky}
      />
      <Path d="M80 86q5 5 10 0M106 86q5 5 10 0M95 98q3 2 6 0" {...FACE_STROKE} />
    </SpotIllustration>
  );
}

export function ErrorIllustration() {
  return (
    <SpotIllustration tone="partner">
      <Path d="M96 120C110 108 160 110 160 120C160 130 108 132 96 120Z" fill={fills.apricot} />
      <G transform="rotate(18 92 90)">
        <Circle cx="60" cy="84" r="13" stroke={fills.lavender} strokeWidth="8" fill="none" />
        <Rect x="62" y="54" width="56" height="64" rx="16" fill={fills.lavender} />
        <Rect x="59" y="50" width="62" height="12" rx="6" fill={fills.violet} />
        <Path d="M80 82v3M100 82v3M85 99q5-4 10 0" {...FACE_STROKE} />
      </G>
      <Path d="M138 74q8 12 0 15q-8-3 0-15Z" fill={fills.apricot} />
    </SpotIllustration>
  );
}
