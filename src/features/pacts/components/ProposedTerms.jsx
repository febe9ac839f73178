import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { formatMinuteCount } from '../../../i18n/formatters';
import { useCurrentUser, usePartnerName } from '../../../session';
import { spacing, useAppTheme } from '../../../theme';
import { formatAlertLead, formatSchedule } from '../wording';
import { MemberAvatar } from './MemberAvatar';

function TermRow({ leading, children }) {
  return (
    <View style={styles.term}>
      <View aria-hidden style={styles.termIcon}>
        {leading}
      </View>
      <AppText variant="detailMedium" style={styles.termText}>
        {children}
      </AppText>
    </View>
  );
}

export function ProposedTerms({ pact }) {
  const { t } = useTranslation('pacts');
  const { colors } = useAppTheme();
  const user = useCurrentUser();
  const name = usePartnerName();
  return (
    <View style={styles.terms}>
      <TermRow leading={<MemberAvatar userId={pact.ownerUserId} size={22} />}>
        {t(pact.ownerUserId === user.id ? 'proposal.yours' : 'proposal.theirs', { name })}
      </TermRow>
      <TermRow leading={<CalendarDays size={18} color={colors.partner} />}>
        {formatSchedule(pact)}
      </TermRow>
      <TermRow leading={<Hourglass size={18} color={colors.partner} />}>
        {t('details', {
          duration: formatMinuteCount(pact.minutes),
          lead: formatAlertLead(pact.alertLeadMin),
        })}
      </TermRow>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.sm },
  term: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  termIcon: { alignItems: 'center', width: 22 },
  termText: { flex: 1 },
});
