import { useQuery } from '@tanstack/react-query';

import { type AreaScope, fetchAreaLeaderboard } from '@/api/leaderboards';
import { useApiClient } from '@/hooks';

export function useAreaLeaderboardQuery(scope: AreaScope) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['leaderboards', scope],
    queryFn: () => fetchAreaLeaderboard(client, scope),
  });
}
