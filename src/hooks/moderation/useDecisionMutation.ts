import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isRefusal } from '@/api/errors';
import { createDecision, type DecisionAction, type ModeratedItem } from '@/api/moderation';
import { useApiClient, useFeedback } from '@/hooks';

/** Stays pending until the queue has reloaded, so that the decided card cannot be pressed again. */
export function useDecisionMutation({ itemType, id: itemId }: ModeratedItem) {
  const { t } = useTranslation('moderation');
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { showError, showSuccess } = useFeedback();
  return useMutation({
    mutationFn: (action: DecisionAction) => createDecision(client, { itemType, itemId, action }),
    onSuccess: (_, action) => {
      showSuccess(t(`outcomes.${action}`, { item: t(`itemTypes.${itemType}`) }));
      // A decision also changes the map, the feeds and the item's own screen.
      return queryClient.invalidateQueries();
    },
    onError: (error) => {
      showError(error);
      // A refusal means that the card is out of date.
      if (isRefusal(error)) void queryClient.invalidateQueries();
    },
  });
}
