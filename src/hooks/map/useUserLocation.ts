import { useEffect, useState } from 'react';

import { getDistanceMetres, isZeroCoordinate } from '@/geo/coordinate';
import {
  type LocationFix,
  type PermissionStatus,
  useIsForeground,
  usePermission,
  useServices,
} from '@/services';

/** Smaller changes of position or accuracy are GPS noise and cause no render. */
const MIN_CHANGE_METRES = 2;

interface UserLocationState {
  /** Can be a cached fix of any age, so it is for display only. To save, use `useItemLocation`. */
  userLocation: LocationFix | null;
  requestPermission: () => Promise<PermissionStatus>;
}

function isSimilarFix(first: LocationFix, second: LocationFix): boolean {
  return (
    getDistanceMetres(first, second) < MIN_CHANGE_METRES &&
    Math.abs(first.accuracyMetres - second.accuracyMetres) < MIN_CHANGE_METRES
  );
}

/** Never prompts by itself. The receiver runs only while `isWatching` and in the foreground. */
export function useUserLocation(isWatching: boolean): UserLocationState {
  const { location } = useServices();
  const { status, requestPermission } = usePermission(location);
  const isForeground = useIsForeground();
  const [fix, setFix] = useState<LocationFix | null>(null);
  const isGranted = status === 'granted';

  useEffect(() => {
    if (!isGranted) return;
    void location.getLastKnownFix().then((lastFix) => setFix((current) => current ?? lastFix));
  }, [isGranted, location]);

  useEffect(() => {
    if (!isGranted || !isWatching || !isForeground) return;
    return location.watchFixes((nextFix) =>
      setFix((current) => (current && isSimilarFix(current, nextFix) ? current : nextFix)),
    );
  }, [isForeground, isGranted, isWatching, location]);

  const isUsable = isGranted && fix !== null && !isZeroCoordinate(fix);
  return { userLocation: isUsable ? fix : null, requestPermission };
}
