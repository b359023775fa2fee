import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Text } from '@/components/base';
import { PinPlacementModal } from '@/components/map/PinPlacementModal';
import type { Coordinate } from '@/geo/coordinate';
import { useItemLocation } from '@/hooks/map/useItemLocation';

import { CityChoices } from './CityChoices';

/** Takes a position from the device or from a pin, then has the user confirm a city near it. */
export function HomeAreaPicker({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation('onboarding');
  const [position, setPosition] = useState<Coordinate | null>(null);
  const [isLocating, setIsLocating] = useState(false);
  const [isPlacingPin, setIsPlacingPin] = useState(false);

  return (
    <>
      {position ? (
        <CityChoices
          key={`${position.lat},${position.lng}`}
          position={position}
          onSaved={onSaved}
        />
      ) : (
        <>
          <Text variant="caption">{t('homeArea.reason')}</Text>
          {isLocating ? (
            <DeviceLocator onLocated={setPosition} />
          ) : (
            <Button
              label={t('homeArea.useLocation')}
              icon="crosshairs-gps"
              onPress={() => setIsLocating(true)}
            />
          )}
        </>
      )}
      <Button
        label={t(position ? 'homeArea.changePin' : 'homeArea.placePin')}
        icon="map-marker-outline"
        variant="secondary"
        onPress={() => setIsPlacingPin(true)}
      />
      <PinPlacementModal
        isVisible={isPlacingPin}
        title={t('homeArea.pinTitle')}
        initialCoordinate={position}
        onCancel={() => setIsPlacingPin(false)}
        onConfirm={(coordinate) => {
          setPosition(coordinate);
          setIsPlacingPin(false);
        }}
      />
    </>
  );
}

/** Mounting it asks for the location permission. An approximate fix is enough for a home area. */
function DeviceLocator({ onLocated }: { onLocated: (position: Coordinate) => void }) {
  const { t } = useTranslation('onboarding');
  const { location, status } = useItemLocation();

  useEffect(() => {
    if (location) onLocated({ lat: location.lat, lng: location.lng });
  }, [location, onLocated]);

  const hasFailed = status === 'denied' || status === 'unavailable';
  return (
    <Notice
      tone={hasFailed ? 'reward' : 'primary'}
      icon={hasFailed ? 'crosshairs-off' : 'crosshairs-gps'}
      message={t(hasFailed ? `homeArea.${status}` : 'homeArea.locating')}
    />
  );
}
