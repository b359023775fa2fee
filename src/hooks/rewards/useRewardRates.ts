import { useQuery } from '@tanstack/react-query';

import { fetchRewardRates, type RewardRates } from '@/api/rewards';
import { useApiClient } from '@/hooks';

const RATES_STALE_TIME_MS = 24 * 60 * 60 * 1000;

/** Returns the base EIT per action, or undefined until it has been loaded once. */
export function useRewardRates(): RewardRates | undefined {
  const client = useApiClient();
  return useQuery({
    queryKey: ['rewardRates'],
    queryFn: () => fetchRewardRates(client),
    staleTime: RATES_STALE_TIME_MS,
    meta: { isPersisted: true },
  }).data;
}
