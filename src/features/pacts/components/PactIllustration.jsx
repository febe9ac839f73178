import { Circle, Path, Rect } from 'react-native-svg';
import { ROUND_STROKE, SpotIllustration } from '../../../components';
import { illustrationColors as fills } from '../../../theme';

const DAY_FILLS = ['lavender', 'cream', 'peach', 'cream', 'cream', 'peach', 'cream', 'lavender'];

/** Two partners on either side of a calendar whose days they have shared out. */
export function PactIllustration() {
  return (
    <SpotIllustration>
      <Rect x="56" y="30" width="88" height="84" rx="14" fill={fills.white} />
      <Path d="M56 52V44A14 14 0 0 1 70 30H130A14 14 0 0 1 144 44V52Z" fill={fills.violet} />
      <Path d="M78 24V37M122 24V37" {...ROUND_STROKE} stroke={fills.apricot} strokeWidth="6" />
      {DAY_FILLS.map((fillName, index) => (
        <Circle
          key={index}
          cx={73 + (index % 4) * 18}
          cy={index < 4 ? 68 : 87}
          r="7"
          fill={fills[fillName]}
        />
      ))}
      <Path
        d="M70 68l2 2.5 4-5M106 68l2 2.5 4-5"
        {...ROUND_STROKE}
        stroke={fills.ink}
        strokeWidth="2"
      />
      <Path d="M56 122Q80 126 94 115" {...ROUND_STROKE} stroke={fills.lavender} strokeWidth="9" />
      <Path d="M144 122Q120 126 106 115" {...ROUND_STROKE} stroke={fills.peach} strokeWidth="9" />
      <Path d="M26 134V124A19 19 0 0 1 64 124V134Z" fill={fills.lavender} />
      <Circle cx="45" cy="89" r="15" fill={fills.lavender} />
      <Path d="M136 134V124A19 19 0 0 1 174 124V134Z" fill={fills.peach} />
      <Circle cx="155" cy="89" r="15" fill={fills.peach} />
      <Path
        d="M42 86v2M52 86v2M43 94q4 4 8 0"
        {...ROUND_STROKE}
        stroke={fills.ink}
        strokeWidth="2.5"
      />
      <Path
        d="M148 86v2M158 86v2M149 94q4 4 8 0"
        {...ROUND_STROKE}
        stroke={fills.ink}
        strokeWidth="2.5"
      />
      <Path d="M100 126C76 110 88 93 100 105C112 93 124 110 100 126Z" fill={fills.pink} />
      <Rect x="18" y="131" width="164" height="7" rx="3.5" fill={fills.violet} />
    </SpotIllustration>
  );
}
