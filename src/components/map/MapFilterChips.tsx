import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapFilter } from '@/api/map';
import { Chip, ChipRow } from '@/components/base';
import { SpeciesPickerModal } from '@/components/species/SpeciesPickerModal';
import { useSpeciesCatalogue } from '@/hooks/species/useSpeciesCatalogue';
import { toggleFilterType } from '@/map/mapFilter';

const TYPE_CHIPS = [
  { type: 'tree', icon: 'tree', iconColor: 'primary' },
  { type: 'report', icon: 'alert', iconColor: 'report' },
  { type: 'planting', icon: 'sprout', iconColor: 'planting' },
] as const;

interface MapFilterChipsProps {
  filter: MapFilter;
  onChange: (filter: MapFilter) => void;
}

export function MapFilterChips({ filter, onChange }: MapFilterChipsProps) {
  const { t } = useTranslation('map');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const speciesName = useSpeciesCatalogue().getSpeciesName(filter.speciesTaxonId);

  return (
    <>
      <ChipRow isInsidePadding={false}>
        {speciesName && (
          <Chip
            isFloating
            isSelected
            label={speciesName}
            trailingIcon="close"
            onPress={() => onChange({ ...filter, speciesTaxonId: null })}
          />
        )}
        {TYPE_CHIPS.map(({ type, ...iconProps }) => (
          <Chip
            key={type}
            isFloating
            label={t(`filter.${type}`)}
            isSelected={filter.types.includes(type)}
            onPress={() => onChange(toggleFilterType(filter, type))}
            {...iconProps}
          />
        ))}
        <Chip
          isFloating
          label={t('filter.species')}
          trailingIcon="chevron-down"
          onPress={() => setIsPickerVisible(true)}
        />
      </ChipRow>
      <SpeciesPickerModal
        isVisible={isPickerVisible}
        title={t('filter.speciesTitle')}
        onSelect={({ taxonId }) => {
          setIsPickerVisible(false);
          onChange({ ...filter, speciesTaxonId: taxonId });
        }}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
