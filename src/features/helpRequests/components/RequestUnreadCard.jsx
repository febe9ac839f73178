import { useTranslation } from 'react-i18next';
import { usePartnerName } from '../../../session';
import { UnreadCard } from '../../unreadItems';
import { useRequests } from '../api';
import { formatRequestStatus, formatRequestTitle } from '../wording';

export function RequestUnreadCard({ item }) {
  const { t } = useTranslation('helpRequests');
  const partnerName = usePartnerName();
  const request = useRequests().requests.find(({ id }) => id === item.itemId);
  if (!request) return <UnreadCard item={item} />;
  const title =
    request.state === 'expired'
      ? t('unreadExpired', { name: partnerName })
      : formatRequestStatus(request, partnerName);
  return <UnreadCard item={item} title={title} detail={formatRequestTitle(request)} />;
}
