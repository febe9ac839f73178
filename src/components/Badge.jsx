import { StyleSheet, View } from 'react-native';
import { radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';

/** A small tinted label that is not a control. */
export function Badge({ label, icon: Icon, tone = 'neutral', style }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }, style]}>
      {Icon && <Icon size={14} color={colors[tone]} />}
      <AppText variant="label" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
