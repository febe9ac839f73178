import { createContext, use, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { ErrorLayoutContext, useScrollToFirstError } from './useScrollToFirstError';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

/** The bottom padding that a screen's scrolling content needs. */
export const ScrollInsetContext = createContext(0);

/** A scrolling column with the screen's gutter and spacing. */
export function ScrollContent({ children, ...props }) {
  const scrollViewRef = useRef(null);
  const handleErrorLayout = useScrollToFirstError(scrollViewRef);
  const handleLayout = useScrollToFocusedInput(scrollViewRef);
  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={handleLayout}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      tabIndex={0}
      contentContainerStyle={[styles.content, { paddingBottom: use(ScrollInsetContext) }]}
      {...props}
    >
      <ErrorLayoutContext value={handleErrorLayout}>{children}</ErrorLayoutContext>
    </ScrollView>
  );
}

/** A row that scrolls sideways across the screen's gutter. */
export function HorizontalScroll({ style, contentContainerStyle, ...props }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, style]}
      contentContainerStyle={[styles.rowContent, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
