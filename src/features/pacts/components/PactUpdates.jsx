import Handshake from 'lucide-react-native/icons/handshake';
import { useState } from 'react';
import { Notice } from '../../../components';
import { useCurrentUser, usePartnerName } from '../../../session';
import { useMarkSeen, useUnreadItems } from '../../unreadItems';
import { usePact } from '../api';
import { formatLastChange } from '../terms';

function UpdateNotice({ pactId }) {
  const { partner } = useCurrentUser();
  const partnerName = usePartnerName();
  const pact = usePact(pactId);
  if (pact?.changedBy !== partner.id || pact.status === 'proposed') return null;
  const message = `${formatLastChange(pact, partnerName)}: ${pact.title}`;
  return <Notice icon={Handshake} tone="partner" message={message} />;
}

/** Marks the pacts' unread items as seen, and shows each update until it is unmounted. */
export function PactUpdates() {
  const [pactIds, setPactIds] = useState([]);
  const newPactIds = useUnreadItems()
    .filter((item) => item.kind === 'pact_update' && !pactIds.includes(item.itemId))
    .map((item) => item.itemId);
  if (newPactIds.length > 0) setPactIds([...newPactIds, ...pactIds]);
  useMarkSeen({ kinds: ['pact_proposal', 'pact_update', 'pact_skip'] });

  return pactIds.map((pactId) => <UpdateNotice key={pactId} pactId={pactId} />);
}
