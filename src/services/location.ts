import type { Coordinate } from '@/geo/coordinate';

import type { PermissionService } from './permission';
import type { Unsubscribe } from './subscription';

export interface LocationFix extends Coordinate {
  /** An approximate-location permission shows here, as a radius of kilometres. */
  accuracyMetres: number;
  /** When the position was measured, in milliseconds since the epoch. */
  timestamp: number;
}

export interface LocationProvider extends PermissionService {
  /** Resolves at once with the system's cached fix, of any age, or with null. */
  getLastKnownFix(): Promise<LocationFix | null>;
  /**
   * Reports a fix about once a second. The first may be a cached one: compare its `timestamp`.
   * `onError` is called when the permission is missing or location services are off.
   */
  watchFixes(onFix: (fix: LocationFix) => void, onError?: (error: Error) => void): Unsubscribe;
}
