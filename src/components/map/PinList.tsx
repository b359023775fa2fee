import { ListGroup, ListRow } from '@/components/base';
import { useFormat } from '@/hooks';
import { usePinAppearance } from '@/hooks/map/usePinAppearance';
import type { MapPin } from '@/map/mapPins';

import { PinImage } from './PinImage';

interface PinListProps {
  pins: readonly (MapPin & { distanceMetres?: number })[];
  onPinPress: (pin: MapPin) => void;
}

export function PinList({ pins, onPinPress }: PinListProps) {
  const { formatDistance } = useFormat();
  const getPinAppearance = usePinAppearance();
  return (
    <ListGroup>
      {pins.map((pin) => {
        const { imageName, title, missionLabel } = getPinAppearance(pin);
        return (
          <ListRow
            key={pin.id}
            leading={<PinImage name={imageName} scale={0.8} />}
            title={title}
            subtitle={missionLabel}
            value={
              pin.distanceMetres === undefined ? undefined : formatDistance(pin.distanceMetres)
            }
            onPress={() => onPinPress(pin)}
          />
        );
      })}
    </ListGroup>
  );
}
