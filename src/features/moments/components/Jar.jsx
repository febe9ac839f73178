import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { computeJarLayout } from '../computeJarLayout';
import { JAR_CANVAS, JarBack, JarFront, JarLid, JarNote, JarShadow } from './JarShapes';

export const SHAKE_DURATION_MS = 800;

const SHAKE_TIMING = { duration: SHAKE_DURATION_MS, easing: Easing.linear };
const DROP_TIMING = { delay: 250, duration: 900, easing: Easing.bounce };
const TILT_KEYFRAMES = ['0deg', '-9deg', '8deg', '-8deg', '6deg', '-3deg', '0deg'];
// Vertical offsets in canvas units. Notes alternate between the layers, so that they seem to mix.
const LID_KEYFRAMES = [0, -3, 0, -4, -8, -18, 0];
const NOTE_LAYER_KEYFRAMES = [
  [0, -16, -2, -20, -4, -8, 0],
  [0, -4, -18, -3, -14, -2, 0],
  [0, -10, -6, -12, 0, -5, 0],
];

/** An animated value that runs from 0 to 1 when `isPlaying` becomes true, and is otherwise 1. */
function useAnimationProgress(isPlaying, timing) {
  const shouldAnimate = !useReducedMotion() && isPlaying;
  const [progress] = useState(() => new Animated.Value(shouldAnimate ? 0 : 1));
  useEffect(() => {
    if (!shouldAnimate) return;
    progress.setValue(0);
    Animated.timing(progress, { ...timing, toValue: 1, useNativeDriver: true }).start();
  }, [progress, shouldAnimate, timing]);
  return progress;
}

function interpolateKeyframes(progress, keyframes) {
  const inputRange = keyframes.map((_, index) => index / (keyframes.length - 1));
  return progress.interpolate({ inputRange, outputRange: keyframes });
}

function JarLayer({ style, children }) {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${JAR_CANVAS.width} ${JAR_CANVAS.height}`}>
        {children}
      </Svg>
    </Animated.View>
  );
}

/** Falls from the jar's neck to its position when it mounts. */
function NewestNote({ note, canvasScale }) {
  const progress = useAnimationProgress(true, DROP_TIMING);
  const interpolateOffset = (offset) => interpolateKeyframes(progress, [offset * canvasScale, 0]);
  const style = {
    opacity: interpolateKeyframes(progress, [0, 1, 1, 1, 1]),
    transform: [
      { translateX: interpolateOffset(JAR_CANVAS.width / 2 - note.x) },
      { translateY: interpolateOffset(JAR_CANVAS.neckY - note.y) },
    ],
  };
  return (
    <JarLayer style={style}>
      <JarNote {...note} />
    </JarLayer>
  );
}

/** A glass jar with a paper note for each moment. */
export function Jar({ momentCount, height, isShaking = false }) {
  const progress = useAnimationProgress(isShaking, SHAKE_TIMING);
  const canvasScale = height / JAR_CANVAS.height;
  const notes = computeJarLayout(momentCount).map((note, index) => ({ ...note, index }));
  const earlierNotes = notes.slice(0, -1);
  const tiltStyle = { transform: [{ rotate: interpolateKeyframes(progress, TILT_KEYFRAMES) }] };

  function buildOffsetStyle(keyframes) {
    const offsets = keyframes.map((offset) => offset * canvasScale);
    return { transform: [{ translateY: interpolateKeyframes(progress, offsets) }] };
  }

  return (
    <View aria-hidden style={{ width: JAR_CANVAS.width * canvasScale, height }}>
      <JarLayer>
        <JarShadow />
      </JarLayer>
      <Animated.View style={[StyleSheet.absoluteFill, tiltStyle]}>
        <JarLayer>
          <JarBack />
        </JarLayer>
        {NOTE_LAYER_KEYFRAMES.map((keyframes, layerIndex) => (
          <JarLayer key={layerIndex} style={buildOffsetStyle(keyframes)}>
            {earlierNotes
              .filter(({ index }) => index % NOTE_LAYER_KEYFRAMES.length === layerIndex)
              .map((note) => (
                <JarNote key={note.index} {...note} />
              ))}
          </JarLayer>
        ))}
        {notes.length > 0 && (
          <NewestNote key={momentCount} note={notes.at(-1)} canvasScale={canvasScale} />
        )}
        <JarLayer>
          <JarFront />
        </JarLayer>
        <JarLayer style={buildOffsetStyle(LID_KEYFRAMES)}>
          <JarLid />
        </JarLayer>
      </Animated.View>
    </View>
  );
}
