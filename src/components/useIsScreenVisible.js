import { useIsForeground } from '../offline/connectivity';
import { useScreen } from './ScreenContext';

/** True while the screen is focused and the app is in the foreground. */
export function useIsScreenVisible() {
  const { isFocused } = useScreen();
  return useIsForeground() && isFocused;
}
