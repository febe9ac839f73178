import { useEffect } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { spacing } from '../theme';
import { useIsKeyboardVisible } from './useBottomInset';

// Room for the hint or error below the input.
const INPUT_BOTTOM_MARGIN = spacing.xxl;

function scrollToFocusedInput(scrollView) {
  const input = Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
  if (!input) return;
  const content = scrollView.getInnerViewRef();
  if (!content.contains(input)) return;

  const viewport = scrollView.getBoundingClientRect();
  const inputBottom = input.getBoundingClientRect().bottom + INPUT_BOTTOM_MARGIN;
  if (inputBottom <= viewport.bottom) return;
  scrollView.scrollTo({ y: inputBottom - content.getBoundingClientRect().top - viewport.height });
}

/**
 * Keeps the focused input in view when the keyboard shortens the ScrollView in `scrollViewRef`.
 * Returns that ScrollView's `onLayout` handler.
 */
export function useScrollToFocusedInput(scrollViewRef) {
  const isKeyboardVisible = useIsKeyboardVisible();

  // The view is resized before the keyboard event on iOS, and after it on Android.
  useEffect(() => {
    scrollToFocusedInput(scrollViewRef.current);
  }, [scrollViewRef, isKeyboardVisible]);
  return () => scrollToFocusedInput(scrollViewRef.current);
}
