import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { motion, radii, useAppTheme } from '../theme';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

/** A ListRow that toggles `value` when tapped anywhere. */
export function SwitchRow({ leading, title, subtitle, value, onChange }) {
  const { colors } = useAppTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, motion.softSpring) }],
  }));
  const trackColor = value ? colors.primary : colors.strongBorder;
  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <ListRow
        leading={leading}
        title={title}
        subtitle={subtitle}
        trailing={
          <View style={[styles.track, { backgroundColor: trackColor }]}>
            <Animated.View
              style={[styles.thumb, { backgroundColor: colors.surface }, thumbStyle]}
            />
          </View>
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  track: { width: 50, padding: 3, borderRadius: radii.pill },
  thumb: { width: 24, height: 24, borderRadius: radii.pill },
});
