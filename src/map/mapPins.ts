import type { MapContents, Mission, Pin, PinType } from '@/api/map';
import { clusterPoints, type WeightedPoint } from '@/geo/clusterPoints';
import type { Coordinate } from '@/geo/coordinate';
import type { QueueItem } from '@/queue';

/** Pins closer than this would cover each other's touch targets. */
const CLUSTER_RADIUS_DP = 38;

const PIN_TYPE_BY_ITEM_KIND = {
  scan: 'tree',
  report: 'report',
  plant: 'planting',
} as const satisfies Record<string, PinType>;

/** A pin of the server, or of an item that is still in the upload queue. */
export type MapPin = Omit<Pin, 'mission'> & { mission: Mission | 'queued' };

export interface PinCluster {
  id: string;
  coordinate: Coordinate;
  pinCount: number;
  /** Fewer than `pinCount` when the server has sent only a count. */
  pins: MapPin[];
}

export interface PinLayout {
  pins: MapPin[];
  clusters: PinCluster[];
}

/** Returns null for an item that adds no pin: a story, or a scan of an existing tree. */
export function toQueuedPin(item: QueueItem): MapPin | null {
  if (item.kind === 'story' || (item.kind === 'scan' && item.payload.existingTreeId)) return null;
  return {
    id: item.id,
    type: PIN_TYPE_BY_ITEM_KIND[item.kind],
    lat: item.payload.lat,
    lng: item.payload.lng,
    mission: 'queued',
    speciesTaxonId: item.kind === 'report' ? null : (item.payload.speciesTaxonId ?? null),
    reportType: item.kind === 'report' ? item.payload.type : null,
    isGuarded: false,
  };
}

/** Merges overlapping pins and server clusters. Queued pins and `separateIds` stay single. */
export function layOutPins(
  { pins, clusters }: { pins: readonly MapPin[]; clusters: MapContents['clusters'] },
  zoom: number,
  separateIds: readonly string[] = [],
): PinLayout {
  const isSeparate = (pin: MapPin) => pin.mission === 'queued' || separateIds.includes(pin.id);
  const points: (WeightedPoint & { pin?: MapPin })[] = [
    ...pins.filter((pin) => !isSeparate(pin)).map((pin) => ({ ...pin, weight: 1, pin })),
    ...clusters.map(({ lat, lng, pinCount }) => ({
      id: `${lat},${lng}`,
      lat,
      lng,
      weight: pinCount,
    })),
  ];

  const layout: PinLayout = { pins: pins.filter(isSeparate), clusters: [] };
  for (const { id, coordinate, weight, members } of clusterPoints(
    points,
    zoom,
    CLUSTER_RADIUS_DP,
  )) {
    const memberPins = members.flatMap(({ pin }) => pin ?? []);
    if (weight === 1 && memberPins.length === 1) layout.pins.push(...memberPins);
    else layout.clusters.push({ id, coordinate, pinCount: weight, pins: memberPins });
  }
  return layout;
}

/** True when the cluster's pins still overlap at `zoom`, so that only a list can separate them. */
export function isClusterInseparable({ pins, pinCount }: PinCluster, zoom: number): boolean {
  if (pins.length < pinCount) return false;
  return layOutPins({ pins, clusters: [] }, zoom).clusters[0]?.pinCount === pinCount;
}
