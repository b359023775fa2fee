import { deleteAccountDrafts } from '@/drafts/draftStorage';
import { useSession } from '@/hooks';
import { useServices } from '@/services';

import { useUploadQueue } from './useUploadQueue';

/** Returns a function that deletes the account's queue items, form drafts and their media. */
export function useDeleteLocalAccountData(): () => Promise<void> {
  const services = useServices();
  const queue = useUploadQueue();
  const userId = useSession().user.id;
  return async () => {
    await queue.deleteAccountItems(userId);
    await deleteAccountDrafts(services, userId);
  };
}
