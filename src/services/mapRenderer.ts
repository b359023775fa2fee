import type { ComponentType, Ref } from 'react';

import type { PinImageName } from '@/components/art';
import type { Coordinate } from '@/geo/coordinate';
import type { MapCamera, MapViewport } from '@/geo/viewport';

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  imageName: PinImageName;
  accessibilityLabel: string;
}

export interface MapCluster {
  id: string;
  coordinate: Coordinate;
  /** The number of pins, abbreviated to fit the circle. */
  countLabel: string;
  accessibilityLabel: string;
}

export interface MapHandle {
  moveCamera(camera: MapCamera): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  /** Read on mount only. Later moves go through `MapHandle.moveCamera`. */
  initialCamera: MapCamera;
  markers?: readonly MapMarker[];
  clusters?: readonly MapCluster[];
  userLocation?: (Coordinate & { accuracyMetres: number }) | null;
  /** False disables gestures and the scale bar, for previews. Default: true. */
  isInteractive?: boolean;
  /** Height in dp that the screen's controls cover. The scale bar and attribution sit above it. */
  bottomInset?: number;
  /** Called after the first layout and whenever the camera comes to rest. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** Called when the user starts to pan or zoom, never for `moveCamera`. */
  onGestureStart?: () => void;
  onMarkerPress?: (markerId: string) => void;
  onClusterPress?: (clusterId: string) => void;
}

/** Draws a north-up Web Mercator map that fills its parent. */
export interface MapRenderer {
  MapView: ComponentType<MapViewProps>;
}
