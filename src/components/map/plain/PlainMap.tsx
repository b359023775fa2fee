import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { MapViewProps } from '@/services';

import { ScaleBar } from '../ScaleBar';
import { CoastlineLayer, MAX_COASTLINE_ZOOM } from './CoastlineLayer';
import { createMapGesture } from './createMapGesture';
import { GridBackground } from './GridBackground';
import { PlainMarkers } from './PlainMarkers';
import { type AnimatedCamera, useAnimatedCamera } from './useAnimatedCamera';

interface MapCanvasProps extends Omit<MapViewProps, 'ref' | 'initialCamera' | 'onViewportChange'> {
  camera: AnimatedCamera;
  /** Drawn between the grid and the markers. */
  children?: ReactNode;
}

export function MapCanvas({
  camera,
  children,
  isInteractive = true,
  bottomInset = 0,
  onGestureStart,
  ...markerProps
}: MapCanvasProps) {
  const canvas = (
    <View testID="map" collapsable={false} style={styles.canvas} onLayout={camera.handleLayout}>
      <GridBackground camera={camera} />
      {camera.size.width > 0 && camera.idleCamera.zoom < MAX_COASTLINE_ZOOM && (
        <CoastlineLayer camera={camera} />
      )}
      {children}
      <PlainMarkers values={camera.values} {...markerProps} />
      {isInteractive && <ScaleBar camera={camera.idleCamera} bottom={bottomInset} />}
    </View>
  );
  if (!isInteractive) return canvas;
  return (
    <GestureDetector gesture={createMapGesture(camera, onGestureStart)}>{canvas}</GestureDetector>
  );
}

/** The map without tiles: pins on a grid. It needs neither a token nor a connection. */
export function PlainMap({ ref, initialCamera, onViewportChange, ...canvasProps }: MapViewProps) {
  const camera = useAnimatedCamera({ ref, initialCamera, onViewportChange });
  return <MapCanvas camera={camera} {...canvasProps} />;
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
