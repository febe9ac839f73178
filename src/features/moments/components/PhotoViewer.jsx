import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullScreenModal, IconButton } from '../../../components';
import { spacing } from '../../../theme';
import { darkColors } from '../../../theme/colors';
import { MomentPhoto } from './MomentPhoto';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const CLOSE_SWIPE_DISTANCE = 120;

/** Pinch or double-tap zooms, a drag pans, and a swipe down while zoomed out calls `onClose`. */
function ZoomableView({ onClose, children }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  // Each coordinate is a fraction, from -0.5 to 0.5, of the length that overflows the window.
  const offset = useSharedValue({ x: 0, y: 0 });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x * width * (scale.get() - 1) },
      { translateY: offset.get().y * height * (scale.get() - 1) },
      { scale: scale.get() },
    ],
  }));

  function panContent({ changeX, changeY }) {
    const overflowRatio = scale.get() - 1;
    if (overflowRatio === 0) return;
    offset.set({
      x: clamp(offset.get().x + changeX / (width * overflowRatio), -0.5, 0.5),
      y: clamp(offset.get().y + changeY / (height * overflowRatio), -0.5, 0.5),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))),
    Gesture.Pan()
      .runOnJS(true)
      .onChange(panContent)
      .onEnd(
        ({ translationY }) => scale.get() === 1 && translationY > CLOSE_SWIPE_DISTANCE && onClose(),
      ),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(spacing.xl)
      .onStart(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, styles.zoomedContent, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** A moment's photo over the whole screen, on a dark background in both color schemes. */
export function PhotoViewer({ moment, onClose }) {
  const { t } = useTranslation('moments');
  const insets = useSafeAreaInsets();
  return (
    <FullScreenModal visible onDismiss={onClose}>
      <StatusBar style="light" />
      <View role="dialog" aria-label={t('photo.fullScreen')} style={styles.background}>
        <ZoomableView onClose={onClose}>
          <MomentPhoto
            moment={moment}
            isFullSize
            contentFit="contain"
            allowDownscaling={false}
            style={styles.background}
          />
        </ZoomableView>
        <IconButton
          icon={X}
          label={t('photo.close')}
          onPress={onClose}
          style={[styles.closeButton, { top: insets.top + spacing.sm }]}
        />
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  zoomedContent: { pointerEvents: 'none' },
  background: { flex: 1, overflow: 'hidden', backgroundColor: darkColors.background },
  closeButton: { position: 'absolute', left: spacing.gutter },
});
