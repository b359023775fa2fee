import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/hooks';
import type { QueueItem, QueueItemEdit } from '@/queue';
import { useServices } from '@/services';

import { useUploadQueue } from './useUploadQueue';

/**
 * Queues a new item, or replaces the content of the failed item `queueItemId`. It stores one item
 * per mount: a second tap can arrive before the render that disables the button.
 */
export function useSubmitItem(
  queueItemId: string | undefined,
): UseMutationResult<QueueItem, Error, QueueItemEdit> {
  const { t } = useTranslation('queue');
  const { crashReporter } = useServices();
  const queue = useUploadQueue();
  const { showError } = useFeedback();
  const storedItemRef = useRef<Promise<QueueItem>>(undefined);

  async function storeItem({ mediaUri, ...content }: QueueItemEdit): Promise<QueueItem> {
    if (queueItemId) return queue.editItem(queueItemId, { ...content, mediaUri });
    if (!mediaUri) throw new Error('A new queue item requires mediaUri');
    return queue.enqueue({ ...content, mediaUri });
  }

  return useMutation({
    mutationFn: (edit: QueueItemEdit) => (storedItemRef.current ??= storeItem(edit)),
    onError: (error) => {
      storedItemRef.current = undefined;
      crashReporter.reportError(error);
      showError(t('saveFailed'));
    },
  });
}
