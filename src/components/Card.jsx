import { StyleSheet, View } from 'react-native';
import { radii, spacing, useAppTheme } from '../theme';
import { ScalePressable } from './ScalePressable';

/** A surface, tinted when `tone` is given. `isList` suits a column of ListRow children. */
export function Card({ tone, isList = false, style, ...props }) {
  const { colors, shadows } = useAppTheme();
  const Container = props.onPress ? ScalePressable : View;
  const backgroundColor = tone ? colors[`${tone}Container`] : colors.surface;
  return (
    <Container
      style={[
        styles.card,
        isList && styles.list,
        { backgroundColor, boxShadow: shadows.card },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  list: { gap: 0, paddingVertical: spacing.sm },
});
