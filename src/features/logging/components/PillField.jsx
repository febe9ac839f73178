import { StyleSheet, View } from 'react-native';
import { AppText, ScalePressable } from '../../../components';
import { radii, spacing, useAppTheme } from '../../../theme';

/** A compact form row: a `label` and a tinted button. */
export function PillField({ label, valueLabel, tone, icon: Icon, ...pressableProps }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <AppText variant="label" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <ScalePressable
        hitSlop={spacing.sm}
        style={[styles.button, { backgroundColor: colors[`${tone}Container`] }]}
        {...pressableProps}
      >
        <AppText variant="label" color={tone} maxFontSizeMultiplier={1.3}>
          {valueLabel}
        </AppText>
        <Icon size={16} color={colors[tone]} />
      </ScalePressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
