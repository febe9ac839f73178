import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { useCurrentUser, usePartnerName } from '../../../session';
import { radii, spacing, useAppTheme } from '../../../theme';
import { listChangedTerms } from '../wording';

/** The old and new value of each term that a proposal changes. */
export function ChangedTerms({ pact }) {
  const { t } = useTranslation('pacts');
  const { colors } = useAppTheme();
  const user = useCurrentUser();
  const partnerName = usePartnerName();
  const getUserName = (userId) => (userId === user.id ? t('common:you') : partnerName);
  const changes = listChangedTerms(pact, getUserName);
  if (changes.length === 0) return null;

  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      <AppText variant="label">{t('proposal.changes')}</AppText>
      {changes.map(({ name, previous, current }) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={t('proposal.change', { label: t(`terms.${name}`), previous, current })}
          style={styles.change}
        >
          <AppText variant="detail" color="secondaryText" style={styles.label}>
            {t(`terms.${name}`)}
          </AppText>
          <View style={styles.values}>
            <AppText variant="detail" color="secondaryText" style={styles.previous}>
              {previous}
            </AppText>
            <ArrowRight size={14} color={colors.partner} />
            <AppText variant="detailStrong" style={styles.current}>
              {current}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, padding: spacing.md, borderRadius: radii.tile },
  change: { flexDirection: 'row', gap: spacing.sm },
  label: { minWidth: 42 },
  values: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  previous: { flexShrink: 1, textDecorationLine: 'line-through' },
  current: { flexShrink: 1 },
});
