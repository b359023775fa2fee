import { useNavigation, useRoute } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { CurrentUser } from '@/api/users';
import { getDistanceMetres } from '@/geo/coordinate';
import {
  getCameraForFix,
  type MapCamera,
  type MapViewport,
  PLACEMENT_ZOOM,
  STREET_ZOOM,
  WORLD_CAMERA,
} from '@/geo/viewport';
import { useSession } from '@/hooks';
import { useQueueItems } from '@/hooks/queue';
import { toQueuedPin } from '@/map/mapPins';
import type { TabScreenProps } from '@/navigation/types';
import { type LocationFix, type MapHandle, useServices } from '@/services';

import { mapSnapshotOptions } from './mapQueries';

/** While the camera follows the user, it moves once they are this far from its last position. */
const FOLLOW_DISTANCE_METRES = 40;

/** Shows a whole neighbourhood, which is about 2.4 km across. */
const HOME_AREA_ZOOM = 13;

function getHomeCamera(homeArea: CurrentUser['homeArea']): MapCamera {
  if (!homeArea) return WORLD_CAMERA;
  return { center: { lat: homeArea.centreLat, lng: homeArea.centreLng }, zoom: HOME_AREA_ZOOM };
}

interface MapCameraState {
  mapRef: RefObject<MapHandle | null>;
  initialCamera: MapCamera;
  viewport: MapViewport | null;
  setViewport: (viewport: MapViewport) => void;
  moveCamera: (camera: MapCamera) => void;
  followUser: () => void;
  stopFollowing: () => void;
}

/**
 * Opens on the cached map or the home area, then follows the user until they move the map.
 * It also moves to the route's coordinate and to each item that the user adds.
 */
export function useMapCamera(userLocation: LocationFix | null): MapCameraState {
  const navigation = useNavigation<TabScreenProps<'Map'>['navigation']>();
  const { params: target } = useRoute<TabScreenProps<'Map'>['route']>();
  const { homeArea } = useSession().user;
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const mapRef = useRef<MapHandle>(null);
  const isFollowingRef = useRef(true);
  const followedFixRef = useRef<LocationFix | null>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [mountedAt] = useState(() => clock.now());
  const [initialCamera] = useState(
    () => queryClient.getQueryData(mapSnapshotOptions.queryKey)?.camera ?? getHomeCamera(homeArea),
  );

  const stopFollowing = () => {
    isFollowingRef.current = false;
  };
  const moveCamera = (camera: MapCamera) => {
    stopFollowing();
    mapRef.current?.moveCamera(camera);
  };
  const followUser = () => {
    isFollowingRef.current = true;
    followedFixRef.current = userLocation;
    if (userLocation) mapRef.current?.moveCamera(getCameraForFix(userLocation));
  };

  const handleUserMove = useEffectEvent((fix: LocationFix) => {
    const followedFix = followedFixRef.current;
    const hasMoved =
      !followedFix ||
      getDistanceMetres(followedFix, fix) > FOLLOW_DISTANCE_METRES ||
      getCameraForFix(fix).zoom > getCameraForFix(followedFix).zoom + 1;
    if (isFollowingRef.current && hasMoved) followUser();
  });
  useEffect(() => {
    if (userLocation) handleUserMove(userLocation);
  }, [userLocation]);

  const showTarget = useEffectEvent(() => {
    // A link gives its parameters as text.
    const center = { lat: Number(target?.lat), lng: Number(target?.lng) };
    if (!Number.isFinite(center.lat + center.lng)) return;
    moveCamera({ center, zoom: PLACEMENT_ZOOM });
    navigation.setParams({ lat: undefined, lng: undefined });
  });
  useEffect(() => showTarget(), [target]);

  const newestItem = useQueueItems()[0];
  const showNewestItem = useEffectEvent(() => {
    const pin = newestItem && newestItem.createdAt >= mountedAt ? toQueuedPin(newestItem) : null;
    const zoom = Math.max(viewport?.zoom ?? STREET_ZOOM, STREET_ZOOM);
    if (pin) mapRef.current?.moveCamera({ center: { lat: pin.lat, lng: pin.lng }, zoom });
  });
  useEffect(() => showNewestItem(), [newestItem?.id]);

  return { mapRef, initialCamera, viewport, setViewport, moveCamera, followUser, stopFollowing };
}
