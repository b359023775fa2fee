import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { type CurrentUser, updateDisplayName, updateHomeArea } from '@/api/users';
import { useApiClient } from '@/hooks';
import { CURRENT_USER_QUERY_KEY } from '@/session/contexts';

function useProfileMutation<Changes>(
  updateProfile: (client: ApiClient, changes: Changes) => Promise<CurrentUser>,
) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: Changes) => updateProfile(client, changes),
    onSuccess: (user) => {
      queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user);
      // Leaderboards, posts and trees all depend on the name or the home area.
      void queryClient.invalidateQueries();
    },
  });
}

export function useDisplayNameMutation() {
  return useProfileMutation(updateDisplayName);
}

export function useHomeAreaMutation() {
  return useProfileMutation(updateHomeArea);
}
