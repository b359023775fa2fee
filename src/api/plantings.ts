import type { ApiClient } from './client';
import type { Schemas } from './types';

export type Planting = Schemas['PlantingDetail'];

export async function fetchPlanting(client: ApiClient, plantingId: string): Promise<Planting> {
  return (await client.get<Planting>(`/plantings/${encodeURIComponent(plantingId)}`)).data;
}

export async function deletePlanting(client: ApiClient, plantingId: string): Promise<void> {
  await client.delete(`/plantings/${plantingId}`);
}
