import type { Coordinate } from '@/geo/coordinate';
import type { Clock, LocationFix, LocationProvider } from '@/services';

import { createPermissionStandIn } from './permissionStandIn';
import type { SimulatedDevice } from './simulatedDevice';

const FIX_INTERVAL_MS = 1000;

/** `getAutomaticPosition` applies while the device's `position` is null. */
export function createLocationStandIn(
  device: SimulatedDevice,
  clock: Clock,
  getAutomaticPosition: () => Coordinate | null,
): LocationProvider {
  function getFix(): LocationFix | null {
    const { locationPermission, hasLocationSignal, position, accuracyMetres } = device.getState();
    const coordinate = position ?? getAutomaticPosition();
    if (locationPermission !== 'granted' || !hasLocationSignal || !coordinate) return null;
    return { ...coordinate, accuracyMetres, timestamp: clock.now() };
  }

  return {
    ...createPermissionStandIn(device, 'locationPermission'),
    getLastKnownFix: async () => getFix(),
    watchFixes(onFix, onError) {
      function reportFix() {
        const fix = getFix();
        if (fix) onFix(fix);
      }
      const firstFixTimer = setTimeout(() => {
        if (device.getState().locationPermission === 'granted') reportFix();
        else onError?.(new Error('watchFixes was called without the location permission'));
      });
      const fixTimer = setInterval(reportFix, FIX_INTERVAL_MS);
      const unsubscribe = device.subscribe(reportFix);
      return () => {
        clearTimeout(firstFixTimer);
        clearInterval(fixTimer);
        unsubscribe();
      };
    },
  };
}
