import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { ROUND_STROKE, SpotIllustration } from '../../../components';
import { illustrationColors as fills } from '../../../theme';

export function ChecklistIllustration() {
  return (
    <SpotIllustration>
      <Rect
        x="62"
        y="28"
        width="74"
        height="96"
        rx="14"
        fill={fills.lavender}
        transform="rotate(7 99 76)"
      />
      <G transform="rotate(-5 96 76)">
        <Rect x="58" y="26" width="76" height="98" rx="14" fill={fills.white} />
        <Rect x="80" y="20" width="32" height="13" rx="6.5" fill={fills.peach} />
        <Circle cx="76" cy="55" r="8" fill={fills.violet} />
        <Path d="M72 55l3 3 5-6" stroke={fills.white} strokeWidth="2.4" {...ROUND_STROKE} />
        <Circle cx="76" cy="79" r="7" stroke={fills.lavender} strokeWidth="2" fill="none" />
        <Circle cx="76" cy="103" r="7" stroke={fills.lavender} strokeWidth="2" fill="none" />
        <Path
          d="M93 55h28M93 79h24M93 103h16"
          stroke={fills.lilac}
          strokeWidth="5"
          {...ROUND_STROKE}
        />
      </G>
      <G transform="rotate(32 142 92)">
        <Rect x="136" y="58" width="13" height="16" rx="5" fill={fills.pink} />
        <Rect x="136" y="68" width="13" height="42" fill={fills.yellow} />
        <Path d="M136 110h13l-6.5 14z" fill={fills.apricot} />
        <Path d="M140.2 119h4.6l-2.3 5z" fill={fills.ink} />
      </G>
    </SpotIllustration>
  );
}

export function TeacupIllustration() {
  return (
    <SpotIllustration tone="care" width={160}>
      <Ellipse cx="100" cy="119" rx="48" ry="8" fill={fills.mint} />
      <Path
        d="M130 76h7a13 13 0 0 1 0 26h-12"
        stroke={fills.coral}
        strokeWidth="7"
        {...ROUND_STROKE}
      />
      <Path
        d="M72 64h56a6 6 0 0 1 6 6v18a30 30 0 0 1-30 30h-8a30 30 0 0 1-30-30V70a6 6 0 0 1 6-6z"
        fill={fills.peach}
      />
      <Path
        d="M82 86q4 4 8 0M110 86q4 4 8 0M94 97q6 6 12 0"
        stroke={fills.ink}
        strokeWidth="2.6"
        {...ROUND_STROKE}
      />
      <Path
        d="M89 54q-6-7 0-13t0-12M110 54q-6-7 0-13t0-12"
        stroke={fills.teal}
        strokeWidth="3.5"
        {...ROUND_STROKE}
      />
    </SpotIllustration>
  );
}
