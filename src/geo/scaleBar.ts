import type { MapCamera } from './viewport';
import { getMetresPerDp } from './webMercator';

export interface ScaleBarSize {
  distanceMetres: number;
  widthDp: number;
}

/** Returns the longest distance of the form 1, 2 or 5 x 10^n that fits into `maxWidthDp`. */
export function getScaleBarSize({ center, zoom }: MapCamera, maxWidthDp: number): ScaleBarSize {
  const metresPerDp = getMetresPerDp(center.lat, zoom);
  const maxDistanceMetres = metresPerDp * maxWidthDp;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceMetres));
  const multiplier = [5, 2].find((candidate) => candidate * magnitude <= maxDistanceMetres) ?? 1;
  const distanceMetres = multiplier * magnitude;
  return { distanceMetres, widthDp: distanceMetres / metresPerDp };
}
