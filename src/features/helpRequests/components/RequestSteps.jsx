import Check from 'lucide-react-native/icons/check';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { radii, spacing, useAppTheme } from '../../../theme';

/** How far an active request has come: asked, accepted, done. */
export function RequestSteps({ request }) {
  const { t } = useTranslation('helpRequests', { keyPrefix: 'steps' });
  const { colors } = useAppTheme();
  const steps = request.isOffer ? ['offered', 'done'] : ['sent', 'accepted', 'done'];
  const reachedCount = request.acceptedAt ? steps.length - 1 : 1;
  const reachedStyle = { backgroundColor: colors.primary, borderColor: colors.primary };
  const step = t(steps[reachedCount - 1]);

  return (
    <View
      role="img"
      accessible
      aria-label={t('label', { number: reachedCount, count: steps.length, step })}
      style={styles.steps}
    >
      {steps.map((name, index) => {
        const isReached = index < reachedCount;
        return (
          <Fragment key={name}>
            {index > 0 && (
              <View
                style={[styles.line, isReached ? reachedStyle : { backgroundColor: colors.border }]}
              />
            )}
            <View
              style={[styles.dot, isReached ? reachedStyle : { borderColor: colors.strongBorder }]}
            >
              {isReached && <Check size={11} strokeWidth={3.5} color={colors.onPrimary} />}
            </View>
            <AppText
              variant={isReached ? 'label' : 'caption'}
              color={isReached ? 'primary' : 'secondaryText'}
            >
              {t(name)}
            </AppText>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs + 2 },
  line: { flex: 1, height: 2, borderRadius: radii.pill },
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 18,
    height: 18,
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
});
