import * as Location from 'expo-location';

import type { LocationFix, LocationProvider } from '@/services';

import { createPermissionService } from './permissionService';

/** Used when the system gives no valid radius, so that the app asks the user to place the pin. */
const UNKNOWN_ACCURACY_METRES = 10_000;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android's dialog pauses the app, which restarts the watch, which would show the dialog again.
  mayShowUserSettingsDialog: false,
};

function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  const { latitude: lat, longitude: lng, accuracy } = coords;
  const accuracyMetres = accuracy && accuracy > 0 ? accuracy : UNKNOWN_ACCURACY_METRES;
  return { lat, lng, accuracyMetres, timestamp };
}

export function createLocationProvider(): LocationProvider {
  return {
    ...createPermissionService(
      Location.getForegroundPermissionsAsync,
      Location.requestForegroundPermissionsAsync,
    ),

    async getLastKnownFix() {
      // The call rejects without the permission.
      const location = await Location.getLastKnownPositionAsync().catch(() => null);
      return location && toLocationFix(location);
    },

    watchFixes(onFix, onError) {
      let isWatching = true;
      const reportError = (error: Error) => void (isWatching && onError?.(error));

      async function startWatch() {
        // The watch still starts, so that fixes arrive once the user turns the services on.
        if (!(await Location.hasServicesEnabledAsync())) {
          reportError(new Error('Location services are off'));
        }
        return Location.watchPositionAsync(
          WATCH_OPTIONS,
          (location) => isWatching && onFix(toLocationFix(location)),
          (reason) => reportError(new Error(reason)),
        );
      }
      const pendingSubscription = startWatch().catch(reportError);

      return () => {
        isWatching = false;
        void pendingSubscription.then((subscription) => subscription?.remove());
      };
    },
  };
}
