import { useQuery } from '@tanstack/react-query';

import { fetchCityChoices } from '@/api/users';
import type { Coordinate } from '@/geo/coordinate';
import { useApiClient } from '@/hooks';

/** Never persisted: the key holds the user's home position. */
export function useCityChoicesQuery(position: Coordinate) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['cityChoices', position.lat, position.lng],
    queryFn: () => fetchCityChoices(client, position),
    gcTime: 0,
  });
}
