import type { QueryClient } from '@tanstack/react-query';

/** The first key segments of the queries that no user action changes. */
const CONSTANT_QUERY_NAMES: unknown[] = ['species', 'rewardRates'];

/** A stored or deleted item can change the map, the profile, progress and the leaderboards. */
export function invalidateServerData(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => !CONSTANT_QUERY_NAMES.includes(queryKey[0]),
  });
}
