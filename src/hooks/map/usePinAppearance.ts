import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getTreePinImageName, type PinImageName } from '@/components/art';
import { useSpeciesCatalogue } from '@/hooks/species/useSpeciesCatalogue';
import type { MapPin } from '@/map/mapPins';

export interface PinAppearance {
  imageName: PinImageName;
  title: string;
  missionLabel: string;
}

export function usePinAppearance(): (pin: MapPin) => PinAppearance {
  const { t } = useTranslation(['map', 'reports', 'species']);
  const { getSpecies, getSpeciesName } = useSpeciesCatalogue();

  return useCallback(
    ({ type, mission, speciesTaxonId, reportType, isGuarded }) => {
      const treeImageName = getTreePinImageName(
        getSpecies(speciesTaxonId)?.crownForm ?? null,
        isGuarded,
      );
      const imageName = reportType ?? (type === 'planting' ? 'planting' : treeImageName);
      const genericTitle = type === 'planting' ? t('planting') : t('species:tree');
      return {
        imageName: mission === 'queued' ? 'queued' : imageName,
        title: reportType
          ? t(`reports:types.${reportType}.title`)
          : (getSpeciesName(speciesTaxonId) ?? genericTitle),
        missionLabel: t(`missions.${mission}`),
      };
    },
    [getSpecies, getSpeciesName, t],
  );
}
