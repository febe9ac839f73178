import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { SpotIllustration } from '../../../components';
import { illustrationColors as fills } from '../../../theme';

function SpeechBubbles({ questionFill }) {
  return (
    <G>
      <Path
        d="M62 26H98A26 26 0 0 1 124 52V64A26 26 0 0 1 98 90H64L44 104L47 85A26 26 0 0 1 36 64V52A26 26 0 0 1 62 26Z"
        fill={questionFill}
      />
      <Path
        d="M68 50C68 36 90 36 90 49C90 58 79 57 79 65"
        stroke={fills.indigo}
        strokeWidth="7"
        strokeLinecap="round"
        fill="none"
      />
      <Circle cx="79" cy="77" r="4" fill={fills.indigo} />
      <Path
        d="M122 64H146A22 22 0 0 1 168 86V96A22 22 0 0 1 159 114L162 130L144 118H122A22 22 0 0 1 100 96V86A22 22 0 0 1 122 64Z"
        fill={fills.peach}
      />
      <Path d="M134 105C108 88 122 70 134 83C146 70 160 88 134 105Z" fill={fills.cream} />
    </G>
  );
}

export function QuestionsIllustration() {
  return (
    <SpotIllustration tone="presence">
      <SpeechBubbles questionFill={fills.lavender} />
    </SpotIllustration>
  );
}

/** The decoration in the top right corner of the question banner. */
export function BannerDecoration({ style }) {
  return (
    <View aria-hidden style={style}>
      <Svg width={170} height={130} viewBox="0 0 170 130">
        <Circle cx="130" cy="20" r="104" fill={fills.white} opacity={0.06} />
        <Circle cx="130" cy="20" r="68" fill={fills.white} opacity={0.07} />
        <Circle cx="76" cy="20" r="3" fill={fills.yellow} />
        <Circle cx="62" cy="42" r="2" fill={fills.pink} />
        <G transform="translate(72 -1) scale(0.5)">
          <SpeechBubbles questionFill={fills.cream} />
        </G>
      </Svg>
    </View>
  );
}
