import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, useAppTheme } from '../theme';
import { ScalePressable } from './ScalePressable';

const SIZES = { raised: 44, tile: MIN_TOUCH_SIZE, filled: 40, plain: 36 };
const BACKGROUNDS = { raised: 'surface', tile: 'surface', filled: 'primary' };

/** `variant` is 'raised' (a circle), 'tile' (a rounded square), 'filled' or 'plain'. */
export function IconButton({
  icon: Icon,
  label,
  variant = 'raised',
  color = variant === 'filled' ? 'onPrimary' : 'text',
  isIconFilled = false,
  onPress,
  style,
  ...props
}) {
  const { colors, shadows } = useAppTheme();
  const size = SIZES[variant];
  return (
    <ScalePressable
      aria-label={label}
      hitSlop={(MIN_TOUCH_SIZE - size) / 2}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[BACKGROUNDS[variant]] },
        variant === 'raised' && { boxShadow: shadows.card },
        variant === 'tile' && styles.tile,
        style,
      ]}
      {...props}
    >
      <Icon size={20} color={colors[color]} fill={isIconFilled ? colors[color] : 'none'} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  tile: { borderRadius: radii.control },
});
