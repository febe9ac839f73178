import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { spacing, useAppTheme } from '../theme';
import { IconTile } from './IconTile';

function renderActionIcon({ icon, tone }) {
  return (
    <View style={styles.action}>
      <IconTile icon={icon} tone={tone} />
    </View>
  );
}

/**
 * Runs `leftAction` on a swipe to the right and `rightAction` on a swipe to the left. Each is
 * `{ icon, tone, onPress }` and needs a visible equivalent, since a swipe is not discoverable.
 */
export function SwipeableRow({ leftAction, rightAction, children }) {
  const { colors } = useAppTheme();
  const swipeable = useRef(null);

  function runAction(direction) {
    swipeable.current.close();
    (direction === 'right' ? leftAction : rightAction).onPress();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      friction={1.5}
      leftThreshold={56}
      rightThreshold={56}
      renderLeftActions={leftAction && (() => renderActionIcon(leftAction))}
      renderRightActions={rightAction && (() => renderActionIcon(rightAction))}
      onSwipeableWillOpen={runAction}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: { justifyContent: 'center', paddingHorizontal: spacing.md },
});
