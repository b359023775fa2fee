import { useQuery } from '@tanstack/react-query';

import { fetchAtlasKinds } from '@/api/atlas';
import { useApiClient } from '@/hooks';
import { gameQueryKeys } from '@/hooks/games/gameQueryKeys';

export function useAtlasKindsQuery() {
  const client = useApiClient();
  return useQuery({
    queryKey: gameQueryKeys.atlas,
    queryFn: () => fetchAtlasKinds(client),
    meta: { isPersisted: true },
  });
}
