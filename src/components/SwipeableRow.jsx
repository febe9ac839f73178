import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { motion, spacing, useAppTheme } from '../theme';
import { IconTile } from './IconTile';

const ACTION_DISTANCE = 64;
const MAX_OFFSET = 80;

/**
 * Runs `leftAction` on a swipe to the right and `rightAction` on a swipe to the left. Each is
 * `{ icon, tone, onPress }` and needs a visible equivalent, since a swipe is not discoverable.
 */
export function SwipeableRow({ leftAction, rightAction, children }) {
  const { colors } = useAppTheme();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  const getAction = (distance) => (distance > 0 ? leftAction : rightAction);

  function followSwipe({ translationX }) {
    const offset = Math.max(-MAX_OFFSET, Math.min(MAX_OFFSET, translationX));
    translateX.setValue(getAction(translationX) ? offset : 0);
  }

  function endSwipe({ translationX }, isCompleted) {
    const spring = { ...motion.softSpring, toValue: 0, overshootClamping: true };
    Animated.spring(translateX, { ...spring, useNativeDriver: true }).start(() =>
      setIsSwiping(false),
    );
    if (isCompleted && Math.abs(translationX) > ACTION_DISTANCE) getAction(translationX)?.onPress();
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-spacing.md, spacing.md])
    .failOffsetY([-spacing.md, spacing.md])
    .onStart(() => setIsSwiping(true))
    .onUpdate(followSwipe)
    .onEnd(endSwipe);

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.row}>
        {isSwiping && (
          <View style={styles.actions}>
            <View>{leftAction && <IconTile icon={leftAction.icon} tone={leftAction.tone} />}</View>
            {rightAction && <IconTile icon={rightAction.icon} tone={rightAction.tone} />}
          </View>
        )}
        <Animated.View style={{ backgroundColor: colors.surface, transform: [{ translateX }] }}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  actions: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
