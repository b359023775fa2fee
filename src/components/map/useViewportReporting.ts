import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { MapCamera, ViewSize } from '@/geo/viewport';
import type { MapViewProps } from '@/services';

interface ViewportReporting {
  size: ViewSize;
  /** The camera when it was last idle. */
  idleCamera: MapCamera;
  setIdleCamera: (camera: MapCamera) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Calls `onViewportChange` for a renderer whenever its size or its idle camera is set. */
export function useViewportReporting({
  initialCamera,
  onViewportChange,
}: Pick<MapViewProps, 'initialCamera' | 'onViewportChange'>): ViewportReporting {
  const [size, setSize] = useState<ViewSize>({ width: 0, height: 0 });
  const [idleCamera, setIdleCamera] = useState(initialCamera);

  const reportViewport = useEffectEvent(() => onViewportChange?.({ ...idleCamera, ...size }));
  useEffect(() => {
    if (size.width > 0) reportViewport();
  }, [idleCamera, size]);

  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that another one covers can report an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);

  return { size, idleCamera, setIdleCamera, handleLayout };
}
