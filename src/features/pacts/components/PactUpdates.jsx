import Handshake from 'lucide-react-native/icons/handshake';
import { Notice, useIsScreenFocused } from '../../../components';
import { useCurrentUser, usePartnerName } from '../../../session';
import { useMarkSeen, useRetainedUnreadIds } from '../../unreadItems';
import { usePact } from '../api';
import { formatLastChange } from '../wording';

function UpdateNotice({ pactId }) {
  const { partner } = useCurrentUser();
  const partnerName = usePartnerName();
  const pact = usePact(pactId);
  if (pact?.changedBy !== partner.id || pact.status === 'proposed') return null;
  const message = `${formatLastChange(pact, partnerName)}: ${pact.title}`;
  return <Notice icon={Handshake} tone="partner" message={message} />;
}

function UpdateNotices() {
  const pactIds = useRetainedUnreadIds('pact_update');
  useMarkSeen({ kinds: ['pact_proposal', 'pact_update', 'pact_skip'] });

  return pactIds.map((pactId) => <UpdateNotice key={pactId} pactId={pactId} />);
}

/** Marks the pacts' unread items as seen, and shows each update until the screen is left. */
export function PactUpdates() {
  return useIsScreenFocused() && <UpdateNotices />;
}
