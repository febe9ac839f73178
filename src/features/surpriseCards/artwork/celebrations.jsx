import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { SparkleShape } from '../../../components';
import { illustrationColors as fills } from '../../../theme';
import { CloudShape, Dots, GradientBackdrop, HeartShape } from './shapes';

const PETAL_ANGLES = [0, 60, 120, 180, 240, 300];
const FLAG_FILLS = [fills.pink, fills.yellow, fills.mint, fills.peach, fills.sky];
const FLAG_COUNT = 9;
// prettier-ignore
const SPECK_POINTS = [
  [18, 72, 2.5], [62, 96, 2], [30, 150, 3], [96, 70, 2], [212, 72, 2.5], [280, 84, 2],
  [244, 150, 2], [276, 164, 3],
];

function Flower({ x, y, scale, fill, centerFill = fills.yellow }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M0 0Q5 60 0 140" stroke={fills.teal} strokeWidth="3.5" fill="none" />
      <Path d="M2 62Q4 38 26 38Q24 60 2 62ZM2 78Q-2 54-22 54Q-20 76 2 78Z" fill={fills.teal} />
      {PETAL_ANGLES.map((angle) => (
        <Ellipse
          key={angle}
          cy="-15"
          rx="9"
          ry="12"
          fill={fill}
          transform={`rotate(${angle + x})`}
        />
      ))}
      <Circle r="8" fill={centerFill} />
    </G>
  );
}

export function GardenArtwork() {
  return (
    <>
      <GradientBackdrop colors={[fills.mint, fills.cream]} />
      <Dots points={SPECK_POINTS} fill={fills.white} />
      <Path d="M0 168Q70 140 150 164T300 154V200H0Z" fill={fills.lime} />
      <Flower x={34} y={118} scale={0.7} fill={fills.white} />
      <Flower x={86} y={86} scale={0.95} fill={fills.violet} />
      <Flower x={152} y={62} scale={1.25} fill={fills.coral} centerFill={fills.cream} />
      <Flower x={216} y={94} scale={0.95} fill={fills.pink} />
      <Flower x={268} y={116} scale={0.7} fill={fills.yellow} centerFill={fills.coral} />
      <Path d="M0 188Q80 174 160 188T300 182V200H0Z" fill={fills.teal} />
      <HeartShape x={244} y={38} scale={0.7} angle={18} fill={fills.white} />
      <HeartShape x={44} y={42} scale={0.5} angle={-16} fill={fills.white} />
    </>
  );
}

export function HeartsArtwork() {
  return (
    <>
      <GradientBackdrop colors={[fills.pink, fills.cream]} />
      <CloudShape x={40} y={190} scale={2.4} fill={fills.white} />
      <CloudShape x={262} y={192} scale={2.1} fill={fills.white} />
      <Path
        d="M128 112C134 150 162 156 148 200M174 122C168 152 138 164 154 200"
        stroke={fills.indigo}
        strokeWidth="1.5"
        fill="none"
      />
      <HeartShape x={119} y={74} scale={4.6} angle={-13} fill={fills.violet} />
      <HeartShape x={183} y={88} scale={4} angle={14} fill={fills.coral} />
      <Path
        d="M82 68q-1-14 12-18M200 67q11 1 13 12"
        stroke={fills.white}
        strokeWidth="4"
        strokeLinecap="round"
        fill="none"
        opacity={0.55}
      />
      <HeartShape x={38} y={46} angle={-18} fill={fills.white} />
      <HeartShape x={54} y={112} scale={0.7} angle={10} fill={fills.orchid} />
      <HeartShape x={256} y={42} scale={1.2} angle={16} fill={fills.cream} />
      <HeartShape x={254} y={110} scale={0.7} angle={-12} fill={fills.peach} />
    </>
  );
}

function Bunting() {
  return Array.from({ length: FLAG_COUNT }, (_, index) => {
    const position = (index + 0.5) / FLAG_COUNT;
    const y = 6 + 96 * position * (1 - position);
    return (
      <Path
        key={index}
        d="M-14 0H14L0 24Z"
        transform={`translate(${position * 300} ${y}) rotate(${18 - position * 36})`}
        fill={FLAG_FILLS[index % FLAG_FILLS.length]}
      />
    );
  });
}

export function PartyArtwork() {
  return (
    <>
      <GradientBackdrop colors={[fills.violet, fills.lavender]} />
      <Circle cx="150" cy="142" r="76" fill={fills.cream} opacity={0.16} />
      <Path d="M0 6Q150 54 300 6" stroke={fills.cream} strokeWidth="1.5" fill="none" />
      <Bunting />
      <Dots points={SPECK_POINTS} fill={fills.cream} />
      <SparkleShape x={52} y={122} scale={1.2} fill={fills.yellow} />
      <SparkleShape x={252} y={110} scale={1.4} fill={fills.yellow} />
      {[128, 150, 172].map((x) => (
        <G key={x}>
          <Rect x={x - 3} y="98" width="6" height="28" rx="2" fill={fills.mint} />
          <Path d={`M${x} 78q11 15 0 17q-11-2 0-17Z`} fill={fills.yellow} />
        </G>
      ))}
      <Rect x="100" y="124" width="100" height="56" rx="10" fill={fills.pink} />
      <Rect x="100" y="160" width="100" height="7" fill={fills.coral} />
      <Path
        d={`M100 140V134a12 12 0 0 1 12-12h76a12 12 0 0 1 12 12v6${'a10 10 0 0 1-20 0'.repeat(5)}Z`}
        fill={fills.cream}
      />
      <Rect x="86" y="177" width="128" height="8" rx="4" fill={fills.indigo} />
    </>
  );
}
