import { use, useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useAppTheme } from '../theme';
import { BackSwipeEdge } from './BackSwipeEdge';
import { GlowBackground } from './GlowBackground';
import { useIsScreenFocused, useScreen } from './ScreenContext';
import { ScrollContent, ScrollInsetContext } from './ScrollContent';
import { SnackbarContext } from './SnackbarContext';
import { TopBar } from './TopBar';
import { useBottomInset } from './useBottomInset';

function Footer({ paddingBottom, children }) {
  const { store } = use(SnackbarContext);
  const isFocused = useIsScreenFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  useEffect(() => {
    if (!isFocused) return undefined;
    store.setState({ footerHeight });
    return () => store.setState({ footerHeight: 0 });
  }, [store, isFocused, footerHeight]);
  return (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom }]}
    >
      {children}
    </View>
  );
}

/**
 * A screen's frame: safe areas, top bar, content and a `footer` that stays above the keyboard.
 * With `isScrollable={false}` the children scroll themselves, in a ScrollContent or RecordList.
 */
export function ScreenLayout({
  title,
  action,
  onBack,
  footer,
  glowColor,
  hasGlow = Boolean(glowColor),
  isScrollable = true,
  children,
}) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const screen = useScreen();
  const bottomInset = useBottomInset(screen);
  const canGoBack = !['root', 'tab'].includes(screen.presentation);
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {hasGlow && <GlowBackground color={glowColor} />}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        <TopBar title={title} action={action} onBack={onBack} />
        <ScrollInsetContext value={footer ? spacing.md : bottomInset}>
          <View style={styles.fill}>
            {isScrollable ? <ScrollContent>{children}</ScrollContent> : children}
          </View>
        </ScrollInsetContext>
        {Boolean(footer) && <Footer paddingBottom={bottomInset}>{footer}</Footer>}
      </KeyboardAvoidingView>
      {canGoBack && <BackSwipeEdge onBack={onBack} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
