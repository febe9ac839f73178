import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { illustrationColors as fills } from '../../../theme';
import { buildLobedPath, Cheeks, OpenEyes, Ornament, Pair, Stroke } from './shapes';

/** `bodyPath` is filled from `highlight` at the top to `color`. `animation` is played once. */
export const CHARACTERS = {
  happy: {
    highlight: '#FFE08F',
    color: '#FFC94D',
    animation: 'bounce',
    bodyPath: buildLobedPath({ lobeCount: 12, outerRadius: 47, innerRadius: 37 }),
    features: (
      <>
        <Cheeks y={56} offset={24} color="#FFA770" />
        <Stroke d="M31 46q6-8 12 0M57 46q6-8 12 0" />
        <Path d="M39 55H61Q63 55 63 57A13 13 0 0 1 37 57Q37 55 39 55Z" fill={fills.ink} />
        <Path d="M42.5 66.5Q50 59 57.5 66.5Q50 71.5 42.5 66.5Z" fill="#FF8FA8" />
        <Ornament shape="sparkle" x={90} y={12} color="#FFB62E" />
      </>
    ),
  },
  loved: {
    highlight: '#FFBDD3',
    color: '#FF97B9',
    animation: 'pulse',
    bodyPath:
      'M44 90C26 79 5 63 5 41C5 14 38 7 50 26C62 7 95 14 95 41C95 63 74 79 56 90Q50 93.5 44 90Z',
    features: (
      <>
        <Stroke d="M15 37Q17 26 27 24" color={fills.white} opacity={0.6} />
        <Cheeks y={56} offset={24} color="#FF78A3" />
        <Stroke d="M31 48q6-7 12 0M57 48q6-7 12 0M43 59q7 7 14 0" />
        <Ornament shape="heart" x={89} y={81} degrees={18} scale={0.9} color="#F2608F" />
        <Ornament shape="heart" x={51} y={9} degrees={-10} scale={0.7} color="#F2608F" />
      </>
    ),
  },
  grateful: {
    highlight: '#FFD3AE',
    color: '#FFB884',
    animation: 'pulse',
    bodyPath:
      'M32 21A20 20 0 0 1 68 21A20 20 0 0 1 86 52A20 20 0 0 1 68 83A20 20 0 0 1 32 83A20 20 0 0 1 14 52A20 20 0 0 1 32 21Z',
    features: (
      <>
        <Cheeks y={51} color="#FF9F7D" />
        <Stroke d="M32 41q5.5 6 11 0M57 41q5.5 6 11 0M43 53q7 6.5 14 0" />
        <Ornament shape="heart" x={50} y={73} scale={1.3} color="#F2608F" />
        <Stroke d="M27 67Q31 76 41 75M73 67Q69 76 59 75" color="#E58A52" width={4} />
        <Ornament shape="sparkle" x={89} y={13} scale={0.8} color="#FFB62E" />
      </>
    ),
  },
  calm: {
    highlight: '#BAEEDD',
    color: '#8BD9C0',
    animation: 'sway',
    bodyPath: 'M50 22C76 22 93 39 93 60C93 81 76 92 50 92C24 92 7 81 7 60C7 39 24 22 50 22Z',
    features: (
      <>
        <Path d="M51 17C51 7 60 3 69 5C69 14 61 20 51 17Z" fill={fills.teal} />
        <Path d="M50 19C42 21 36 17 35 10C42 8 49 11 50 19Z" fill="#62C2A8" />
        <Stroke d="M50 24Q49 17 55 13" color={fills.teal} width={2.6} />
        <Cheeks y={65} offset={25} color="#72CBB0" />
        <Stroke d="M30 55q6 6 12 0M58 55q6 6 12 0M45 68q5 4 10 0" />
      </>
    ),
  },
  tired: {
    highlight: '#D6D0F0',
    color: '#B9B0E0',
    animation: 'sink',
    bodyPath: 'M47 27C73 27 94 44 94 66C94 85 76 91 49 91C22 91 5 85 5 66C5 44 22 27 47 27Z',
    features: (
      <>
        <Stroke d="M27 57q7 3 14-3M71 57q-7 3-14-3" />
        <Stroke d="M30 64q6 1 10-2M68 64q-6 1-10-2" color="#9D92CE" width={2.2} />
        <Ellipse cx="49" cy="73" rx="5" ry="6" fill={fills.ink} />
        <Ellipse cx="49" cy="76" rx="2.8" ry="2" fill="#FF8FA8" />
        <Stroke d="M69 18h7l-7 8h7" color="#9D8CE0" width={2.6} />
        <Stroke d="M82 7h11l-11 12h11" color="#9D8CE0" width={3} />
      </>
    ),
  },
  stressed: {
    highlight: '#FFC29E',
    color: '#FF9F6E',
    animation: 'shake',
    bodyPath: buildLobedPath({ lobeCount: 15, outerRadius: 49, innerRadius: 33 }),
    features: (
      <>
        <Stroke d="M31 39l10 6l-10 6M69 39l-10 6l10 6" />
        <Rect x="36" y="59" width="28" height="12" rx="6" fill={fills.white} />
        <Stroke
          d="M42 59H58A6 6 0 0 1 58 71H42A6 6 0 0 1 42 59M45.5 59v12M54.5 59v12"
          width={2.6}
        />
        <Ornament shape="bolt" x={90} y={13} degrees={18} color="#FFB62E" />
      </>
    ),
  },
  overwhelmed: {
    highlight: '#D9C2FF',
    color: '#BF9CFA',
    animation: 'sway',
    bodyPath: buildLobedPath({ lobeCount: 9, outerRadius: 50, innerRadius: 33 }),
    features: (
      <>
        <Pair y={46} offset={14}>
          <Stroke
            d="M0 0A1.8 1.8 0 0 1 3.6 0A4 4 0 0 1-4.4 0A6.2 6.2 0 0 1 8 0A8 8 0 0 1-3 7.4"
            width={2.4}
          />
        </Pair>
        <Stroke d="M36 67q3.5-5 7 0t7 0t7 0t7 0" />
        <Ornament shape="drop" x={90} y={16} degrees={-140} scale={0.8} color="#7FB2F0" />
        <Ornament shape="drop" x={10} y={16} degrees={140} scale={0.8} color="#7FB2F0" />
      </>
    ),
  },
  anxious: {
    highlight: '#DFEEA8',
    color: '#C3DC74',
    animation: 'shake',
    bodyPath: buildLobedPath({ lobeCount: 20, outerRadius: 42, innerRadius: 37 }),
    features: (
      <>
        <Pair y={50} offset={13}>
          <Circle r="8" fill={fills.white} />
          <Circle cx="-2.4" r="3.8" fill={fills.ink} />
        </Pair>
        <Stroke d="M30 38q7 0 11-5M70 38q-7 0-11-5" width={3} />
        <Stroke d="M42 69q4-5 8-2t8 0" />
        <Ornament shape="drop" x={79} y={28} scale={1.2} color="#7FB2F0" />
        <Stroke d="M5 44q-3 8 0 16M95 44q3 8 0 16" color="#A9C653" width={2.4} />
      </>
    ),
  },
  sad: {
    highlight: '#B9D7FA',
    color: '#8DBAF2',
    animation: 'sink',
    bodyPath:
      'M42 12Q50 4 58 12C72 26 89 43 89 62C89 83 72 93 50 93C28 93 11 83 11 62C11 43 28 26 42 12Z',
    features: (
      <>
        <Stroke d="M29 47q7-1 11-6M71 47q-7-1-11-6" width={3} />
        <Stroke d="M30 56q6 5 12 0M58 56q6 5 12 0M42 75q8-8 16 0" />
        <Ornament shape="drop" x={70} y={70} scale={0.9} color={fills.white} />
      </>
    ),
  },
  lonely: {
    highlight: '#C6D2E6',
    color: '#A3B5D4',
    animation: 'sink',
    bodyPath: 'M48 14C68 14 81 39 81 61C81 82 67 93 48 93C29 93 15 82 15 61C15 39 28 14 48 14Z',
    features: (
      <>
        <Stroke d="M32 42q5-1 8-4M66 42q-5-1-8-4" width={2.6} />
        <OpenEyes x={49} y={51} offset={11} radius={4.4} />
        <Stroke d="M45 64q4-3.5 8 0" width={3} />
        <Stroke d="M25 69Q34 83 55 77M71 69Q66 84 45 83" color="#8196BD" width={3.6} />
        <Ornament shape="moon" x={87} y={15} scale={1.1} color="#FFC94D" />
        <Ornament shape="sparkle" x={13} y={22} scale={0.5} color="#A3B5D4" />
      </>
    ),
  },
  unseen: {
    highlight: '#E3DEEB',
    color: '#CDC6DB',
    animation: 'sway',
    bodyPath:
      'M16 48A34 34 0 0 1 84 48V85Q84 94 76 90L71 87Q67 85 63 88L55 92Q50 94 45 92L37 88Q33 85 29 87L24 90Q16 94 16 85Z',
    features: (
      <>
        <Path
          d="M9 80V48A41 41 0 0 1 91 48V80"
          stroke="#ABA2BF"
          strokeWidth="2.4"
          strokeLinecap="round"
          strokeDasharray="3 7"
          fill="none"
        />
        <Cheeks y={60} offset={21} color="#C2B6D6" />
        <OpenEyes y={50} offset={12} radius={3.4} />
        <Stroke d="M44 65h12" />
      </>
    ),
  },
  frustrated: {
    highlight: '#FFB0A6',
    color: '#FA8A7F',
    animation: 'shake',
    bodyPath: buildLobedPath({ lobeCount: 7, outerRadius: 53, innerRadius: 31 }),
    features: (
      <>
        <Cheeks y={60} offset={22} color="#F2746B" />
        <Stroke d="M29 38l14 6M71 38l-14 6" width={3.8} />
        <OpenEyes y={51} radius={3.4} />
        <Stroke d="M41 69q9-8 18 0" />
        <Stroke
          d="M85 4q0 5-5 5M91 4q0 5 5 5M85 20q0-5-5-5M91 20q0-5 5-5"
          color="#EE6257"
          width={2.6}
        />
      </>
    ),
  },
};
