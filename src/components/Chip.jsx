import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';

const CHIP_HEIGHT = 40;

export function Chip({ label, icon: Icon, trailing, isSelected = false, style, ...props }) {
  const { colors } = useAppTheme();
  return (
    <ScalePressable
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
      {...props}
    >
      {Icon && <Icon size={16} color={colors.primary} style={styles.icon} />}
      <AppText
        variant={isSelected ? 'detailStrong' : 'detailMedium'}
        color={isSelected ? 'primary' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailing}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: spacing.md + 2,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
