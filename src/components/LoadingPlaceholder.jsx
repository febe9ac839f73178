import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { radii, spacing, useAppTheme } from '../theme';
import { Card } from './Card';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export function LoadingPlaceholder({ rowCount = 3 }) {
  const { t } = useTranslation();
  const fill = { backgroundColor: useAppTheme().colors.surfaceVariant };
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      role="progressbar"
      aria-label={t('states.loading')}
      accessible
      style={[styles.rows, !isMotionReduced && PULSE_ANIMATION]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill, { width: '70%' }]} />
            <View style={[styles.line, fill, { width: '45%' }]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  tile: { width: 40, height: 40, borderRadius: radii.tile },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radii.pill },
});
