import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/hooks';
import type { QueueItem, QueueItemEdit } from '@/queue';
import { useServices } from '@/services';

import { useUploadQueue } from './useUploadQueue';

/** Queues a new item, or replaces the content of the failed item `queueItemId`. */
export function useSubmitItem(
  queueItemId: string | undefined,
): UseMutationResult<QueueItem, Error, QueueItemEdit> {
  const { t } = useTranslation('queue');
  const { crashReporter } = useServices();
  const queue = useUploadQueue();
  const { showError } = useFeedback();
  return useMutation({
    mutationFn: async ({ mediaUri, ...content }: QueueItemEdit) => {
      if (queueItemId) return queue.editItem(queueItemId, { ...content, mediaUri });
      if (!mediaUri) throw new Error('A new queue item requires mediaUri');
      return queue.enqueue({ ...content, mediaUri });
    },
    onError: (error) => {
      crashReporter.reportError(error);
      showError(t('saveFailed'));
    },
  });
}
