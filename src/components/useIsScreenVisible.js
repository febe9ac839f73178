import { useIsForeground } from '../offline/connectivity';
import { useIsScreenFocused } from './ScreenContext';

/** True while the screen is focused and the app is in the foreground. */
export function useIsScreenVisible() {
  const isFocused = useIsScreenFocused();
  return useIsForeground() && isFocused;
}
