import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks';
import type { PinLayout } from '@/map/mapPins';
import type { MapCluster, MapMarker } from '@/services';

import { usePinAppearance } from './usePinAppearance';

/** Turns the laid-out pins into what a `MapRenderer` draws. */
export function useMapMarkers(layout: PinLayout): { markers: MapMarker[]; clusters: MapCluster[] } {
  const { t } = useTranslation('map');
  const { formatNumber } = useFormat();
  const getPinAppearance = usePinAppearance();

  return useMemo(() => {
    const formatCount = (count: number) => {
      if (count < 1000) return formatNumber(count);
      if (count < 999_500) return `${formatNumber(count / 1000, count < 10_000 ? 1 : 0)}k`;
      return `${formatNumber(count / 1_000_000)}M`;
    };
    return {
      markers: layout.pins.map((pin) => {
        const { imageName, title, missionLabel } = getPinAppearance(pin);
        const coordinate = { lat: pin.lat, lng: pin.lng };
        return {
          id: pin.id,
          coordinate,
          imageName,
          accessibilityLabel: `${title}, ${missionLabel}`,
        };
      }),
      clusters: layout.clusters.map(({ id, coordinate, pinCount }) => ({
        id,
        coordinate,
        countLabel: formatCount(pinCount),
        accessibilityLabel: t('cluster', { count: pinCount }),
      })),
    };
  }, [formatNumber, getPinAppearance, layout, t]);
}
