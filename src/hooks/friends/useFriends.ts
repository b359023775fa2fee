import { useMutation, useQueryClient } from '@tanstack/react-query';

import { addFriend } from '@/api/friends';
import { useApiClient } from '@/hooks';

export function useAddFriendMutation() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (inviteCode: string) => addFriend(client, inviteCode),
    // A friendship changes the friend list, the boost and the Friends filter on Posts.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
