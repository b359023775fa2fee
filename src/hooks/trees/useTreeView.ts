import { useQuery, useQueryClient } from '@tanstack/react-query';

import { isRefusal } from '@/api/errors';
import type { Pin } from '@/api/map';
import type { Tree } from '@/api/trees';
import { useLiveEvent } from '@/hooks/live/useLiveEvent';
import { mapSnapshotOptions } from '@/hooks/map/mapQueries';
import { useQueueItem, useQueueMediaUri } from '@/hooks/queue';
import type { RecordQuery } from '@/hooks/queue/useRecordQuery';
import type { QueueItemOfKind } from '@/queue';

import { treeKeys, useTreeQuery } from './treeQueries';

/** What is known of a tree: all of it from the server, or a part from the queue or a map pin. */
export type TreeView = Pick<Tree, 'id' | 'lat' | 'lng' | 'speciesTaxonId'> &
  Partial<Pick<Tree, 'speciesName' | 'speciesState' | 'confidence' | 'photoKey'>> & {
    /** The photo of a queue item. */
    photoUri?: string;
    isUnsent: boolean;
    /** Undefined for a partial view. */
    stored?: Tree;
  };

function convertTree(tree: Tree): TreeView {
  return { ...tree, isUnsent: false, stored: tree };
}

function convertScan({ id, state, payload }: QueueItemOfKind<'scan'>, photoUri?: string): TreeView {
  const { lat, lng, speciesTaxonId = null, confidence, isSpeciesUnknown } = payload;
  const unnamedState = isSpeciesUnknown ? 'unknown' : 'pending';
  const speciesState = speciesTaxonId ? 'confirmed' : unnamedState;
  return {
    id,
    lat,
    lng,
    speciesTaxonId,
    speciesState,
    confidence,
    photoUri,
    isUnsent: state !== 'sent',
  };
}

function convertPin({ id, lat, lng, speciesTaxonId = null }: Pin): TreeView {
  return {
    id,
    lat,
    lng,
    speciesTaxonId,
    speciesState: speciesTaxonId ? undefined : 'unknown',
    isUnsent: false,
  };
}

/** Follows live changes. `itemId` is a tree's ID or that of a scan in the queue. */
export function useTreeView(itemId: string): RecordQuery<TreeView>['query'] {
  const queryClient = useQueryClient();
  const item = useQueueItem(itemId);
  const treeId = (item?.kind === 'scan' && item.payload.existingTreeId) || itemId;
  const scan = item?.kind === 'scan' && item.id === treeId ? item : undefined;
  const isUnsent = scan !== undefined && scan.state !== 'sent';
  const photoUri = useQueueMediaUri(scan);
  const {
    data: tree,
    error,
    fetchStatus,
    refetch,
  } = useTreeQuery(isUnsent ? undefined : treeId, convertTree);
  const { data: snapshot } = useQuery(mapSnapshotOptions);

  const queryKey = treeKeys.getDetailKey(treeId);
  const refetchTree = (changedId: string) => {
    if (changedId === treeId) void queryClient.invalidateQueries({ queryKey });
  };
  useLiveEvent('ready', () => refetchTree(treeId));
  useLiveEvent('speciesRecognised', (event) => refetchTree(event.treeId));
  useLiveEvent('votesChanged', (event) => refetchTree(event.treeId));
  useLiveEvent('pinChanged', ({ pin }) => refetchTree(pin.id));
  useLiveEvent('pinRemoved', ({ id }) => refetchTree(id));

  const getView = (): TreeView | undefined => {
    if (tree) return tree;
    if (scan) return convertScan(scan, photoUri);
    // Without the server, a pin is enough to record a story for the tree.
    const isUnreachable = fetchStatus === 'paused' || (error !== null && !isRefusal(error));
    const pin = isUnreachable ? snapshot?.contents.pins.find(({ id }) => id === treeId) : undefined;
    return pin && convertPin(pin);
  };

  return { data: getView(), error, fetchStatus, refetch };
}
