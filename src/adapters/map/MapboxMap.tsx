import { Camera, type MapState, MapView, StyleURL } from '@rnmapbox/maps';
import {
  type ComponentRef,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ScaleBar } from '@/components/map/ScaleBar';
import { useViewportReporting } from '@/components/map/useViewportReporting';
import { wrapLongitude } from '@/geo/coordinate';
import {
  CAMERA_IDLE_DELAY_MS,
  CAMERA_MOVE_DURATION_MS,
  type MapCamera,
  MAX_CAMERA_ZOOM,
  MIN_CAMERA_ZOOM,
} from '@/geo/viewport';
import type { MapViewProps } from '@/services';
import { spacing, useTheme } from '@/styles';

import { MapboxLayers } from './MapboxLayers';

/** Mapbox draws no layer, and so no pin, before its style has loaded. */
export const STYLE_TIMEOUT_MS = 6000;
const LOGO_WIDTH_DP = 96;

function toCameraStop({ center, zoom }: MapCamera) {
  return { centerCoordinate: [center.lng, center.lat], zoomLevel: zoom };
}

export function MapboxMap({
  ref,
  initialCamera,
  isInteractive = true,
  bottomInset = 0,
  onViewportChange,
  onGestureStart,
  onStyleFailure,
  ...layerProps
}: MapViewProps & { onStyleFailure: () => void }) {
  const { isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const idleTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const lastTargetRef = useRef<MapCamera | null>(null);
  const isUserMoveRef = useRef(false);
  const [initialStop] = useState(() => toCameraStop(initialCamera));
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const { idleCamera, setIdleCamera, handleLayout } = useViewportReporting({
    initialCamera,
    onViewportChange,
  });

  const reportStyleFailure = useEffectEvent(onStyleFailure);
  useEffect(() => {
    if (isStyleLoaded) return;
    const timer = setTimeout(reportStyleFailure, STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isStyleLoaded]);

  useEffect(() => () => clearTimeout(idleTimerRef.current), []);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera) {
        lastTargetRef.current = camera;
        cameraRef.current?.setCamera({
          ...toCameraStop(camera),
          animationDuration: isMotionReduced ? 0 : CAMERA_MOVE_DURATION_MS,
        });
      },
    }),
    [isMotionReduced],
  );

  // `onMapIdle` waits for every tile, which on a weak connection would delay the pins.
  const handleCameraChanged = ({ properties: { center, zoom }, gestures }: MapState) => {
    if (gestures.isGestureActive && !isUserMoveRef.current) {
      isUserMoveRef.current = true;
      lastTargetRef.current = null;
      onGestureStart?.();
    }
    const [lng = 0, lat = 0] = center;
    clearTimeout(idleTimerRef.current);
    idleTimerRef.current = setTimeout(() => {
      isUserMoveRef.current = false;
      setIdleCamera({ center: { lat, lng: wrapLongitude(lng) }, zoom });
    }, CAMERA_IDLE_DELAY_MS);
  };

  // The first fix often arrives before the native map can take a move, so that move is repeated.
  const handleStyleLoaded = () => {
    setIsStyleLoaded(true);
    const target = lastTargetRef.current;
    if (target) cameraRef.current?.setCamera({ ...toCameraStop(target), animationDuration: 0 });
  };

  const ornamentBottom = bottomInset + spacing.sm;
  return (
    <View testID="mapbox-map" style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <MapView
        style={StyleSheet.absoluteFill}
        styleURL={isDark ? StyleURL.Dark : StyleURL.Street}
        projection="mercator"
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        // Android cannot clip a SurfaceView to rounded corners or fade it with its screen.
        surfaceView={false}
        logoPosition={{ bottom: ornamentBottom, left: spacing.md }}
        attributionPosition={{ bottom: ornamentBottom, left: spacing.md + LOGO_WIDTH_DP }}
        onCameraChanged={handleCameraChanged}
        onDidFinishLoadingStyle={handleStyleLoaded}
        // Also fires for a single failed tile, which leaves the pins on the style's background.
        onMapLoadingError={() => {
          if (!isStyleLoaded) onStyleFailure();
        }}
      >
        <Camera
          ref={cameraRef}
          defaultSettings={initialStop}
          minZoomLevel={MIN_CAMERA_ZOOM}
          maxZoomLevel={MAX_CAMERA_ZOOM}
        />
        <MapboxLayers {...layerProps} />
      </MapView>
      {isInteractive && <ScaleBar camera={idleCamera} bottom={bottomInset} />}
    </View>
  );
}
