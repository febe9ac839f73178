import { Circle, Path } from 'react-native-svg';
import { ROUND_STROKE, SparkleShape } from '../../../components';
import { illustrationColors as fills } from '../../../theme';
import { CloudShape, Dots, GradientBackdrop, HeartShape } from './shapes';

// prettier-ignore
const STAR_POINTS = [
  [20, 26, 1.5], [34, 104, 1.2], [140, 20, 1.5], [168, 62, 1.2], [188, 104, 1.5], [276, 22, 1.2],
  [282, 108, 1.6], [250, 124, 1.1], [126, 96, 1.1],
];
// prettier-ignore
const CONSTELLATION_POINTS = [
  [84, 48, 2.6], [68, 32, 2.2], [48, 42, 2.6], [54, 68, 2.2], [86, 94, 3], [116, 66, 2.2],
  [120, 40, 2.6], [100, 31, 2.2],
];

export function SunsetArtwork() {
  return (
    <>
      <GradientBackdrop colors={[fills.orchid, fills.pink, fills.apricot, fills.yellow]} />
      <Circle cx="150" cy="122" r="84" fill={fills.cream} opacity={0.18} />
      <Circle cx="150" cy="122" r="62" fill={fills.cream} opacity={0.3} />
      <Circle cx="150" cy="122" r="42" fill={fills.cream} />
      <Path d="M0 112Q44 78 96 118T200 126T300 96V200H0Z" fill={fills.orchid} />
      <Path d="M0 140Q60 118 130 150T300 132V200H0Z" fill={fills.violet} />
      <Path d="M0 176Q80 150 170 174T300 166V200H0Z" fill={fills.indigo} />
      <Path
        d="M26 172L40 122L54 172ZM52 170L62 136L72 170ZM244 186L256 142L268 186Z"
        fill={fills.night}
      />
      <Path d="M0 200V168Q60 160 130 186Q210 196 300 178V200Z" fill={fills.night} />
      <Path
        d="M206 50q8-8 14 1q6-9 14-1M238 68q6-6 10 1q4-7 10-1"
        {...ROUND_STROKE}
        stroke={fills.indigo}
        strokeWidth="2.5"
      />
    </>
  );
}

export function StarlightArtwork() {
  const constellationPath = `M${CONSTELLATION_POINTS.map(([x, y]) => `${x} ${y}`).join('L')}Z`;
  return (
    <>
      <GradientBackdrop colors={[fills.night, fills.indigo, fills.orchid]} />
      <Dots points={STAR_POINTS} fill={fills.lilac} />
      <Path d={constellationPath} {...ROUND_STROKE} stroke={fills.lavender} opacity={0.7} />
      <Dots points={CONSTELLATION_POINTS} fill={fills.cream} />
      <Circle cx="228" cy="60" r="40" fill={fills.cream} opacity={0.08} />
      <Path d="M226 34A26 26 0 1 0 253 68A22 22 0 0 1 226 34Z" fill={fills.yellow} />
      <SparkleShape x={250} y={42} scale={0.7} fill={fills.cream} />
      <SparkleShape x={176} y={30} scale={0.5} fill={fills.yellow} />
      <Path d="M0 160Q50 132 110 160T300 148V200H0Z" fill={fills.indigo} />
      <Path d="M128 178V160a13 13 0 0 1 26 0V178Z" fill={fills.lavender} />
      <Circle cx="142" cy="136" r="9" fill={fills.lavender} />
      <Path d="M150 178V162a12 12 0 0 1 24 0V178Z" fill={fills.peach} />
      <Circle cx="159" cy="140" r="8.5" fill={fills.peach} />
      <Path d="M0 200V192Q150 150 300 192V200Z" fill={fills.ink} />
    </>
  );
}

export function SailingArtwork() {
  const waves = `q15-12 30 0${'t30 0'.repeat(10)}V200H-30Z`;
  return (
    <>
      <GradientBackdrop colors={[fills.sky, fills.cream]} />
      <Circle cx="240" cy="56" r="34" fill={fills.cream} opacity={0.45} />
      <Circle cx="240" cy="56" r="22" fill={fills.yellow} />
      <CloudShape x={54} y={54} scale={1.2} fill={fills.white} />
      <CloudShape x={262} y={78} scale={0.9} fill={fills.white} />
      <Path d={`M-10 146${waves}`} fill={fills.mint} />
      <Path d="M150 26V140" {...ROUND_STROKE} stroke={fills.indigo} strokeWidth="3" />
      <Path d="M151 24L172 31L151 38Z" fill={fills.coral} />
      <Path d="M145 40Q104 78 96 128H145Z" fill={fills.violet} />
      <Path d="M155 52Q192 84 200 128H155Z" fill={fills.peach} />
      <HeartShape x={127} y={104} fill={fills.cream} />
      <Path d="M90 135H210Q202 168 176 168H124Q98 168 90 135Z" fill={fills.indigo} />
      <Path d={`M-24 164${waves}`} fill={fills.teal} />
      <Path
        d="M34 186q8-6 16 0t16 0M134 188q8-6 16 0t16 0M234 184q8-6 16 0t16 0"
        {...ROUND_STROKE}
        stroke={fills.mint}
        strokeWidth="2.5"
      />
    </>
  );
}
