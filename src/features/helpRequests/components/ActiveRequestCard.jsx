import BellOff from 'lucide-react-native/icons/bell-off';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTimeAgo } from '../../../calendar';
import { AppText, Avatar, Card, ListRow, Notice } from '../../../components';
import { usePartnerName } from '../../../session';
import { spacing } from '../../../theme';
import { EntryIcon } from '../../entries';
import { needsAnswer } from '../requestState';
import { useShareRequest } from '../useShareRequest';
import { formatRequestDetail, formatRequestStatus, formatRequestTitle } from '../wording';
import { RequestActions } from './RequestActions';
import { RequestQuote } from './RequestQuote';
import { RequestSteps } from './RequestSteps';

function IncomingRequestCard({ request }) {
  const partnerName = usePartnerName();
  const timeAgo = useTimeAgo(request.createdAt);
  return (
    <Card tone="partner">
      <View style={styles.sender}>
        <Avatar name={partnerName} isPartner size={26} />
        <AppText variant="label" color="partner" style={styles.status}>
          {formatRequestStatus(request, partnerName)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {timeAgo}
        </AppText>
      </View>
      <RequestQuote request={request} />
      <RequestActions request={request} />
    </Card>
  );
}

function RequestStatusCard({ request }) {
  const { t } = useTranslation('helpRequests');
  const partnerName = usePartnerName();
  const shareRequest = useShareRequest();
  return (
    <Card style={styles.statusCard}>
      <ListRow
        aria-live="polite"
        leading={<EntryIcon entry={request} size={48} />}
        overline={formatRequestStatus(request, partnerName)}
        title={formatRequestTitle(request)}
        subtitle={formatRequestDetail(request)}
      />
      {request.role === 'beneficiary' && <RequestSteps request={request} />}
      {request.state === 'sent' && !request.wasReachableByPush && (
        <Notice
          icon={BellOff}
          message={t('handOff.message', { name: partnerName })}
          action={{ icon: Share, label: t('handOff.action'), onPress: () => shareRequest(request) }}
        />
      )}
      <RequestActions request={request} />
    </Card>
  );
}

export function ActiveRequestCard({ request }) {
  const RequestCard = needsAnswer(request) ? IncomingRequestCard : RequestStatusCard;
  return <RequestCard request={request} />;
}

const styles = StyleSheet.create({
  sender: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1 },
  statusCard: { paddingVertical: spacing.sm + 2 },
});
