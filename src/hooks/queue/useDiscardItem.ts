import { useTranslation } from 'react-i18next';

import { deleteDraft, getDraftKey, getItemFormName } from '@/drafts/draftStorage';
import { useConfirm, useFeedback } from '@/hooks';
import { getParentTreeId, type QueueItem } from '@/queue';
import { useServices } from '@/services';

import { useUploadQueue } from './useUploadQueue';

/** Returns a function that asks, discards, and resolves with whether the item is gone. */
export function useDiscardItem(): (item: QueueItem) => Promise<boolean> {
  const { t } = useTranslation(['queue', 'common']);
  const services = useServices();
  const queue = useUploadQueue();
  const confirm = useConfirm();
  const { showError, showInfo } = useFeedback();

  return async (item) => {
    const hasStories = queue
      .getSnapshot()
      .items.some((other) => other.kind === 'story' && getParentTreeId(other) === item.id);
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t(hasStories ? 'discard.messageWithStories' : 'discard.message'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    try {
      const isDiscarded = await queue.discard(item.id);
      const editDraftKey = getDraftKey(item.ownerId, getItemFormName(item.kind, item.id));
      if (isDiscarded) await deleteDraft(services, editDraftKey);
      else showInfo(t('discard.tooLate'));
      return isDiscarded;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
