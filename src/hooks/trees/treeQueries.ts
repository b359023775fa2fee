import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  fetchNearbyTrees,
  fetchOwnPlantings,
  fetchOwnTrees,
  fetchTree,
  type NearbyTree,
  type PlantingSummary,
  type Tree,
  type TreeRelation,
  type TreeSummary,
} from '@/api/trees';
import type { Coordinate } from '@/geo/coordinate';
import { type CursorListQuery, useApiClient, useCursorListQuery } from '@/hooks';

export const treeKeys = {
  getDetailKey: (treeId: string | undefined) => ['trees', 'detail', treeId] as const,
  getNearbyKey: (position: Coordinate | null) => ['trees', 'nearby', position] as const,
  getOwnKey: (relation: TreeRelation | 'planted') => ['trees', 'own', relation] as const,
};

/** The server sends no events while Redis is down, so a pending species is also polled. */
const PENDING_SPECIES_POLL_INTERVAL_MS = 5000;

/** Sends no request without a `treeId`. */
export function useTreeQuery<Data = Tree>(
  treeId: string | undefined,
  select?: (tree: Tree) => Data,
): UseQueryResult<Data> {
  const client = useApiClient();
  return useQuery({
    queryKey: treeKeys.getDetailKey(treeId),
    queryFn: treeId ? () => fetchTree(client, treeId) : skipToken,
    select,
    refetchInterval: ({ state }) =>
      state.data?.speciesState === 'pending' && !state.error && PENDING_SPECIES_POLL_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}

export function useNearbyTreesQuery(position: Coordinate | null): UseQueryResult<NearbyTree[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: treeKeys.getNearbyKey(position),
    queryFn: position ? () => fetchNearbyTrees(client, position) : skipToken,
    gcTime: 0,
  });
}

export function useOwnTreesQuery(relation: TreeRelation): CursorListQuery<TreeSummary> {
  const client = useApiClient();
  return useCursorListQuery({
    queryKey: treeKeys.getOwnKey(relation),
    fetchPage: (cursor) => fetchOwnTrees(client, relation, cursor),
    meta: { isPersisted: true },
  });
}

export function useOwnPlantingsQuery(): CursorListQuery<PlantingSummary> {
  const client = useApiClient();
  return useCursorListQuery({
    queryKey: treeKeys.getOwnKey('planted'),
    fetchPage: (cursor) => fetchOwnPlantings(client, cursor),
    meta: { isPersisted: true },
  });
}
