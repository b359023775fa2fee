import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchSpeciesCatalogue, type Species } from '@/api/species';
import { useApiClient, useLanguage } from '@/hooks';

const CATALOGUE_STALE_TIME_MS = 24 * 60 * 60 * 1000;

/** The map requests the catalogue at launch, and it is persisted, so lookups work offline. */
export function useSpeciesQuery(): UseQueryResult<Species[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['species'],
    queryFn: () => fetchSpeciesCatalogue(client),
    staleTime: CATALOGUE_STALE_TIME_MS,
    meta: { isPersisted: true },
  });
}

/** Both lookups return undefined without a taxon ID, and until the catalogue has loaded. */
export interface SpeciesCatalogue {
  getSpecies: (taxonId: string | null | undefined) => Species | undefined;
  /** The common name in the app's language. */
  getSpeciesName: (taxonId: string | null | undefined) => string | undefined;
}

export function useSpeciesCatalogue(): SpeciesCatalogue {
  const { data: catalogue } = useSpeciesQuery();
  const language = useLanguage();
  return useMemo(() => {
    const getSpecies: SpeciesCatalogue['getSpecies'] = (taxonId) =>
      taxonId ? catalogue?.find((species) => species.taxonId === taxonId) : undefined;
    return { getSpecies, getSpeciesName: (taxonId) => getSpecies(taxonId)?.names[language] };
  }, [catalogue, language]);
}
