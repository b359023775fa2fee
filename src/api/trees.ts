import type { Coordinate } from '@/geo/coordinate';

import type { ApiClient } from './client';
import type { Schemas } from './types';

export type Tree = Schemas['TreeDetail'];
export type TreeSummary = Schemas['TreeSummary'];
export type NearbyTree = Schemas['NearbyTree'];
export type PlantingSummary = Schemas['PlantingSummary'];
export type TreeRelation = 'scanned' | 'guarded';

export async function fetchTree(client: ApiClient, treeId: string): Promise<Tree> {
  return (await client.get<Tree>(getTreePath(treeId))).data;
}

export async function fetchNearbyTrees(
  client: ApiClient,
  { lat, lng }: Coordinate,
): Promise<NearbyTree[]> {
  const params = { lat, lng };
  return (await client.get<Schemas['ItemList_NearbyTree_']>('/trees/nearby', { params })).data
    .items;
}

export async function fetchOwnTrees(
  client: ApiClient,
  relation: TreeRelation,
  cursor: string | undefined,
): Promise<Schemas['Page_TreeSummary_']> {
  const params = { relation, cursor };
  return (await client.get<Schemas['Page_TreeSummary_']>('/me/trees', { params })).data;
}

export async function fetchOwnPlantings(
  client: ApiClient,
  cursor: string | undefined,
): Promise<Schemas['Page_PlantingSummary_']> {
  const params = { cursor };
  return (await client.get<Schemas['Page_PlantingSummary_']>('/me/plantings', { params })).data;
}

/** A null `speciesTaxonId` marks the tree as Unknown. */
export async function updateTreeSpecies(
  client: ApiClient,
  treeId: string,
  speciesTaxonId: string | null,
): Promise<Tree> {
  return (await client.put<Tree>(`${getTreePath(treeId)}/species`, { speciesTaxonId })).data;
}

export async function protectTree(client: ApiClient, treeId: string): Promise<Tree> {
  return (await client.put<Tree>(`${getTreePath(treeId)}/guardian`)).data;
}

export async function releaseTree(client: ApiClient, treeId: string): Promise<Tree> {
  return (await client.delete<Tree>(`${getTreePath(treeId)}/guardian`)).data;
}

export async function deleteTree(client: ApiClient, treeId: string): Promise<void> {
  await client.delete(getTreePath(treeId));
}

/** `treeId` can come from a link, so it is escaped. */
function getTreePath(treeId: string): string {
  return `/trees/${encodeURIComponent(treeId)}`;
}
