import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PinImageName } from '@/components/art';
import { Button, Field, FullScreenModal, IconButton, Screen, Text } from '@/components/base';
import {
  type Coordinate,
  formatCoordinate,
  isZeroCoordinate,
  parseCoordinate,
} from '@/geo/coordinate';
import { type MapCamera, PLACEMENT_ZOOM, STREET_ZOOM, WORLD_CAMERA } from '@/geo/viewport';
import { mapSnapshotOptions } from '@/hooks/map/mapQueries';
import { useMapMarkers } from '@/hooks/map/useMapMarkers';
import { useUserLocation } from '@/hooks/map/useUserLocation';
import { type MapHandle, useServices } from '@/services';
import { createStyles } from '@/styles';

import { PIN_TIP_MARGINS, PinImage } from './PinImage';

/** In a wider view the pin's tip covers more than about 20 m. */
const MIN_CONFIRM_ZOOM = 12;

/** Sets the moving pin apart from the others. */
const PIN_SCALE = 1.5;

interface PinPlacementModalProps {
  isVisible: boolean;
  /** Without it the map opens at the device's position, the last viewed map or the whole world. */
  initialCoordinate: Coordinate | null;
  pinImageName?: PinImageName;
  title?: string;
  /** Does not close the modal. */
  onConfirm: (coordinate: Coordinate) => void;
  onCancel: () => void;
}

export function PinPlacementModal({ isVisible, ...placementProps }: PinPlacementModalProps) {
  return (
    <FullScreenModal isVisible={isVisible} onClose={placementProps.onCancel}>
      <PinPlacement {...placementProps} />
    </FullScreenModal>
  );
}

function PinPlacement({
  initialCoordinate,
  pinImageName = 'unknown',
  title,
  onConfirm,
  onCancel,
}: Omit<PinPlacementModalProps, 'isVisible'>) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { MapView } = useServices().mapRenderer;
  const { data: snapshot } = useQuery(mapSnapshotOptions);
  const { userLocation } = useUserLocation(true);
  const mapRef = useRef<MapHandle>(null);
  const hasPositionRef = useRef(initialCoordinate !== null);

  const [camera, setCamera] = useState<MapCamera>(() =>
    initialCoordinate
      ? { center: initialCoordinate, zoom: PLACEMENT_ZOOM }
      : (snapshot?.camera ?? WORLD_CAMERA),
  );
  const [isMoving, setIsMoving] = useState(false);
  // Null while the field shows the map's centre.
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isErrorVisible, setIsErrorVisible] = useState(false);

  // Without tiles, the cached pins are the only landmarks.
  const landmarkPins = camera.zoom >= STREET_ZOOM ? snapshot?.contents.pins : undefined;
  const { markers } = useMapMarkers(
    useMemo(() => ({ pins: landmarkPins ?? [], clusters: [] }), [landmarkPins]),
  );

  useEffect(() => {
    if (!userLocation || hasPositionRef.current) return;
    hasPositionRef.current = true;
    mapRef.current?.moveCamera({ center: userLocation, zoom: STREET_ZOOM });
  }, [userLocation]);

  const moveCamera = (target: MapCamera) => {
    hasPositionRef.current = true;
    mapRef.current?.moveCamera(target);
  };
  const showTypedCoordinate = () => {
    const center = typedText === null ? null : parseCoordinate(typedText);
    if (center) moveCamera({ center, zoom: PLACEMENT_ZOOM });
    setIsErrorVisible(typedText !== null && !center);
  };
  const confirmPosition = () => {
    const coordinate = typedText === null ? camera.center : parseCoordinate(typedText);
    if (!coordinate || isZeroCoordinate(coordinate)) setIsErrorVisible(true);
    else onConfirm({ lat: coordinate.lat, lng: coordinate.lng });
  };

  const needsZoom = typedText === null && camera.zoom < MIN_CONFIRM_ZOOM;
  return (
    <Screen
      title={title ?? t('placement.title')}
      leading="close"
      onLeadingPress={onCancel}
      isScrollable={false}
      hasPadding={false}
      footer={
        <>
          <Field
            label={t('placement.coordinates')}
            isLabelHidden
            icon="map-marker-outline"
            value={typedText ?? formatCoordinate(camera.center)}
            error={isErrorVisible ? t('placement.invalidCoordinates') : undefined}
            onChangeText={(text) => {
              hasPositionRef.current = true;
              setTypedText(text);
              setIsErrorVisible(false);
            }}
            onSubmitEditing={showTypedCoordinate}
            keyboardType="numbers-and-punctuation"
            returnKeyType="go"
            maxFontSizeMultiplier={1.4}
            selectTextOnFocus
            autoCorrect={false}
          />
          <Button
            label={t('placement.confirm')}
            icon="check"
            isDisabled={needsZoom || isMoving}
            onPress={confirmPosition}
          />
        </>
      }
    >
      <View style={styles.map}>
        <MapView
          ref={mapRef}
          initialCamera={camera}
          markers={markers}
          userLocation={userLocation}
          onGestureStart={() => {
            hasPositionRef.current = true;
            setIsMoving(true);
            setTypedText(null);
            setIsErrorVisible(false);
          }}
          onViewportChange={(viewport) => {
            setCamera(viewport);
            setIsMoving(false);
          }}
        />
        <View style={styles.pin}>
          <PinImage name={pinImageName} scale={PIN_SCALE} />
        </View>
        <View style={styles.hint}>
          <Text variant="captionStrong" color="onDeep" align="center" maxFontSizeMultiplier={1.3}>
            {t(needsZoom ? 'placement.zoomHint' : 'placement.hint')}
          </Text>
        </View>
        <View style={styles.controls}>
          <IconButton
            icon="plus"
            variant="floating"
            accessibilityLabel={t('zoomIn')}
            onPress={() => moveCamera({ ...camera, zoom: camera.zoom + 1 })}
          />
          <IconButton
            icon="minus"
            variant="floating"
            accessibilityLabel={t('zoomOut')}
            onPress={() => moveCamera({ ...camera, zoom: camera.zoom - 1 })}
          />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  map: {
    flex: 1,
    overflow: 'hidden',
    marginBottom: spacing.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  pin: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: PIN_TIP_MARGINS.marginLeft * PIN_SCALE,
    marginTop: PIN_TIP_MARGINS.marginTop * PIN_SCALE,
    pointerEvents: 'none',
  },
  hint: {
    alignSelf: 'center',
    margin: spacing.ms,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.darkGlass,
    pointerEvents: 'none',
  },
  controls: { position: 'absolute', right: spacing.md, bottom: 48, gap: spacing.sm },
}));
