import { useCurrentUser, usePartnerName } from '../../../session';
import { UnreadCard } from '../../unreadItems';
import { usePact } from '../api';
import { formatLastChange } from '../wording';

export function PactUnreadCard({ item }) {
  const { partner } = useCurrentUser();
  const partnerName = usePartnerName();
  const pact = usePact(item.itemId);
  const isPartnerChange = item.kind !== 'pact_skip' && partner && pact?.changedBy === partner.id;
  const title = isPartnerChange ? formatLastChange(pact, partnerName) : undefined;
  return <UnreadCard item={item} title={title} detail={pact?.title} />;
}
