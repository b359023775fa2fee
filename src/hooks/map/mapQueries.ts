import { queryOptions, skipToken } from '@tanstack/react-query';

import type { MapContents, MapFilter } from '@/api/map';
import type { Coordinate } from '@/geo/coordinate';
import type { BoundingBox, MapCamera } from '@/geo/viewport';

export const mapKeys = {
  all: ['map'] as const,
  getContentsKey: (boundingBox: BoundingBox | null, filter: MapFilter) =>
    ['map', 'contents', boundingBox, filter] as const,
  getMissionsKey: (origin: Coordinate | null) => ['map', 'missions', origin] as const,
};

export const VIEWPORT_QUERY_GC_TIME_MS = 30_000;

/** The last unfiltered map that loaded. It is drawn at launch and whenever a request fails. */
export interface MapSnapshot {
  camera: MapCamera;
  contents: MapContents;
}

/** Only written with `setQueryData`. Queries per viewport are too many to persist. */
export const mapSnapshotOptions = queryOptions<MapSnapshot>({
  queryKey: ['mapSnapshot'],
  queryFn: skipToken,
  meta: { isPersisted: true },
});
