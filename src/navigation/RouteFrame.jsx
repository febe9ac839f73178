import {
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { refetchStaleQueries } from '../api/queryCache';
import { EnterTransition } from '../components';
import { ScreenContext, ScreenFocusContext } from '../components/ScreenContext';
import { hasFloatingBar } from './routes';
import { useDelayedFlag } from './useDelayedFlag';

// Mounting a closed page again at once would delay the screen that Back shows.
const REMOUNT_DELAY_MS = 300;

/** Applies a route's `presentation`. A screen stays mounted while Back can return to it. */
export function RouteFrame({ route, children }) {
  const isFocused = useIsFocused();
  const { isFocused: getIsFocused } = useNavigation();
  const queryClient = useQueryClient();
  const { key } = useRoute();
  const isInBackStack = useNavigationState(({ history }) =>
    history.some((item) => item.key === key),
  );
  const { presentation } = route;
  const screen = useMemo(
    () => ({ presentation, hasFloatingBar: hasFloatingBar({ presentation }), getIsFocused }),
    [presentation, getIsFocused],
  );

  useEffect(() => {
    if (isFocused) refetchStaleQueries(queryClient);
  }, [queryClient, isFocused]);

  const isTab = presentation === 'tab';
  const isOpen = isTab || isFocused || isInBackStack;
  const isPreloaded = useDelayedFlag(route.isPreloaded && !isOpen, REMOUNT_DELAY_MS);
  if (!isOpen && !isPreloaded) return null;
  return (
    <ScreenContext value={screen}>
      <ScreenFocusContext value={isFocused}>
        {isTab ? (
          children
        ) : (
          <EnterTransition isPaused={!isOpen} style={styles.screen}>
            {children}
          </EnterTransition>
        )}
      </ScreenFocusContext>
    </ScreenContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
