import type { MapFilter, Pin, PinType } from '@/api/map';

export const EMPTY_MAP_FILTER: MapFilter = { types: [], speciesTaxonId: null };

export function isFilterEmpty({ types, speciesTaxonId }: MapFilter): boolean {
  return types.length === 0 && speciesTaxonId === null;
}

export function matchesFilter(
  { types, speciesTaxonId }: MapFilter,
  pin: Pick<Pin, 'type' | 'speciesTaxonId'>,
): boolean {
  return (
    (types.length === 0 || types.includes(pin.type)) &&
    (speciesTaxonId === null || pin.speciesTaxonId === speciesTaxonId)
  );
}

export function toggleFilterType(filter: MapFilter, type: PinType): MapFilter {
  const otherTypes = filter.types.filter((selectedType) => selectedType !== type);
  return { ...filter, types: filter.types.includes(type) ? otherTypes : [...otherTypes, type] };
}
