import { useTranslation } from 'react-i18next';
import { useCurrentUser, usePartnerName } from '../../session';

/** Who sent `card` and who is ready to reveal it. The user must have a partner. */
export function useCardSummary(card) {
  const { t } = useTranslation('surpriseCards');
  const { id: userId, displayName, partner } = useCurrentUser();
  const isOwn = card.fromUserId === userId;
  const partnerName = usePartnerName();
  return {
    isOwn,
    ownName: displayName,
    partnerName,
    senderName: isOwn ? displayName : partnerName,
    title: t(isOwn ? 'forPartner' : 'fromPartner', { name: partnerName }),
    isUserReady: card.revealVotes.includes(userId),
    isPartnerReady: card.revealVotes.includes(partner.id),
  };
}
