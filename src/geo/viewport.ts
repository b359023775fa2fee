import { wrapLongitude, type Coordinate } from './coordinate';
import {
  clampNumber,
  getMetresPerDp,
  getWorldSize,
  projectCoordinate,
  unprojectPoint,
} from './webMercator';

export interface MapCamera {
  center: Coordinate;
  zoom: number;
}

/** In dp. */
export interface ViewSize {
  width: number;
  height: number;
}

export type MapViewport = MapCamera & ViewSize;

/** West greater than east crosses the antimeridian. */
export type BoundingBox = readonly [west: number, south: number, east: number, north: number];

export const MIN_CAMERA_ZOOM = 0;
export const MAX_CAMERA_ZOOM = 21;
/** Shows a few blocks. */
export const STREET_ZOOM = 16.6;
/** Shows single trees apart. */
export const PLACEMENT_ZOOM = 18;

export const CAMERA_MOVE_DURATION_MS = 350;
/** A camera is idle once it has not moved for this long. */
export const CAMERA_IDLE_DELAY_MS = 120;

export const WORLD_CAMERA: MapCamera = { center: { lat: 40, lng: 0 }, zoom: 1 };

/** Six decimals are about 0.1 m. */
const BOUNDING_BOX_PRECISION = 1e6;

const roundDown = (degrees: number): number =>
  Math.floor(degrees * BOUNDING_BOX_PRECISION) / BOUNDING_BOX_PRECISION;
const roundUp = (degrees: number): number =>
  Math.ceil(degrees * BOUNDING_BOX_PRECISION) / BOUNDING_BOX_PRECISION;

/**
 * Returns the box that contains `viewport` and `marginDp` on each side, rounded outwards.
 * A view that reaches the projection's top or bottom edge extends to the pole, because
 * higher latitudes are drawn on that edge.
 */
export function getBoundingBox(viewport: MapViewport, marginDp = 0): BoundingBox {
  const worldSize = getWorldSize(viewport.zoom);
  const halfWidth = (viewport.width / 2 + marginDp) / worldSize;
  const halfHeight = (viewport.height / 2 + marginDp) / worldSize;
  const { x, y } = projectCoordinate(viewport.center);

  const north = y - halfHeight <= 0 ? 90 : roundUp(unprojectPoint({ x, y: y - halfHeight }).lat);
  const south = y + halfHeight >= 1 ? -90 : roundDown(unprojectPoint({ x, y: y + halfHeight }).lat);

  const halfSpan = halfWidth * 360;
  // Outward rounding of a span just under 360 degrees would make the two edges pass each other.
  if (halfSpan >= 180 - 1 / BOUNDING_BOX_PRECISION) return [-180, south, 180, north];
  const west = roundDown(wrapLongitude(viewport.center.lng - halfSpan));
  const east = roundUp(wrapLongitude(viewport.center.lng + halfSpan));
  return [west, south, east, north];
}

export function containsCoordinate(
  [west, south, east, north]: BoundingBox,
  { lat, lng }: Coordinate,
): boolean {
  const containsLongitude = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return containsLongitude && lat >= south && lat <= north;
}

const ACCURACY_CIRCLE_RADIUS_DP = 150;

/** Centres on a fix at street level, or as far out as shows its whole accuracy circle. */
export function getCameraForFix({
  lat,
  lng,
  accuracyMetres,
}: Coordinate & { accuracyMetres: number }): MapCamera {
  const zoom = Math.log2((getMetresPerDp(lat, 0) * ACCURACY_CIRCLE_RADIUS_DP) / accuracyMetres);
  return { center: { lat, lng }, zoom: clampNumber(zoom, MIN_CAMERA_ZOOM, STREET_ZOOM) };
}
