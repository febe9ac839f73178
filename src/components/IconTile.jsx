import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../theme';

/** `tone` is primary, partner, care, rhythm, presence, neutral or error. */
export const IconTile = memo(function IconTile({ icon: Icon, tone = 'primary', size = 40 }) {
  const { colors } = useAppTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.35 };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon size={size / 2} color={colors[tone]} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
