import type { Coordinate } from '@/geo/coordinate';
import type { BoundingBox } from '@/geo/viewport';

import type { ApiClient } from './client';
import type { Schemas } from './types';

export type Pin = Schemas['Pin'];
export type PinType = Pin['type'];
export type Mission = Pin['mission'];
export type MapContents = Schemas['MapContents'];
export type NearbyMission = Schemas['NearbyMission'];

export interface MapFilter {
  /** Empty selects every type. */
  types: readonly PinType[];
  speciesTaxonId: string | null;
}

export async function fetchMapContents(
  client: ApiClient,
  boundingBox: BoundingBox,
  { types, speciesTaxonId }: MapFilter,
): Promise<MapContents> {
  const response = await client.get<MapContents>('/map', {
    params: { bbox: boundingBox.join(','), type: types, species: speciesTaxonId },
  });
  return response.data;
}

export async function fetchNearbyMissions(
  client: ApiClient,
  { lat, lng }: Coordinate,
): Promise<NearbyMission[]> {
  const params = { lat, lng };
  return (await client.get<Schemas['ItemList_NearbyMission_']>('/map/missions', { params })).data
    .items;
}
