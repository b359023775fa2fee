import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { flagItem, type FlagReason, type ItemType } from '@/api/moderation';
import { useApiClient, useFeedback } from '@/hooks';

import { moderationKeys } from './moderationQueries';

export function useFlagMutation(itemType: ItemType, itemId: string) {
  const { t } = useTranslation('moderation');
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { showError, showSuccess } = useFeedback();
  return useMutation({
    mutationFn: (reason: FlagReason) => flagItem(client, { itemType, itemId, reason }),
    onSuccess: () => {
      showSuccess(t('flag.sent'));
      void queryClient.invalidateQueries({ queryKey: moderationKeys.all });
    },
    onError: showError,
  });
}
