import { useIsFocused } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sheet } from '@/components/base';
import { LocateButton } from '@/components/map/LocateButton';
import { MapActions } from '@/components/map/MapActions';
import { MapFilterChips } from '@/components/map/MapFilterChips';
import { MapStatus } from '@/components/map/MapStatus';
import { MapTopBar } from '@/components/map/MapTopBar';
import { NearbyMissions } from '@/components/map/NearbyMissions';
import { PinList } from '@/components/map/PinList';
import { MAX_CAMERA_ZOOM } from '@/geo/viewport';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useMapContents } from '@/hooks/map/useMapContents';
import { useMapMarkers } from '@/hooks/map/useMapMarkers';
import { useUserLocation } from '@/hooks/map/useUserLocation';
import { useRecognitionNotice } from '@/hooks/trees/useRecognitionNotice';
import { useOpenItem } from '@/hooks/useOpenItem';
import { EMPTY_MAP_FILTER, isFilterEmpty } from '@/map/mapFilter';
import { isClusterInseparable, type MapPin } from '@/map/mapPins';
import type { TabScreenProps } from '@/navigation/types';
import { useServices } from '@/services';
import { createStyles, spacing } from '@/styles';

/** Wide views take larger steps, so that a town is a few taps from the world. */
function getClusterZoom(zoom: number): number {
  return zoom + (zoom < 11 ? 4 : 2);
}

/** Waits for the persisted cache, because the map opens at the cached camera. */
export function MapScreen(props: TabScreenProps<'Map'>) {
  const styles = useStyles();
  return <View style={styles.screen}>{!useIsRestoring() && <LiveMap {...props} />}</View>;
}

function LiveMap({ navigation }: TabScreenProps<'Map'>) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { MapView } = useServices().mapRenderer;
  const { userLocation, requestPermission } = useUserLocation(useIsFocused());
  const { mapRef, initialCamera, viewport, setViewport, moveCamera, followUser, stopFollowing } =
    useMapCamera(userLocation);
  const [filter, setFilter] = useState(EMPTY_MAP_FILTER);
  const { query, layout } = useMapContents(viewport, filter);
  const { markers, clusters } = useMapMarkers(layout);
  const [overlappingPins, setOverlappingPins] = useState<MapPin[]>([]);
  const [controlsHeight, setControlsHeight] = useState(0);
  const openItem = useOpenItem();
  useRecognitionNotice();

  const openPin = ({ id, type }: MapPin) => {
    setOverlappingPins([]);
    openItem(type, id);
  };
  const handleMarkerPress = (markerId: string) => {
    const pin = layout.pins.find(({ id }) => id === markerId);
    if (pin) openPin(pin);
  };
  const handleClusterPress = (clusterId: string) => {
    const cluster = layout.clusters.find(({ id }) => id === clusterId);
    if (!cluster || !viewport) return;
    if (isClusterInseparable(cluster, MAX_CAMERA_ZOOM - 1)) setOverlappingPins(cluster.pins);
    else moveCamera({ center: cluster.coordinate, zoom: getClusterZoom(viewport.zoom) });
  };

  return (
    <>
      <View style={[styles.top, { paddingTop: insets.top + spacing.sm }]}>
        <View style={styles.statusBarScrim} />
        <MapTopBar />
        <MapFilterChips filter={filter} onChange={setFilter} />
        <MapStatus
          query={query}
          hasPins={markers.length + clusters.length > 0}
          onClearFilter={isFilterEmpty(filter) ? undefined : () => setFilter(EMPTY_MAP_FILTER)}
        />
      </View>
      <View
        style={styles.bottom}
        onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
      >
        <View style={styles.toolRow}>
          <NearbyMissions viewport={viewport} userLocation={userLocation} onPinPress={openPin} />
          <LocateButton
            requestPermission={requestPermission}
            hasLocation={userLocation !== null}
            onLocate={followUser}
            style={styles.locate}
          />
        </View>
        <MapActions
          onReport={() => navigation.navigate('ReportForm', viewport?.center)}
          onScan={() => navigation.navigate('Scan')}
          onPlant={() => navigation.navigate('PlantForm', viewport?.center)}
        />
      </View>
      {/* After the controls, so that a screen reader reaches those before the pins. */}
      <MapView
        ref={mapRef}
        initialCamera={initialCamera}
        markers={markers}
        clusters={clusters}
        userLocation={userLocation}
        bottomInset={controlsHeight}
        onViewportChange={setViewport}
        onGestureStart={stopFollowing}
        onMarkerPress={handleMarkerPress}
        onClusterPress={handleClusterPress}
      />
      <Sheet
        isVisible={overlappingPins.length > 0}
        title={t('sameSpot')}
        onClose={() => setOverlappingPins([])}
      >
        <PinList pins={overlappingPins} onPinPress={openPin} />
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.background },
  // Keeps the status bar legible over pins.
  statusBarScrim: {
    position: 'absolute',
    top: -1,
    left: 0,
    right: 0,
    height: 1,
    boxShadow: `0 0 32px 36px ${colors.glass}`,
  },
  top: { zIndex: 1, gap: spacing.xs, pointerEvents: 'box-none' },
  bottom: {
    zIndex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  toolRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  locate: { marginLeft: 'auto' },
}));
