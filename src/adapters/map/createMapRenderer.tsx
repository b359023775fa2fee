import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';

import { PlainMap } from '@/components/map/plain/PlainMap';
import { plainMapRenderer } from '@/components/map/plain/plainMapRenderer';
import { type MapHandle, type MapRenderer, type MapViewProps, useServices } from '@/services';

import { MapboxMap } from './MapboxMap';

/** Resolves with false when the SDK refuses to start. */
async function initialiseMapbox(accessToken: string): Promise<boolean> {
  try {
    await setAccessToken(accessToken);
    // On Android this constructs a map view, which throws without a token.
    setTelemetryEnabled(false);
    return true;
  } catch {
    return false;
  }
}

/** Uses Mapbox when there is a token and its style loads, and the plain map otherwise. */
export function createMapRenderer(accessToken: string | undefined): MapRenderer {
  if (!accessToken) return plainMapRenderer;
  const initialisation = initialiseMapbox(accessToken);

  function MapWithFallback({ ref, initialCamera, onViewportChange, ...mapProps }: MapViewProps) {
    const { network } = useServices();
    const mapRef = useRef<MapHandle>(null);
    const [isSdkReady, setIsSdkReady] = useState<boolean | null>(null);
    const [hasStyleFailed, setHasStyleFailed] = useState(false);
    // The renderer that takes over starts where the other one stopped.
    const [camera, setCamera] = useState(initialCamera);

    useEffect(() => void initialisation.then(setIsSdkReady), []);
    useEffect(
      () =>
        network.subscribe((connectionType) => {
          if (connectionType !== 'offline') setHasStyleFailed(false);
        }),
      [network],
    );
    useImperativeHandle(
      ref,
      () => ({
        moveCamera(target) {
          setCamera(target);
          mapRef.current?.moveCamera(target);
        },
      }),
      [],
    );

    if (isSdkReady === null) return null;
    const sharedProps: MapViewProps = {
      ...mapProps,
      ref: mapRef,
      initialCamera: camera,
      onViewportChange: (viewport) => {
        setCamera(viewport);
        onViewportChange?.(viewport);
      },
    };
    if (!isSdkReady || hasStyleFailed) return <PlainMap {...sharedProps} />;
    return <MapboxMap {...sharedProps} onStyleFailure={() => setHasStyleFailed(true)} />;
  }

  return { MapView: MapWithFallback };
}
