import { StyleSheet, View } from 'react-native';
import { radii, useAppTheme } from '../theme';

/** Decorative: the control that shows it says "new" in its own label. */
export function UnreadDot({ style }) {
  const { colors } = useAppTheme();
  return <View style={[styles.dot, { backgroundColor: colors.partnerFill }, style]} />;
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: radii.pill },
});
