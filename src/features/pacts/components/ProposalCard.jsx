import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, ButtonRow, Card, useSnackbar } from '../../../components';
import { useDeviceAdapters } from '../../../device';
import { formatMinuteCount } from '../../../i18n/formatters';
import { useCurrentUser, usePartnerName } from '../../../session';
import { spacing, useAppTheme } from '../../../theme';
import { useNotificationPermission } from '../../notifications';
import { usePactMutation } from '../api';
import { formatAlertLead, formatLastChange, formatSchedule } from '../terms';
import { ChangedTerms } from './ChangedTerms';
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

/** A proposal that awaits the viewer's answer. */
export function ProposalCard({ pact }) {
  const { t } = useTranslation('pacts');
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { haptics } = useDeviceAdapters();
  const showSnackbar = useSnackbar();
  const { requestPermission } = useNotificationPermission();
  const agreeMutation = usePactMutation();
  const declineMutation = usePactMutation();
  const name = usePartnerName();
  const data = { revision: pact.revision };
  const changesAgreedTerms = pact.lastChange === 'edited' && pact.agreedOn;

  function agreeToPact() {
    agreeMutation.mutate({
      url: `/pacts/${pact.id}/agree`,
      data,
      onSuccess() {
        haptics.playSuccess();
        showSnackbar({ message: t('proposal.agreed', { title: pact.title }) });
        requestPermission();
      },
    });
  }

  function declinePact() {
    const onSuccess = () => showSnackbar({ message: t('proposal.declined', { name }) });
    declineMutation.mutate({ url: `/pacts/${pact.id}/decline`, data, onSuccess });
  }

  return (
    <Card tone="partner">
      <View>
        <AppText variant="label" color="partner">
          {formatLastChange(pact, name)}
        </AppText>
        <AppText role="heading" variant="title">
          {pact.title}
        </AppText>
      </View>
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
      <ChangedTerms pact={pact} />
      <View style={styles.terms}>
        <Button
          icon={Handshake}
          label={t('proposal.agree')}
          isLoading={agreeMutation.isPending}
          onPress={agreeToPact}
        />
        <ButtonRow>
          <Button
            variant="surface"
            size="medium"
            label={t('proposal.counter')}
            onPress={() => navigation.navigate('EditPact', { pactId: pact.id })}
          />
          <Button
            variant="surface"
            size="medium"
            label={t(changesAgreedTerms ? 'proposal.keep' : 'proposal.decline')}
            isLoading={declineMutation.isPending}
            onPress={declinePact}
          />
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.sm },
  term: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  termIcon: { alignItems: 'center', width: 22 },
  termText: { flex: 1 },
});
