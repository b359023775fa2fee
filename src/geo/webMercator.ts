import { wrapLongitude, type Coordinate } from './coordinate';

/** A position in the unit square: x grows east from the antimeridian, y south from the top edge. */
export interface WorldPoint {
  x: number;
  y: number;
}

const MAX_LATITUDE = 85.0511287798;

/** Mapbox's tile size, so that a zoom level means the same in every renderer. */
const TILE_SIZE_DP = 512;
const EQUATOR_LENGTH_METRES = 40_075_016.686;

export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns the width and height of the whole world in dp. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE_DP * 2 ** zoom;
}

/** Returns the signed horizontal distance between two world x values, the shorter way round. */
export function getWrappedDeltaX(fromX: number, toX: number): number {
  'worklet';
  const deltaX = toX - fromX;
  return deltaX - Math.round(deltaX);
}

export function projectCoordinate({ lat, lng }: Coordinate): WorldPoint {
  const latitudeRadians = (clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return {
    x: (lng + 180) / 360,
    y: 0.5 - Math.asinh(Math.tan(latitudeRadians)) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinate {
  const latitudeRadians = Math.atan(Math.sinh(Math.PI * (1 - 2 * clampNumber(y, 0, 1))));
  return { lat: (latitudeRadians * 180) / Math.PI, lng: wrapLongitude(x * 360 - 180) };
}

export function getMetresPerDp(lat: number, zoom: number): number {
  return (EQUATOR_LENGTH_METRES * Math.cos((lat * Math.PI) / 180)) / getWorldSize(zoom);
}
