import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PIN_IMAGE_SIZE } from '@/components/art';
import { Text } from '@/components/base';
import { getMetresPerDp, getWorldSize, getWrappedDeltaX } from '@/geo/webMercator';
import type { MapViewProps } from '@/services';
import { createStyles } from '@/styles';
import { getMapColors } from '@/styles/tokens/mapColors';

import {
  CLUSTER_HALO_RADIUS,
  CLUSTER_RADIUS,
  MARKER_RIM_WIDTH,
  USER_LOCATION_RADIUS,
} from '../markerSizes';
import { PIN_TIP_MARGINS, PinImage } from '../PinImage';
import { MapAnchor } from './MapAnchor';
import type { CameraValues } from './useAnimatedCamera';

/** The accuracy circle is drawn at this radius and scaled. */
const ACCURACY_BASE_RADIUS = 128;
const MIN_ACCURACY_RADIUS = 20;
const MAX_ACCURACY_RADIUS = 1000;

interface UserLocationMarkerProps {
  values: CameraValues;
  location: NonNullable<MapViewProps['userLocation']>;
}

function UserLocationMarker({ values, location }: UserLocationMarkerProps) {
  const styles = useStyles();
  const { zoom } = values;
  const radiusAtZoomZero = location.accuracyMetres / getMetresPerDp(location.lat, 0);
  const accuracyStyle = useAnimatedStyle(() => {
    const radius = Math.max(MIN_ACCURACY_RADIUS, radiusAtZoomZero * 2 ** zoom.get());
    return { transform: [{ scale: Math.min(radius, MAX_ACCURACY_RADIUS) / ACCURACY_BASE_RADIUS }] };
  });
  return (
    <MapAnchor values={values} coordinate={location} style={styles.userLocation}>
      <Animated.View style={[styles.accuracyCircle, accuracyStyle]} />
      <View testID="user-location" style={styles.userLocationDot} />
    </MapAnchor>
  );
}

type PlainMarkersProps = { values: CameraValues } & Pick<
  MapViewProps,
  'markers' | 'clusters' | 'userLocation' | 'onMarkerPress' | 'onClusterPress'
>;

export function PlainMarkers({
  values,
  markers = [],
  clusters = [],
  userLocation,
  onMarkerPress,
  onClusterPress,
}: PlainMarkersProps) {
  const styles = useStyles();
  const layerStyle = useAnimatedStyle(() => {
    const worldSize = getWorldSize(values.zoom.get());
    const translateX = getWrappedDeltaX(values.x.get(), values.origin.get().x) * worldSize;
    const translateY = (values.origin.get().y - values.y.get()) * worldSize;
    return { transform: [{ translateX }, { translateY }] };
  });

  // A drag that starts on a marker also ends on it, since the marker follows the pointer.
  const createPressHandler = (id: string, onPress?: (id: string) => void) => () => {
    if (!values.isMoving.get()) onPress?.(id);
  };
  const markersFromNorth = [...markers].sort(
    (first, second) => second.coordinate.lat - first.coordinate.lat,
  );

  return (
    <Animated.View style={[StyleSheet.absoluteFill, layerStyle]}>
      {userLocation && <UserLocationMarker values={values} location={userLocation} />}
      {clusters.map(({ id, coordinate, countLabel, accessibilityLabel }) => (
        <MapAnchor key={id} values={values} coordinate={coordinate} style={styles.clusterBox}>
          <Pressable
            role="button"
            accessibilityLabel={accessibilityLabel}
            onPress={createPressHandler(id, onClusterPress)}
            style={({ pressed }) => [styles.clusterHalo, pressed && styles.pressed]}
          >
            <View style={styles.cluster}>
              <Text variant="captionStrong" maxFontSizeMultiplier={1} style={styles.clusterCount}>
                {countLabel}
              </Text>
            </View>
          </Pressable>
        </MapAnchor>
      ))}
      {markersFromNorth.map(({ id, coordinate, imageName, accessibilityLabel }) => (
        <MapAnchor key={id} values={values} coordinate={coordinate} style={styles.pinBox}>
          {onMarkerPress ? (
            <Pressable
              role="button"
              testID={`pin-${id}`}
              accessibilityLabel={accessibilityLabel}
              onPress={createPressHandler(id, onMarkerPress)}
              style={({ pressed }) => pressed && styles.pressed}
            >
              <PinImage name={imageName} />
            </Pressable>
          ) : (
            <PinImage name={imageName} />
          )}
        </MapAnchor>
      ))}
    </Animated.View>
  );
}

function getCircleStyle(radius: number) {
  return {
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
}

const useStyles = createStyles(({ isDark }) => {
  const colors = getMapColors(isDark);
  const rim = { borderWidth: MARKER_RIM_WIDTH, borderColor: colors.markerRim };
  return {
    pinBox: { ...PIN_IMAGE_SIZE, ...PIN_TIP_MARGINS },
    pressed: { transform: [{ scale: 0.92 }] },
    clusterBox: { marginLeft: -CLUSTER_HALO_RADIUS, marginTop: -CLUSTER_HALO_RADIUS },
    clusterHalo: { ...getCircleStyle(CLUSTER_HALO_RADIUS), backgroundColor: colors.clusterHalo },
    cluster: {
      ...getCircleStyle(CLUSTER_RADIUS + MARKER_RIM_WIDTH),
      ...rim,
      backgroundColor: colors.cluster,
    },
    clusterCount: { color: colors.onCluster },
    userLocation: {
      ...getCircleStyle(ACCURACY_BASE_RADIUS),
      marginLeft: -ACCURACY_BASE_RADIUS,
      marginTop: -ACCURACY_BASE_RADIUS,
      pointerEvents: 'none',
    },
    accuracyCircle: {
      ...getCircleStyle(ACCURACY_BASE_RADIUS),
      position: 'absolute',
      backgroundColor: colors.userAccuracy,
    },
    userLocationDot: {
      ...getCircleStyle(USER_LOCATION_RADIUS + MARKER_RIM_WIDTH),
      ...rim,
      backgroundColor: colors.userLocation,
    },
  };
});
