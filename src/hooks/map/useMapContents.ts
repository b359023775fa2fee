import {
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { fetchMapContents, type MapContents, type MapFilter } from '@/api/map';
import { getBoundingBox, type MapViewport } from '@/geo/viewport';
import { useApiClient } from '@/hooks';
import { useUnsentItems } from '@/hooks/queue';
import { isFilterEmpty, matchesFilter } from '@/map/mapFilter';
import { layOutPins, type PinLayout, toQueuedPin } from '@/map/mapPins';

import { mapKeys, mapSnapshotOptions, VIEWPORT_QUERY_GC_TIME_MS } from './mapQueries';
import { useLivePins } from './useLivePins';

/** Includes the pins that reach into the view from outside, and those of a short pan. */
const VIEWPORT_MARGIN_DP = 80;

interface MapContentsState {
  query: UseQueryResult<MapContents>;
  layout: PinLayout;
}

/** The server's pins, or the cached ones until those arrive, merged with the queued items. */
export function useMapContents(viewport: MapViewport | null, filter: MapFilter): MapContentsState {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const unsentItems = useUnsentItems();
  const { data: snapshot } = useQuery(mapSnapshotOptions);
  const boundingBox = useMemo(
    () => viewport && getBoundingBox(viewport, VIEWPORT_MARGIN_DP),
    [viewport],
  );

  const query = useQuery({
    queryKey: mapKeys.getContentsKey(boundingBox, filter),
    queryFn: boundingBox ? () => fetchMapContents(client, boundingBox, filter) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: VIEWPORT_QUERY_GC_TIME_MS,
  });
  const newPinIds = useLivePins(boundingBox, filter);

  const loadedContents = query.isPlaceholderData ? undefined : query.data;
  useEffect(() => {
    if (!viewport || !loadedContents || !isFilterEmpty(filter)) return;
    const camera = { center: viewport.center, zoom: viewport.zoom };
    queryClient.setQueryData(mapSnapshotOptions.queryKey, { camera, contents: loadedContents });
  }, [filter, loadedContents, queryClient, viewport]);

  // Offline, a placeholder can be the result of a narrower filter, so the snapshot is preferred.
  const contents = (query.isPaused ? loadedContents : query.data) ?? snapshot?.contents;
  const zoom = viewport?.zoom ?? snapshot?.camera.zoom ?? 0;
  // The counts of clusters cannot be filtered on the device.
  const areClustersValid =
    loadedContents !== undefined || isFilterEmpty(filter) || query.isFetching;

  const layout = useMemo(() => {
    const serverPins = contents?.pins ?? [];
    const queuedPins = unsentItems
      .flatMap((item) => toQueuedPin(item) ?? [])
      .filter((queuedPin) => !serverPins.some(({ id }) => id === queuedPin.id));
    const pins = [...serverPins, ...queuedPins].filter((pin) => matchesFilter(filter, pin));
    const clusters = areClustersValid ? (contents?.clusters ?? []) : [];
    return layOutPins({ pins, clusters }, zoom, newPinIds);
  }, [areClustersValid, contents, filter, newPinIds, unsentItems, zoom]);

  return { query, layout };
}
