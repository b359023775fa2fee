/** A WGS 84 position in degrees. */
export interface Coordinate {
  lat: number;
  lng: number;
}

const EARTH_MEAN_RADIUS_METRES = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the equivalent of `lng` in [-180, 180). */
export function wrapLongitude(lng: number): number {
  if (lng >= -180 && lng < 180) return lng;
  return ((((lng + 180) % 360) + 360) % 360) - 180;
}

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceMetres(from: Coordinate, to: Coordinate): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = Math.min(1, latitudeTerm + cosineProduct * longitudeTerm);
  return 2 * EARTH_MEAN_RADIUS_METRES * Math.asin(Math.sqrt(haversine));
}

/** Exactly 0,0 is what a receiver without a fix reports, and the server refuses it. */
export function isZeroCoordinate({ lat, lng }: Coordinate): boolean {
  return lat === 0 && lng === 0;
}

const DECIMAL_COORDINATE = /^([+-]?\d+(?:[.,]\d+)?)(?:\s*[,;]\s+|\s*;|\s+)([+-]?\d+(?:[.,]\d+)?)$/;
const COMPACT_COORDINATE = /^([+-]?\d+\.\d+),([+-]?\d+\.\d+)$/;

export function formatCoordinate({ lat, lng }: Coordinate): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Reads "latitude, longitude" with decimal points or commas. Returns null for anything else. */
export function parseCoordinate(text: string): Coordinate | null {
  const match = DECIMAL_COORDINATE.exec(text.trim()) ?? COMPACT_COORDINATE.exec(text.trim());
  if (!match) return null;
  const [lat = NaN, lng = NaN] = match.slice(1).map((part) => Number(part.replace(',', '.')));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export function roundCoordinate({ lat, lng }: Coordinate, decimalCount: number): Coordinate {
  return { lat: Number(lat.toFixed(decimalCount)), lng: Number(lng.toFixed(decimalCount)) };
}
