import { useNavigation } from '@react-navigation/native';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type CollectibleCard,
  type CollectionSummary,
  craftCard,
  fetchCard,
  fetchCards,
  fetchCollectionSummary,
  type Rarity,
} from '@/api/cards';
import { invalidateServerData } from '@/api/invalidateServerData';
import { type CursorListQuery, useApiClient, useCursorListQuery, useFeedback } from '@/hooks';

const cardKeys = {
  summary: ['cards', 'summary'],
  getListKey: (rarity: Rarity | undefined) => ['cards', 'list', rarity],
  getDetailKey: (cardId: string) => ['cards', 'detail', cardId],
};

export function useCardsQuery(rarity: Rarity | undefined): CursorListQuery<CollectibleCard> {
  const client = useApiClient();
  return useCursorListQuery({
    queryKey: cardKeys.getListKey(rarity),
    fetchPage: (cursor) => fetchCards(client, rarity, cursor),
    meta: { isPersisted: rarity === undefined },
  });
}

export function useCollectionSummaryQuery(): UseQueryResult<CollectionSummary> {
  const client = useApiClient();
  return useQuery({
    queryKey: cardKeys.summary,
    queryFn: () => fetchCollectionSummary(client),
    meta: { isPersisted: true },
  });
}

export function useCardQuery(cardId: string): UseQueryResult<CollectibleCard> {
  const client = useApiClient();
  return useQuery({
    queryKey: cardKeys.getDetailKey(cardId),
    queryFn: () => fetchCard(client, cardId),
  });
}

/** Returns a function that opens a card without waiting for a request, and so also offline. */
export function useOpenCard(): (card: CollectibleCard, isNew?: boolean) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return (card, isNew) => {
    queryClient.setQueryData(cardKeys.getDetailKey(card.id), card);
    navigation.navigate('CardDetail', { cardId: card.id, ...(isNew && { isNew }) });
  };
}

/** Takes a tree ID. Opens the card with its reveal, or shows the refusal. */
export function useCraftCardMutation(): UseMutationResult<CollectibleCard, Error, string> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const openCard = useOpenCard();
  const { showError } = useFeedback();
  return useMutation({
    mutationFn: (treeId: string) => craftCard(client, treeId),
    onSuccess: (card) => {
      openCard(card, true);
      void invalidateServerData(queryClient);
    },
    onError: (error) => showError(error),
  });
}
