import { useTranslation } from 'react-i18next';

import type { TreeSummary } from '@/api/trees';
import { useSpeciesCatalogue } from '@/hooks/species/useSpeciesCatalogue';

export type TreeSpeciesFields = Partial<
  Pick<TreeSummary, 'speciesTaxonId' | 'speciesName' | 'speciesState'>
>;

/** Returns a function that names a tree in the app's language, with or without a species. */
export function useTreeName(): (tree: TreeSpeciesFields) => string {
  const { t } = useTranslation('species');
  const { getSpeciesName } = useSpeciesCatalogue();
  return ({ speciesTaxonId, speciesName, speciesState }) =>
    getSpeciesName(speciesTaxonId) ??
    speciesName ??
    (speciesTaxonId ? t('tree') : t(speciesState === 'pending' ? 'pending' : 'unknownTree'));
}
