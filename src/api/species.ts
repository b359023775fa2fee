import type { ApiClient } from './client';
import type { Schemas } from './types';

export type Species = Schemas['CatalogueSpecies'];

export async function fetchSpeciesCatalogue(client: ApiClient): Promise<Species[]> {
  return (await client.get<Schemas['SpeciesCatalogue']>('/species')).data.items;
}
