import { deleteAccountDrafts } from '@/drafts/draftStorage';
import { deleteAccountResults } from '@/games/unsentResults';
import { useSession } from '@/hooks';
import { useServices } from '@/services';

import { useUploadQueue } from './useUploadQueue';

/** Returns a function that deletes the account's queue items, drafts, media and game results. */
export function useDeleteLocalAccountData(): () => Promise<void> {
  const services = useServices();
  const queue = useUploadQueue();
  const userId = useSession().user.id;
  return async () => {
    await queue.deleteAccountItems(userId);
    await deleteAccountDrafts(services, userId);
    await deleteAccountResults(services.storage, userId);
  };
}
