import {
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { EnterTransition } from '../components';
import { ScreenContext } from '../components/ScreenContext';
import { spacing } from '../theme';
import { hasFloatingBar } from './routes';

const BACK_SWIPE_DISTANCE = 60;

function BackSwipeEdge() {
  const navigation = useNavigation();
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(spacing.md)
    .onEnd(({ translationX }) => translationX > BACK_SWIPE_DISTANCE && navigation.goBack());
  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.edge} />
    </GestureDetector>
  );
}

/** Applies a route's `presentation`. Tabs stay mounted, and so do screens that Back returns to. */
export function RouteFrame({ route, children }) {
  const isFocused = useIsFocused();
  const { key } = useRoute();
  const isInBackStack = useNavigationState(({ history }) =>
    history.some((item) => item.key === key),
  );
  const { presentation } = route;
  const screen = useMemo(
    () => ({ presentation, isFocused, hasFloatingBar: hasFloatingBar({ presentation }) }),
    [presentation, isFocused],
  );

  if (presentation === 'tab') return <ScreenContext value={screen}>{children}</ScreenContext>;
  if (!isFocused && !isInBackStack) return null;
  return (
    <ScreenContext value={screen}>
      <EnterTransition style={styles.screen}>{children}</EnterTransition>
      {presentation !== 'root' && <BackSwipeEdge />}
    </ScreenContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: spacing.lg },
});
