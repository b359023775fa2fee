import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { blockUser, fetchBlockedUsers, type PublicUser, unblockUser } from '@/api/moderation';
import { useApiClient, useConfirm, useCursorListQuery, useFeedback, useUserName } from '@/hooks';

export function useBlockedUsersQuery() {
  const client = useApiClient();
  return useCursorListQuery({
    queryKey: ['blocks'],
    fetchPage: (cursor) => fetchBlockedUsers(client, cursor),
  });
}

export function useBlockMutation(operation: 'block' | 'unblock') {
  const { t } = useTranslation('moderation');
  const client = useApiClient();
  const queryClient = useQueryClient();
  const getUserName = useUserName();
  const { showError, showSuccess } = useFeedback();
  return useMutation({
    mutationFn: (user: PublicUser) =>
      (operation === 'block' ? blockUser : unblockUser)(client, user.id),
    onSuccess: (_, user) => {
      showSuccess(t(`blocks.done.${operation}`, { name: getUserName(user) }));
      // A block changes the feeds, the story lists and the story counts.
      void queryClient.invalidateQueries();
    },
    onError: showError,
  });
}

/** Returns a function that asks for confirmation and then blocks the user. */
export function useConfirmedBlock(onBlocked?: () => void): (user: PublicUser) => Promise<void> {
  const { t } = useTranslation('moderation');
  const confirm = useConfirm();
  const getUserName = useUserName();
  const { mutate } = useBlockMutation('block');
  return async (user) => {
    const isConfirmed = await confirm({
      title: t('blocks.confirmTitle', { name: getUserName(user) }),
      message: t('blocks.confirmMessage'),
      confirmLabel: t('blocks.block'),
      isDestructive: true,
    });
    if (isConfirmed) mutate(user, { onSuccess: onBlocked });
  };
}
