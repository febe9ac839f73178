import { Circle, G, Path, Rect } from 'react-native-svg';
import { ROUND_STROKE, SpotIllustration } from '../../../components';
import { illustrationColors as fills } from '../../../theme';

const HEART_PATH = 'M0 9C-17-3-8-16 0-7C8-16 17-3 0 9Z';

export function PadlockIllustration({ width }) {
  return (
    <SpotIllustration tone="care" width={width}>
      <Path d="M66 128C44 126 36 108 40 92C58 96 68 110 66 128Z" fill={fills.teal} />
      <Path d="M134 128C154 128 164 114 163 99C146 101 135 112 134 128Z" fill={fills.mint} />
      <Path
        d="M80 68V52A20 20 0 0 1 120 52V68"
        stroke={fills.lavender}
        strokeWidth="10"
        {...ROUND_STROKE}
      />
      <Rect x="63" y="64" width="74" height="64" rx="18" fill={fills.violet} />
      <Path d={HEART_PATH} transform="translate(100 97) scale(1.6)" fill={fills.apricot} />
    </SpotIllustration>
  );
}

function Sailboat({ transform, sailColor, hullColor }) {
  return (
    <G transform={transform}>
      <Path d="M-3-52C14-40 21-22 22-6H-3Z" fill={sailColor} />
      <Path d="M-8-38V-6H-23Z" fill={sailColor} opacity="0.6" />
      <Path d="M-26-1H28C24 11 17 15 9 15H-10C-18 15-24 9-26-1Z" fill={hullColor} />
    </G>
  );
}

export function TwoBoatsIllustration({ width }) {
  return (
    <SpotIllustration tone="rhythm" width={width}>
      <Circle cx="104" cy="40" r="14" fill={fills.yellow} />
      <Sailboat
        transform="translate(138 88) scale(0.8)"
        sailColor={fills.peach}
        hullColor={fills.coral}
      />
      <Sailboat
        transform="translate(68 98) scale(-1 1)"
        sailColor={fills.lavender}
        hullColor={fills.violet}
      />
      <Path
        d="M40 114q7-5 14 0t14 0t14 0t14 0M114 101q6-4 12 0t12 0t12 0t12 0M98 127q6-4 12 0t12 0t12 0"
        stroke={fills.sky}
        strokeWidth="4"
        {...ROUND_STROKE}
      />
    </SpotIllustration>
  );
}

export function SunsetIllustration({ width }) {
  return (
    <SpotIllustration tone="partner" width={width}>
      <Path d="M82 100A36 36 0 0 1 154 100Z" fill={fills.yellow} />
      <Path
        d="M112 42q5-5 9 1q4-6 9-1M136 54q4-4 7 1q3-5 7-1"
        stroke={fills.orchid}
        strokeWidth="2.5"
        {...ROUND_STROKE}
      />
      <Sailboat
        transform="translate(72 87) scale(0.9)"
        sailColor={fills.lavender}
        hullColor={fills.violet}
      />
      <Path d="M42 102H162" stroke={fills.peach} strokeWidth="5" {...ROUND_STROKE} />
      <Path
        d="M58 114H76M92 114H144M104 126H132"
        stroke={fills.apricot}
        strokeWidth="5"
        {...ROUND_STROKE}
      />
    </SpotIllustration>
  );
}

function PhotoAndNote() {
  return (
    <>
      <G transform="rotate(-12 80 60)">
        <Rect x="58" y="32" width="46" height="56" rx="6" fill={fills.white} />
        <Rect x="63" y="37" width="36" height="34" rx="3" fill={fills.sky} />
        <Circle cx="90" cy="46" r="4" fill={fills.yellow} />
        <Path d="M63 71V66L75 52L85 64L90 59L99 68V71Z" fill={fills.teal} />
      </G>
      <G transform="rotate(10 122 60)">
        <Rect x="100" y="36" width="42" height="54" rx="6" fill={fills.apricot} />
        <Path
          d="M109 48H133M109 57H133M109 66H123"
          stroke={fills.cream}
          strokeWidth="3"
          {...ROUND_STROKE}
        />
      </G>
    </>
  );
}

export function KeepsakeBoxIllustration({ width }) {
  return (
    <SpotIllustration width={width}>
      <PhotoAndNote />
      <Rect x="56" y="80" width="88" height="50" rx="12" fill={fills.lavender} />
      <Rect x="50" y="76" width="100" height="15" rx="7" fill={fills.violet} />
      <Rect x="86" y="102" width="28" height="9" rx="4.5" fill={fills.cream} />
    </SpotIllustration>
  );
}

export function DownloadIllustration({ width }) {
  return (
    <SpotIllustration tone="rhythm" width={width}>
      <PhotoAndNote />
      <Rect x="52" y="74" width="96" height="56" rx="14" fill={fills.violet} />
      <Path
        d="M100 87V107M91 99L100 108L109 99M87 118H113"
        stroke={fills.cream}
        strokeWidth="4.5"
        {...ROUND_STROKE}
      />
    </SpotIllustration>
  );
}
