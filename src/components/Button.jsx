import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';

const VARIANTS = {
  primary: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', content: 'primary' },
  surface: { background: 'surface', content: 'text' },
  text: { content: 'primary' },
  destructive: { background: 'errorContainer', content: 'error' },
};

const SIZES = {
  large: { minHeight: 54, textVariant: 'bodyStrong', iconSize: 20 },
  medium: { minHeight: MIN_TOUCH_SIZE, textVariant: 'detailStrong', iconSize: 20 },
  small: { minHeight: 34, textVariant: 'label', iconSize: 16 },
};

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  onPress,
  style,
  ...props
}) {
  const { colors } = useAppTheme();
  const { background, content } = VARIANTS[variant];
  const { minHeight, textVariant, iconSize } = SIZES[size];
  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isLoading}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - minHeight) / 2)}
      onPress={() => !isLoading && onPress()}
      style={[styles.button, { minHeight, backgroundColor: colors[background] }, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {Icon && !isLoading && <Icon size={iconSize} color={colors[content]} style={styles.icon} />}
      <AppText variant={textVariant} color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
