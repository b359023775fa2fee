import { CircleLayer, Images, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { FeatureCollection, GeoJsonProperties } from 'geojson';
import { useMemo } from 'react';

import { PIN_IMAGE_ANCHOR, PIN_IMAGE_SIZE, PIN_IMAGES } from '@/components/art';
import {
  CLUSTER_HALO_RADIUS,
  CLUSTER_RADIUS,
  MARKER_RIM_WIDTH,
  USER_LOCATION_RADIUS,
} from '@/components/map/markerSizes';
import type { Coordinate } from '@/geo/coordinate';
import { MAX_CAMERA_ZOOM } from '@/geo/viewport';
import { getMetresPerDp } from '@/geo/webMercator';
import type { MapViewProps } from '@/services';
import { useTheme } from '@/styles';
import { getMapColors } from '@/styles/tokens/mapColors';

const PIN_TIP_OFFSET = [0, PIN_IMAGE_SIZE.height * (1 - PIN_IMAGE_ANCHOR.y)];
/** Mapbox's default hit box is 44 dp and adds to the symbol's size, which is already a full target. */
const HIT_BOX = { width: 1, height: 1 };

function toFeatureCollection(
  points: readonly ({ coordinate: Coordinate } & GeoJsonProperties)[],
): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: points.map(({ coordinate, ...properties }) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [coordinate.lng, coordinate.lat] },
      properties,
    })),
  };
}

function createPressHandler(onPress: ((id: string) => void) | undefined) {
  return ({ features }: Pick<FeatureCollection, 'features'>) => {
    const id: unknown = features[0]?.properties?.id;
    if (typeof id === 'string') onPress?.(id);
  };
}

export function MapboxLayers({
  markers,
  clusters,
  userLocation,
  onMarkerPress,
  onClusterPress,
}: Pick<
  MapViewProps,
  'markers' | 'clusters' | 'userLocation' | 'onMarkerPress' | 'onClusterPress'
>) {
  const colors = getMapColors(useTheme().isDark);
  const rim = { circleStrokeColor: colors.markerRim, circleStrokeWidth: MARKER_RIM_WIDTH };

  const markerShape = useMemo(
    () => toFeatureCollection((markers ?? []).map((marker) => ({ ...marker }))),
    [markers],
  );
  const clusterShape = useMemo(
    () => toFeatureCollection((clusters ?? []).map((cluster) => ({ ...cluster }))),
    [clusters],
  );
  const userShape = useMemo(
    () => toFeatureCollection(userLocation ? [{ coordinate: userLocation }] : []),
    [userLocation],
  );
  const getAccuracyRadius = (zoom: number) =>
    userLocation ? userLocation.accuracyMetres / getMetresPerDp(userLocation.lat, zoom) : 0;

  return (
    <>
      <Images images={PIN_IMAGES} />
      <ShapeSource id="user-location" shape={userShape}>
        <CircleLayer
          id="user-location-accuracy"
          style={{
            circleColor: colors.userAccuracy,
            circleRadius: [
              'interpolate',
              ['exponential', 2],
              ['zoom'],
              0,
              getAccuracyRadius(0),
              MAX_CAMERA_ZOOM,
              getAccuracyRadius(MAX_CAMERA_ZOOM),
            ],
          }}
        />
        <CircleLayer
          id="user-location-dot"
          style={{ circleColor: colors.userLocation, circleRadius: USER_LOCATION_RADIUS, ...rim }}
        />
      </ShapeSource>
      <ShapeSource
        id="clusters"
        shape={clusterShape}
        hitbox={HIT_BOX}
        onPress={createPressHandler(onClusterPress)}
      >
        <CircleLayer
          id="cluster-halos"
          style={{ circleColor: colors.clusterHalo, circleRadius: CLUSTER_HALO_RADIUS }}
        />
        <CircleLayer
          id="cluster-circles"
          style={{ circleColor: colors.cluster, circleRadius: CLUSTER_RADIUS, ...rim }}
        />
        <SymbolLayer
          id="cluster-counts"
          style={{
            textField: ['get', 'countLabel'],
            textFont: ['DIN Offc Pro Bold', 'Arial Unicode MS Bold'],
            textSize: 14,
            textColor: colors.onCluster,
            textAllowOverlap: true,
          }}
        />
      </ShapeSource>
      <ShapeSource
        id="pins"
        shape={markerShape}
        hitbox={HIT_BOX}
        onPress={createPressHandler(onMarkerPress)}
      >
        <SymbolLayer
          id="pin-images"
          style={{
            iconImage: ['get', 'imageName'],
            iconAnchor: 'bottom',
            iconOffset: PIN_TIP_OFFSET,
            iconAllowOverlap: true,
            symbolZOrder: 'viewport-y',
          }}
        />
      </ShapeSource>
    </>
  );
}
