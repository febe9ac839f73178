import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../../calendar';
import { AppText, ScalePressable, useHasLargeText } from '../../../components';
import { useCurrentUser, usePartnerName } from '../../../session';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '../../../theme';
import { useBalanceEntries } from '../api';
import { classifySplit, computeSplit } from '../split';

const CHIP_HEIGHT = 38;
// The chip stays on one line, and the Balance screen repeats it at the full text size.
const MAX_FONT_SCALE = 1.4;

function ChipText(props) {
  return (
    <AppText
      variant="detailMedium"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.shrinkingText}
      {...props}
    />
  );
}

function Shares({ split, name }) {
  const { t } = useTranslation('balance');
  const { colors } = useAppTheme();
  const hasLargeText = useHasLargeText();
  return (
    <>
      <View style={[styles.dot, { backgroundColor: colors.primary }]} />
      <ChipText style={styles.fixedText}>
        {`${t('common:you')} ${t('percent', { percent: split.ownPercent })} ·`}
      </ChipText>
      <View style={[styles.dot, { backgroundColor: colors.partnerFill }]} />
      <ChipText>{name}</ChipText>
      <ChipText style={styles.fixedText}>
        {t('percent', { percent: split.partnerPercent })}
      </ChipText>
      {!hasLargeText && (
        <ChipText variant="detail" color="secondaryText" style={styles.period}>
          {t('chip.thisWeek')}
        </ChipText>
      )}
    </>
  );
}

function getChipState({ user, query, split }) {
  if (!user.partner) return 'solo';
  if (query.data === undefined) {
    if (query.isPaused) return 'offline';
    return query.isError ? 'unavailable' : 'loading';
  }
  const showsShares = user.balanceChipStyle === 'percentages' && split.ownPercent !== null;
  return showsShares ? 'shares' : classifySplit(split);
}

/** This week's split on one line. */
export function BalanceChip() {
  const { t } = useTranslation('balance');
  const { colors, shadows } = useAppTheme();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { query, entries } = useBalanceEntries(useCalendar().currentWeekKey);
  const split = computeSplit(entries, user.id);
  const state = getChipState({ user, query, split });
  const name = usePartnerName();
  const text = t(`chip.${state}`, { ...split, name });

  return (
    <ScalePressable
      aria-label={t('chip.label', { text })}
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      onPress={() => navigation.navigate(user.partner ? 'Balance' : 'Pair')}
      style={[
        styles.chip,
        { backgroundColor: colors.surface, borderColor: colors.border, boxShadow: shadows.card },
      ]}
    >
      {state === 'shares' ? (
        <Shares split={split} name={name} />
      ) : (
        <ChipText color={query.data ? 'text' : 'secondaryText'}>{text}</ChipText>
      )}
      <ChevronRight size={16} color={colors.secondaryText} style={styles.fixedText} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.xs,
    height: CHIP_HEIGHT,
    maxWidth: '100%',
    paddingLeft: spacing.md + 2,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  dot: { width: 9, height: 9, marginRight: 1, borderRadius: radii.pill },
  fixedText: { flexShrink: 0 },
  shrinkingText: { flexShrink: 1 },
  period: { flexShrink: 100 },
});
