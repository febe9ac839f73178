import { Circle, Path, Rect } from 'react-native-svg';
import { SpotIllustration } from '../../../components';
import { illustrationColors as fills } from '../../../theme';

export function StorybookIllustration({ width }) {
  return (
    <SpotIllustration width={width}>
      <Circle cx="130" cy="52" r="17" fill={fills.yellow} />
      <Rect x="72" y="52" width="44" height="44" rx="4" fill={fills.apricot} />
      <Path
        d="M66 56L94 30L122 56Z"
        fill={fills.violet}
        stroke={fills.violet}
        strokeWidth="5"
        strokeLinejoin="round"
      />
      <Path d="M88 96V74A6 6 0 0 1 100 74V96Z" fill={fills.coral} />
      <Rect x="36" y="94" width="128" height="36" rx="7" fill={fills.violet} />
      <Path
        d="M100 94Q76 80 43 86V120Q76 114 100 125Q124 114 157 120V86Q124 80 100 94Z"
        fill={fills.cream}
      />
      <Path
        d="M100 96V122M54 97q18-2 35 5M54 107q14-1 24 2M111 102q17-7 35-5M111 112q12-5 25-5"
        stroke={fills.lilac}
        strokeWidth="3"
        strokeLinecap="round"
        fill="none"
      />
    </SpotIllustration>
  );
}
