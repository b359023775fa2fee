import { useCallback, useEffect, useState } from 'react';

import { type Coordinate, isZeroCoordinate } from '@/geo/coordinate';
import { type LocationFix, useIsForeground, usePermission, useServices } from '@/services';

const MAX_ACCURACY_METRES = 25;
export const FIX_TIMEOUT_MS = 10_000;

export interface ItemLocation extends Coordinate {
  /** Null for a pin that the user placed. */
  accuracyMetres: number | null;
}

/** Only `ready` can be saved. In the last three states, ask the user to place the pin. */
export type ItemLocationStatus = 'locating' | 'ready' | 'imprecise' | 'unavailable' | 'denied';

export interface ItemLocationState {
  /** Unless `status` is `ready`, only a starting point for placing the pin. */
  location: ItemLocation | null;
  status: ItemLocationStatus;
  /** No later fix replaces this position. */
  setManualLocation: (coordinate: Coordinate) => void;
}

interface ItemLocationOptions {
  /** False neither prompts for the permission nor starts the receiver. Default: true. */
  isEnabled?: boolean;
  /** True follows the user. False keeps the current precise fix, or the first one to arrive. */
  isTracking?: boolean;
  /** A position that is already decided, such as that of a queued item. Read on mount only. */
  initialLocation?: ItemLocation | null;
}

interface Reading {
  fix: LocationFix | null;
  /** True when no fix has arrived for `FIX_TIMEOUT_MS`, or the provider has failed. */
  isExpired: boolean;
}

const EMPTY_READING: Reading = { fix: null, isExpired: false };

function getReadingStatus({ fix, isExpired }: Reading): ItemLocationStatus {
  if (fix && fix.accuracyMetres > MAX_ACCURACY_METRES) return 'imprecise';
  if (isExpired) return 'unavailable';
  return fix ? 'ready' : 'locating';
}

/** The position of a new scan, report or planting: a fresh fix, or a pin placed by hand. */
export function useItemLocation({
  isEnabled = true,
  isTracking = false,
  initialLocation = null,
}: ItemLocationOptions = {}): ItemLocationState {
  const { clock, location: locationProvider } = useServices();
  const { status: permission, requestPermission } = usePermission(locationProvider);
  const isForeground = useIsForeground();
  const [fixedLocation, setFixedLocation] = useState(initialLocation);
  const [reading, setReading] = useState(EMPTY_READING);
  const readingStatus = getReadingStatus(reading);

  const needsFix = isEnabled && fixedLocation === null && (isTracking || readingStatus !== 'ready');
  const needsPrompt = needsFix && permission === 'undetermined';
  useEffect(() => {
    if (needsPrompt) void requestPermission();
  }, [needsPrompt, requestPermission]);

  const isWatching = needsFix && permission === 'granted' && isForeground;
  useEffect(() => {
    if (!isWatching) return;
    const startedAt = clock.now();
    const expireReading = () => setReading((current) => ({ ...current, isExpired: true }));
    let timer = setTimeout(expireReading, FIX_TIMEOUT_MS);
    const stopWatching = locationProvider.watchFixes((fix) => {
      if (fix.timestamp < startedAt || isZeroCoordinate(fix)) return;
      clearTimeout(timer);
      timer = setTimeout(expireReading, FIX_TIMEOUT_MS);
      setReading({ fix, isExpired: false });
    }, expireReading);
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [clock, isWatching, locationProvider]);

  // The user can have walked on while the fix was kept or the app was in the background.
  const isFollowing = isTracking && isForeground;
  const [wasFollowing, setWasFollowing] = useState(isFollowing);
  if (isFollowing !== wasFollowing) {
    setWasFollowing(isFollowing);
    if (isFollowing) setReading(EMPTY_READING);
  }

  const setManualLocation = useCallback(({ lat, lng }: Coordinate) => {
    setFixedLocation({ lat, lng, accuracyMetres: null });
  }, []);

  if (fixedLocation) return { location: fixedLocation, status: 'ready', setManualLocation };
  const { fix } = reading;
  const isDenied = readingStatus !== 'ready' && permission !== null && permission !== 'granted';
  return {
    location: fix && { lat: fix.lat, lng: fix.lng, accuracyMetres: fix.accuracyMetres },
    status: isDenied ? 'denied' : readingStatus,
    setManualLocation,
  };
}
