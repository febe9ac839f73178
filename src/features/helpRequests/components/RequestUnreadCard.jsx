import { usePartnerName } from '../../../session';
import { UnreadCard } from '../../unreadItems';
import { useRequests } from '../api';
import { formatRequestStatus, formatRequestTitle } from '../wording';

export function RequestUnreadCard({ item }) {
  const partnerName = usePartnerName();
  const request = useRequests().requests.find(({ id }) => id === item.itemId);
  if (!request) return <UnreadCard item={item} />;
  return (
    <UnreadCard
      item={item}
      title={formatRequestStatus(request, partnerName)}
      detail={formatRequestTitle(request)}
    />
  );
}
