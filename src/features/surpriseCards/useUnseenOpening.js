import { useEffect, useEffectEvent, useRef } from 'react';
import { useIsScreenVisible } from '../../components';
import { useUnreadItems } from '../unreadItems';
import { useShowCard } from './api';

/**
 * Plays the opening of a card that the partner's vote revealed, as soon as the user can watch it.
 * The server leaves such a card unread for the user who voted first.
 */
export function useUnseenOpening(revealedCards) {
  const isVisible = useIsScreenVisible();
  const unreadIds = useUnreadItems().map((item) => item.itemId);
  const showCard = useShowCard();
  // A card stays unread while offline, and must not open again on each return to the tab.
  const shownIds = useRef(new Set());
  const unseenCard = revealedCards.find((card) => unreadIds.includes(card.id));

  const showOpening = useEffectEvent((card) => {
    if (shownIds.current.has(card.id)) return;
    shownIds.current.add(card.id);
    showCard(card, { playsOpening: true });
  });

  useEffect(() => {
    if (isVisible && unseenCard) showOpening(unseenCard);
  }, [isVisible, unseenCard]);
}
