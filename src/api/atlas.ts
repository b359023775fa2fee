import type { ApiClient } from './client';
import type { Schemas } from './types';

export type AtlasKind = Schemas['AtlasKind'];

export async function fetchAtlasKinds(client: ApiClient): Promise<AtlasKind[]> {
  return (await client.get<Schemas['WasteAtlas']>('/atlas')).data.kinds;
}
