import { useQuery } from '@tanstack/react-query';

import { fetchDailyLeaderboard } from '@/api/games';
import type { GameId } from '@/games/frame/types';
import { useApiClient } from '@/hooks';

import { gameQueryKeys } from './gameQueryKeys';

export function useDailyLeaderboardQuery(game: GameId) {
  const client = useApiClient();
  return useQuery({
    queryKey: gameQueryKeys.getLeaderboardKey(game),
    queryFn: () => fetchDailyLeaderboard(client, game),
  });
}
