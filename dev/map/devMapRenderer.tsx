import type { WheelEvent } from 'react';

import { MapCanvas } from '@/components/map/plain/PlainMap';
import { useAnimatedCamera, zoomCamera } from '@/components/map/plain/useAnimatedCamera';
import type { MapRenderer, MapViewProps } from '@/services';

import { TownLayer } from './TownLayer';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 250;

/** The plain map over the seeded town's streets, with the mouse wheel in place of a pinch. */
function DevMap({ ref, initialCamera, onViewportChange, ...canvasProps }: MapViewProps) {
  const camera = useAnimatedCamera({ ref, initialCamera, onViewportChange });

  const handleWheel = ({ currentTarget, clientX, clientY, deltaY }: WheelEvent) => {
    if (canvasProps.isInteractive === false) return;
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    const focalOffset = { x: clientX - left - width / 2, y: clientY - top - height / 2 };
    canvasProps.onGestureStart?.();
    camera.restartIdleTimer();
    zoomCamera(camera.values, -deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL, focalOffset);
  };

  return (
    <div style={{ position: 'absolute', inset: 0 }} onWheel={handleWheel}>
      <MapCanvas camera={camera} {...canvasProps}>
        {camera.size.width > 0 && <TownLayer values={camera.values} size={camera.size} />}
      </MapCanvas>
    </div>
  );
}

export const devMapRenderer: MapRenderer = { MapView: DevMap };
