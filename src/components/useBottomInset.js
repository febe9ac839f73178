import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_BAR_HEIGHT, spacing } from '../theme';

function subscribeToKeyboard(onChange) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((eventName) =>
    Keyboard.addListener(eventName, onChange),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useIsKeyboardVisible() {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}

/** The space that keeps content clear of the system bar and, optionally, the floating bar. */
export function useBottomInset({ hasFloatingBar = false } = {}) {
  const insets = useSafeAreaInsets();
  if (useIsKeyboardVisible()) return spacing.md;
  const systemInset = Math.max(insets.bottom, spacing.md) + spacing.xs;
  return hasFloatingBar ? systemInset + FLOATING_BAR_HEIGHT + spacing.md : systemInset;
}
