import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { ROUND_STROKE } from '../../../components';
import { illustrationColors as fills, useAppTheme } from '../../../theme';

export const JAR_CANVAS = { width: 240, height: 312, neckY: 40 };

const GLASS_PATH =
  'M72 40V52C72 60 24 66 24 120V256C24 281 38 294 62 294H178C202 294 216 281 216 256V120C216 66 168 60 168 52V40Z';
const HEART_PATH = 'M0 13C-27-3-11-22 0-8C11-22 27-3 0 13Z';
const STAR_PATH = 'M0-12L4-5L12-3L7 3L8 11L0 8L-8 11L-7 3L-12-3L-4-5Z';
const NOTE_FILLS = ['apricot', 'lavender', 'mint', 'yellow', 'pink', 'sky', 'lime'];

function FoldedNote({ fill }) {
  return (
    <>
      <Path d="M-14-13H9L19-3V8Q19 13 14 13H-14Q-19 13-19 8V-8Q-19-13-14-13Z" fill={fill} />
      <Path d="M9-13L19-3H12Q9-3 9-6Z" fill={fills.white} opacity={0.6} />
      <Path
        d="M-11-3H2M-11 4H9"
        {...ROUND_STROKE}
        stroke={fills.ink}
        strokeWidth={2}
        opacity={0.2}
      />
    </>
  );
}

function HeartNote({ fill }) {
  return <Path d={HEART_PATH} {...ROUND_STROKE} fill={fill} stroke={fill} strokeWidth={4} />;
}

function StarNote({ fill }) {
  return <Path d={STAR_PATH} {...ROUND_STROKE} fill={fill} stroke={fill} strokeWidth={7} />;
}

const SHAPE_CYCLE_LENGTH = 11;
const SHAPES_BY_CYCLE_INDEX = { 4: HeartNote, 10: StarNote };

export function JarNote({ index, x, y, rotation, scale }) {
  const Shape = SHAPES_BY_CYCLE_INDEX[index % SHAPE_CYCLE_LENGTH] ?? FoldedNote;
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scale})`}>
      <Shape fill={fills[NOTE_FILLS[index % NOTE_FILLS.length]]} />
    </G>
  );
}

export function JarShadow() {
  const { colors } = useAppTheme();
  return <Ellipse cx="120" cy="298" rx="104" ry="11" fill={colors.primary} opacity={0.13} />;
}

export function JarBack() {
  return <Path d={GLASS_PATH} fill={useAppTheme().colors.raisedSurface} opacity={0.75} />;
}

export function JarFront() {
  const highlightOpacity = useAppTheme().dark ? 0.22 : 0.75;
  return (
    <>
      <Path
        d="M168 52C168 60 216 66 216 120V256C216 281 202 294 178 294H150C186 290 200 276 200 246V124C200 84 172 70 156 52Z"
        fill={fills.lavender}
        opacity={0.16}
      />
      <Path
        d="M66 78C48 88 39 102 39 122V150M39 166V170"
        {...ROUND_STROKE}
        stroke={fills.white}
        strokeWidth={7}
        opacity={highlightOpacity}
      />
      <Path
        d={GLASS_PATH}
        {...ROUND_STROKE}
        stroke={fills.lavender}
        strokeWidth={3}
        opacity={0.75}
      />
      <G transform="translate(186 80) rotate(-24)">
        <Path
          d="M0-8L14 3V29Q14 34 9 34H-9Q-14 34-14 29V3Z"
          {...ROUND_STROKE}
          fill={fills.cream}
          stroke={fills.apricot}
          strokeWidth={2}
        />
        <Circle r="2.5" fill={fills.coral} />
        <Path d={HEART_PATH} transform="translate(0 18) scale(0.55)" fill={fills.coral} />
      </G>
      <Path
        d="M70 50Q120 58 170 50M168 51Q172 66 186 80M168 51C178 34 194 44 168 51C192 48 192 64 168 51"
        {...ROUND_STROKE}
        stroke={fills.peach}
        strokeWidth={3}
      />
    </>
  );
}

export function JarLid() {
  const { colors } = useAppTheme();
  return (
    <>
      <Rect x="62" y="10" width="116" height="30" rx="11" fill={colors.brandGradientStart} />
      <Path
        d="M80 18V28M96 18V28M112 18V28M128 18V28M144 18V28M160 18V28"
        {...ROUND_STROKE}
        stroke={fills.white}
        strokeWidth={3}
        opacity={0.3}
      />
      <Rect x="58" y="33" width="124" height="10" rx="5" fill={colors.brandGradientEnd} />
    </>
  );
}
