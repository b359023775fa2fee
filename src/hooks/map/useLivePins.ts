import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';

import type { MapContents, MapFilter, Pin } from '@/api/map';
import type { BoundingBox } from '@/geo/viewport';
import { useLiveEvent, useLiveEventsClient } from '@/hooks/live/useLiveEvent';
import { useQueueItems } from '@/hooks/queue';
import { matchesFilter } from '@/map/mapFilter';

import { mapKeys } from './mapQueries';

/** A busy area sends many events; those within this time share one refetch. */
const LIVE_REFETCH_DELAY_MS = 1500;
const MAX_NEW_PIN_COUNT = 5;

/**
 * Applies live events to the map's query. Returns the IDs of the pins that have just appeared,
 * which must not vanish into a cluster.
 */
export function useLivePins(boundingBox: BoundingBox | null, filter: MapFilter): string[] {
  const queryClient = useQueryClient();
  const liveEventsClient = useLiveEventsClient();
  const refetchTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [livePinIds, setLivePinIds] = useState<string[]>([]);
  const newestOwnId = useQueueItems()[0]?.id;
  const queryKey = mapKeys.getContentsKey(boundingBox, filter);

  useEffect(() => {
    if (boundingBox) liveEventsClient.setBoundingBox(boundingBox);
  }, [boundingBox, liveEventsClient]);

  useEffect(() => () => clearTimeout(refetchTimerRef.current), []);

  const scheduleRefetch = () => {
    refetchTimerRef.current ??= setTimeout(() => {
      refetchTimerRef.current = undefined;
      void queryClient.invalidateQueries({ queryKey: mapKeys.all });
    }, LIVE_REFETCH_DELAY_MS);
  };

  const replacePin = (pinId: string, pin: Pin | null) => {
    // The refetch updates clusters and missions, and corrects a response that was in flight.
    scheduleRefetch();
    const contents = queryClient.getQueryData<MapContents>(queryKey);
    if (!contents) return;
    const pins = contents.pins.filter(({ id }) => id !== pinId);
    const isNew = pins.length === contents.pins.length;
    // An unlisted pin may already be counted in one of the server's clusters.
    if (isNew && contents.clusters.length > 0) return;
    if (pin && matchesFilter(filter, pin)) pins.push(pin);
    if (pin && isNew) setLivePinIds((ids) => [pinId, ...ids].slice(0, MAX_NEW_PIN_COUNT));
    queryClient.setQueryData<MapContents>(queryKey, { ...contents, pins });
  };

  useLiveEvent('pinChanged', ({ pin }) => replacePin(pin.id, pin));
  useLiveEvent('pinRemoved', ({ id }) => replacePin(id, null));
  useLiveEvent('mapChanged', scheduleRefetch);
  useLiveEvent('ready', scheduleRefetch);

  return useMemo(
    () => (newestOwnId ? [newestOwnId, ...livePinIds] : livePinIds),
    [livePinIds, newestOwnId],
  );
}
