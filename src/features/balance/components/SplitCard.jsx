import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../../components';
import { formatMinuteCount, formatShortName } from '../../../i18n/formatters';
import { useCurrentUser } from '../../../session';
import { spacing } from '../../../theme';
import { classifySplit } from '../split';
import { HistoryLink } from './HistoryLink';
import { TiltingSailboat } from './Sailboat';
import { SplitBar } from './SplitBar';

function PersonMinutes({ name, minutes }) {
  return (
    <AppText variant="detail" color="secondaryText">
      {`${name} · ${formatMinuteCount(minutes)}`}
    </AppText>
  );
}

function Percentages({ split }) {
  const { t } = useTranslation('balance');
  return (
    <View style={styles.percentages}>
      <AppText variant="title" color="primary">
        {t('percent', { percent: split.ownPercent })}
      </AppText>
      <AppText variant="label" align="center" style={styles.fill}>
        {t('together', { duration: formatMinuteCount(split.totalMinutes) })}
      </AppText>
      <AppText variant="title" color="partner">
        {t('percent', { percent: split.partnerPercent })}
      </AppText>
    </View>
  );
}

/** The week in one sentence and one bar, above `children`. */
export function SplitCard({ split, weekKey, isPastWeek, isCompact, children }) {
  const { t } = useTranslation('balance');
  const name = formatShortName(useCurrentUser().partner.displayName);
  const splitKind = classifySplit(split);
  const hasPercentages = split.ownPercent !== null;

  return (
    <Card style={[styles.card, !isCompact && styles.wideCard]}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="title"
          style={[styles.fill, !isCompact && styles.headline]}
        >
          {t(`headline.${splitKind}`, { name, context: isPastWeek ? 'past' : undefined })}
        </AppText>
        {!isCompact && <TiltingSailboat splitKind={splitKind} />}
      </View>
      {!hasPercentages && (
        <AppText variant="detail" color="secondaryText">
          {t('oneSidedHint')}
        </AppText>
      )}
      <HistoryLink label={t('allEntries')} split={split} filters={{ weekKey }}>
        <View style={styles.bar}>
          <SplitBar split={split} height={isCompact ? 16 : 22} />
        </View>
        {hasPercentages && <Percentages split={split} />}
        <View style={styles.people}>
          <PersonMinutes name={t('common:you')} minutes={split.ownMinutes} />
          <PersonMinutes name={name} minutes={split.partnerMinutes} />
        </View>
      </HistoryLink>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  wideCard: { paddingHorizontal: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  headline: { fontSize: 23, lineHeight: 29 },
  bar: { marginTop: spacing.xs, marginBottom: spacing.sm },
  percentages: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  people: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
