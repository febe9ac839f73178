import { StyleSheet, View } from 'react-native';
import { radii, spacing, useAppTheme } from '../theme';

/** One row's part of a card, for a virtualized list whose rows cannot share a parent. */
export function CardSegment({ isFirst, isLast, style, children }) {
  const { colors } = useAppTheme();
  const surface = { backgroundColor: colors.surface, borderColor: colors.surfaceVariant };
  return (
    <View style={[styles.segment, surface, isFirst && styles.first, isLast && styles.last, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    marginBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
