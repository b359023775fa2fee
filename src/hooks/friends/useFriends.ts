import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { addFriend, fetchBoost, fetchFriends, removeFriend } from '@/api/friends';
import { useApiClient, useCursorListQuery } from '@/hooks';

export function useFriendsQuery() {
  const client = useApiClient();
  return useCursorListQuery({
    queryKey: ['friends'],
    fetchPage: (cursor) => fetchFriends(client, cursor),
    meta: { isPersisted: true },
  });
}

export function useBoostQuery() {
  const client = useApiClient();
  return useQuery({
    queryKey: ['boost'],
    queryFn: () => fetchBoost(client),
    meta: { isPersisted: true },
  });
}

function useFriendshipMutation<Result>(
  changeFriendship: (client: ApiClient, identifier: string) => Promise<Result>,
) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (identifier: string) => changeFriendship(client, identifier),
    // A friendship changes the friend list, the boost, the progress and the Friends filter on Posts.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

export function useAddFriendMutation() {
  return useFriendshipMutation(addFriend);
}

export function useRemoveFriendMutation() {
  return useFriendshipMutation(removeFriend);
}
