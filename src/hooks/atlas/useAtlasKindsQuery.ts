import { useQuery } from '@tanstack/react-query';

import { fetchAtlasKinds } from '@/api/atlas';
import { useApiClient } from '@/hooks';

export function useAtlasKindsQuery() {
  const client = useApiClient();
  return useQuery({
    // A finished run invalidates every key that starts with 'games'.
    queryKey: ['games', 'atlas'],
    queryFn: () => fetchAtlasKinds(client),
    meta: { isPersisted: true },
  });
}
