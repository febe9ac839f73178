import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { buildQueryKey, useApiMutation, useApiQuery, usePaginatedQuery } from '../../api';
import {
  SurpriseCardsListResponse,
  SurpriseCardsRetrieveResponse,
  SurpriseCardsRevealCreateResponse,
} from '../../api/generated/schemas';

const RESOURCE = 'surprise-cards';
const LIST_URL = `/${RESOURCE}`;

function buildCardUrl(cardId) {
  return `${LIST_URL}/${encodeURIComponent(cardId)}`;
}

/** `status` is 'sealed' or 'revealed'. All sealed cards fit on the first page. */
export function useCards(status) {
  return usePaginatedQuery({
    url: LIST_URL,
    params: { status },
    schema: SurpriseCardsListResponse,
  });
}

export function useCard(cardId) {
  return useApiQuery({ url: buildCardUrl(cardId), schema: SurpriseCardsRetrieveResponse });
}

/**
 * Returns a function that shows a loaded card, which then works offline too. With `playsOpening`,
 * a revealed card starts inside its envelope.
 */
export function useShowCard() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return function showCard(card, { playsOpening } = {}) {
    queryClient.setQueryData(buildQueryKey(buildCardUrl(card.id)), card, { updatedAt: 0 });
    navigation.navigate('SurpriseCard', { cardId: card.id, playsOpening });
  };
}

export function useSendCard() {
  return useApiMutation({
    buildRequest: (data) => ({ method: 'post', url: LIST_URL, data }),
    changes: [RESOURCE],
    showsErrors: false,
  });
}

export function useRevealVote({ onSuccess }) {
  return useApiMutation({
    buildRequest: (card) => ({
      method: 'post',
      url: `${buildCardUrl(card.id)}/reveal`,
      schema: SurpriseCardsRevealCreateResponse,
    }),
    changes: [RESOURCE],
    onSuccess,
  });
}

export function useDeleteCard({ onSuccess }) {
  return useApiMutation({
    buildRequest: (card) => ({ method: 'delete', url: buildCardUrl(card.id) }),
    changes: [RESOURCE],
    onSuccess,
  });
}
