import { Circle, G, Path, Rect } from 'react-native-svg';
import { SpotIllustration } from '../../../components';
import { illustrationColors as fills } from '../../../theme';

const HEART_PATH = 'M0 12C-22-2-11-19 0-8C11-19 22-2 0 12Z';

export function InviteIllustration({ width }) {
  return (
    <SpotIllustration tone="partner" width={width}>
      <G transform="rotate(-6 100 86)">
        <Path d="M54 70L100 34L146 70V120H54Z" fill={fills.violet} />
        <Rect x="66" y="38" width="68" height="70" rx="9" fill={fills.white} />
        <Path d={HEART_PATH} transform="translate(100 66) scale(1.2)" fill={fills.coral} />
        <Path
          d="M54 70L100 100L146 70V118a10 10 0 0 1-10 10H64a10 10 0 0 1-10-10Z"
          fill={fills.lavender}
        />
        <Path
          d="M62 120L84 103M138 120L116 103"
          stroke={fills.violet}
          strokeWidth="2.5"
          strokeLinecap="round"
          opacity="0.5"
        />
      </G>
    </SpotIllustration>
  );
}

export function KeyIllustration({ width }) {
  return (
    <SpotIllustration tone="partner" width={width}>
      <G transform="rotate(-24 100 78)">
        <Rect x="84" y="71" width="72" height="14" rx="7" fill={fills.lavender} />
        <Rect x="122" y="76" width="11" height="24" rx="5" fill={fills.lavender} />
        <Rect x="140" y="76" width="11" height="30" rx="5" fill={fills.lavender} />
        <Circle cx="72" cy="78" r="29" fill={fills.violet} />
        <Path d={HEART_PATH} transform="translate(72 79) rotate(24)" fill={fills.apricot} />
      </G>
    </SpotIllustration>
  );
}
