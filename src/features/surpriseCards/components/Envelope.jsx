import { useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { SparkleShape } from '../../../components';
import { illustrationColors as fills } from '../../../theme';
import { CARD_DESIGNS } from '../artwork/designs';
import { CANVAS, Dots, HeartShape } from '../artwork/shapes';
import { CardArtwork } from './CardArtwork';

const POCKET_PATH = 'M0 12L150 112L300 12V184a16 16 0 0 1-16 16H16a16 16 0 0 1-16-16Z';
const POCKET_FOLD_PATH = 'M5 195L150 112L295 195q-4 5-11 5H16q-7 0-11-5Z';
const FLAP_PATH = 'M16 0H284q14 0 16 14L164 120q-14 10-28 0L0 14Q2 0 16 0Z';
const OPEN_FLAP_PATH = 'M0 16V4L136-84q14-9 28 0L300 4V16Z';
const SEAL_EDGE_POINTS = Array.from({ length: 12 }, (_, index) => {
  const angle = (index * Math.PI) / 6;
  return [150 + 24 * Math.cos(angle), 116 + 24 * Math.sin(angle), 8];
});
// Android cannot invert a transform whose scale is exactly 0.
const COLLAPSED_SCALE = 0.001;

/** With `isHinged`, the layer is centered on the envelope's top edge, so that it folds there. */
function Layer({ isHinged = false, style, children }) {
  const { width, height } = CANVAS;
  const viewBox = isHinged ? `0 ${-height} ${width} ${height * 2}` : `0 0 ${width} ${height}`;
  return (
    <Animated.View style={[styles.layer, isHinged && styles.hingedLayer, style]}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        {children}
      </Svg>
    </Animated.View>
  );
}

function WaxSeal({ fill }) {
  return (
    <>
      <Dots points={SEAL_EDGE_POINTS} fill={fill} />
      <Circle cx="150" cy="116" r="26" fill={fill} />
      <Circle cx="150" cy="116" r="21" fill={fills.ink} opacity={0.16} />
      <HeartShape x={150} y={117} scale={1.2} fill={fills.cream} />
    </>
  );
}

function buildOpeningStyles(progress, height) {
  const interpolateProgress = (inputRange, outputRange) =>
    progress.interpolate({ inputRange, outputRange, extrapolate: 'clamp' });
  return {
    seal: {
      opacity: interpolateProgress([0.1, 0.2], [1, 0]),
      transform: [{ scale: interpolateProgress([0, 0.2], [1, 1.5]) }],
    },
    closedFlap: { transform: [{ scaleY: interpolateProgress([0.2, 0.34], [1, COLLAPSED_SCALE]) }] },
    openFlap: { transform: [{ scaleY: interpolateProgress([0.34, 0.46], [COLLAPSED_SCALE, 1]) }] },
    card: { transform: [{ translateY: interpolateProgress([0.46, 0.85], [0, -height * 0.6]) }] },
    envelope: {
      opacity: interpolateProgress([0.9, 1], [1, 0]),
      transform: [{ translateY: interpolateProgress([0.3, 0.85], [0, height * 0.2]) }],
    },
  };
}

/** A sealed envelope. It opens as the Animated.Value `openingProgress` goes from 0 to 1. */
export function Envelope({ design, width, openingProgress }) {
  const [sealedProgress] = useState(() => new Animated.Value(0));
  const { envelopeFill, sealFill } = CARD_DESIGNS[design];
  const height = (width * CANVAS.height) / CANVAS.width;
  const openingStyles = buildOpeningStyles(openingProgress ?? sealedProgress, height);

  return (
    <Animated.View aria-hidden style={[{ width, height }, openingStyles.envelope]}>
      {openingProgress && (
        <>
          <Layer isHinged style={openingStyles.openFlap}>
            <Path d={OPEN_FLAP_PATH} fill={envelopeFill} />
            <Path d={OPEN_FLAP_PATH} fill={fills.ink} opacity={0.12} />
          </Layer>
          <Layer>
            <Rect {...CANVAS} rx="17" fill={envelopeFill} />
            <Rect {...CANVAS} rx="17" fill={fills.ink} opacity={0.22} />
          </Layer>
          <Animated.View style={[styles.card, openingStyles.card]}>
            <CardArtwork design={design} />
          </Animated.View>
        </>
      )}
      <Layer>
        <Path d={POCKET_PATH} fill={envelopeFill} />
        <Path d={POCKET_FOLD_PATH} fill={fills.white} opacity={0.14} />
        <SparkleShape x={34} y={104} scale={0.8} fill={fills.cream} />
        <SparkleShape x={268} y={92} scale={0.6} fill={fills.cream} />
        <SparkleShape x={252} y={120} scale={0.4} fill={fills.cream} />
      </Layer>
      <Layer isHinged style={openingStyles.closedFlap}>
        <Path d="M0 14L134 126q16 12 32 0L300 14Z" fill={fills.ink} opacity={0.14} />
        <Path d={FLAP_PATH} fill={envelopeFill} />
        <Path d={FLAP_PATH} fill={fills.white} opacity={0.28} />
      </Layer>
      <Layer style={openingStyles.seal}>
        <WaxSeal fill={sealFill} />
      </Layer>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', bottom: 0, width: '100%', height: '100%', pointerEvents: 'none' },
  hingedLayer: { height: '200%' },
  card: { position: 'absolute', top: '6%', left: '7%', width: '86%' },
});
