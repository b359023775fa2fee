import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks';
import { useSpeciesCatalogue } from '@/hooks/species/useSpeciesCatalogue';
import type { QueueItem } from '@/queue';

export function useItemTitle(item: QueueItem): string {
  const { t } = useTranslation(['queue', 'reports']);
  const { formatDuration } = useFormat();
  const { getSpeciesName } = useSpeciesCatalogue();

  switch (item.kind) {
    case 'scan': {
      const { isSpeciesUnknown, speciesTaxonId, existingTreeId } = item.payload;
      if (isSpeciesUnknown) return t('unknownSpecies');
      const isPending = !speciesTaxonId && !existingTreeId && item.state !== 'sent';
      return getSpeciesName(speciesTaxonId) ?? t(isPending ? 'speciesPending' : 'newTree');
    }
    case 'report':
      return t(`reports:types.${item.payload.type}.title`);
    case 'plant':
      return getSpeciesName(item.payload.speciesTaxonId) ?? item.payload.speciesName;
    case 'story': {
      const treeName = getSpeciesName(item.payload.speciesTaxonId) ?? t('tree');
      return `${treeName}, ${formatDuration(item.payload.durationSec)}`;
    }
  }
}
