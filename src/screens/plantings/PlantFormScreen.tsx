import { useTranslation } from 'react-i18next';

import { getFallbackCoordinate } from '@/components/forms/itemFormParams';
import { ItemDraftLoader } from '@/components/forms/ItemDraftLoader';
import { PlantForm } from '@/components/plantings/PlantForm';
import { plantDraftSchema } from '@/drafts/itemDrafts';
import type { RootScreenProps } from '@/navigation/types';

export function PlantFormScreen({ route: { params = {} } }: RootScreenProps<'PlantForm'>) {
  const { t } = useTranslation('plantings');
  return (
    <ItemDraftLoader
      kind="plant"
      title={t(params.queueItemId ? 'form.editTitle' : 'form.title')}
      queueItemId={params.queueItemId}
      draftSchema={plantDraftSchema}
    >
      {(context) => (
        <PlantForm context={context} fallbackCoordinate={getFallbackCoordinate(params)} />
      )}
    </ItemDraftLoader>
  );
}
