import { StyleSheet, View } from 'react-native';
import { spacing, useAppTheme } from '../theme';
import { GlowBackground } from './GlowBackground';

/** Centered content for a screen that is shown outside the navigator. */
export function StandaloneScreen({ children }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <GlowBackground />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: spacing.gutter },
});
