import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchNearbyMissions, type NearbyMission } from '@/api/map';
import { type Coordinate, roundCoordinate } from '@/geo/coordinate';
import { useApiClient } from '@/hooks';

import { mapKeys, VIEWPORT_QUERY_GC_TIME_MS } from './mapQueries';

/** About 10 m, so that a walking user does not send a request with each fix. */
const ORIGIN_DECIMAL_COUNT = 4;

export function useNearbyMissionsQuery(origin: Coordinate | null): UseQueryResult<NearbyMission[]> {
  const client = useApiClient();
  const roundedOrigin = origin && roundCoordinate(origin, ORIGIN_DECIMAL_COUNT);
  return useQuery({
    queryKey: mapKeys.getMissionsKey(roundedOrigin),
    queryFn: roundedOrigin ? () => fetchNearbyMissions(client, roundedOrigin) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: VIEWPORT_QUERY_GC_TIME_MS,
  });
}
