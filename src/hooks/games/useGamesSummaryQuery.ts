import { useQuery } from '@tanstack/react-query';

import { fetchGamesSummary } from '@/api/games';
import { useApiClient } from '@/hooks';
import { useServices } from '@/services';

import { gameQueryKeys } from './gameQueryKeys';

/** Bounds the refetch rate when the device's clock is ahead of the server's. */
const MIN_REFETCH_INTERVAL_MS = 60_000;

/** Refetches when the day's leaderboards reset. */
export function useGamesSummaryQuery() {
  const client = useApiClient();
  const { clock } = useServices();
  return useQuery({
    queryKey: gameQueryKeys.summary,
    queryFn: () => fetchGamesSummary(client),
    refetchInterval: ({ state: { data } }) =>
      data && Math.max(Date.parse(data.resetsAt) - clock.now(), MIN_REFETCH_INTERVAL_MS),
  });
}
