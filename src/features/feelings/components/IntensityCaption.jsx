import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTimeAgo } from '../../../calendar';
import { AppText } from '../../../components';
import { useCurrentUser } from '../../../session';
import { radii, spacing, useAppTheme } from '../../../theme';
import { INTENSITIES } from '../vocabulary';

/** A meter in the author's color, then the intensity in words and the feeling's age. */
export function IntensityCaption({ feeling, segmentWidth }) {
  const { t } = useTranslation('feelings');
  const { colors } = useAppTheme();
  const authorColor = feeling.userId === useCurrentUser().id ? colors.primary : colors.partnerFill;
  const timeAgo = useTimeAgo(feeling.createdAt);
  return (
    <View style={styles.caption}>
      <View aria-hidden style={styles.meter}>
        {INTENSITIES.map((intensity) => (
          <View
            key={intensity}
            style={[
              styles.segment,
              { width: segmentWidth, backgroundColor: authorColor },
              intensity > feeling.intensity && styles.emptySegment,
            ]}
          />
        ))}
      </View>
      <AppText variant="detail" color="secondaryText">
        {`${t(`intensities.${feeling.intensity}`)} · ${timeAgo}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  meter: { flexDirection: 'row', gap: 3 },
  segment: { height: 6, borderRadius: radii.pill },
  emptySegment: { opacity: 0.22 },
});
