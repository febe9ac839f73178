import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { spacing } from '../theme';

const BACK_SWIPE_DISTANCE = 60;

/** A swipe from the left edge calls `onBack`, or else returns to the previous screen. */
export function BackSwipeEdge({ onBack }) {
  const navigation = useNavigation();
  const goBack = onBack ?? navigation.goBack;
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(spacing.md)
    .onEnd(({ translationX }) => translationX > BACK_SWIPE_DISTANCE && goBack());
  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.edge} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: spacing.lg },
});
