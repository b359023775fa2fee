import { useQuery } from '@tanstack/react-query';

import { fetchFoundSpecies, fetchLedger, fetchProgress, fetchRainforest } from '@/api/progress';
import { useApiClient, useCursorListQuery } from '@/hooks';

/** Every query below this key depends on the ledger. */
export const PROGRESS_QUERY_KEY = ['progress'] as const;

export function useProgressQuery() {
  const client = useApiClient();
  return useQuery({
    queryKey: [...PROGRESS_QUERY_KEY, 'summary'],
    queryFn: () => fetchProgress(client),
    meta: { isPersisted: true },
  });
}

export function useFoundSpeciesQuery() {
  const client = useApiClient();
  return useQuery({
    queryKey: [...PROGRESS_QUERY_KEY, 'species'],
    queryFn: () => fetchFoundSpecies(client),
    meta: { isPersisted: true },
  });
}

export function useLedgerQuery() {
  const client = useApiClient();
  return useCursorListQuery({
    queryKey: [...PROGRESS_QUERY_KEY, 'ledger'],
    fetchPage: (cursor) => fetchLedger(client, cursor),
  });
}

export function useLatestLedgerEntriesQuery() {
  const client = useApiClient();
  return useQuery({
    queryKey: [...PROGRESS_QUERY_KEY, 'latestLedgerEntries'],
    queryFn: async () => (await fetchLedger(client)).items,
  });
}

export function useRainforestQuery() {
  const client = useApiClient();
  return useCursorListQuery({
    queryKey: [...PROGRESS_QUERY_KEY, 'rainforest'],
    fetchPage: (cursor) => fetchRainforest(client, cursor),
  });
}
