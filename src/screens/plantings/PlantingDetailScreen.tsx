import { useTranslation } from 'react-i18next';

import { deletePlanting } from '@/api/plantings';
import { Notice, Text } from '@/components/base';
import { ItemDetailLayout } from '@/components/details/ItemDetailLayout';
import { ItemDetailLoader } from '@/components/details/ItemDetailLoader';
import { MissionCard } from '@/components/details/MissionCard';
import { useApiClient, useFormat } from '@/hooks';
import { type PlantingView, usePlantingQuery } from '@/hooks/plantings/usePlantingQuery';
import { useSpeciesCatalogue } from '@/hooks/species/useSpeciesCatalogue';
import { useConfirmedDeletion } from '@/hooks/useConfirmedDeletion';
import type { RootScreenProps } from '@/navigation/types';

export function PlantingDetailScreen({ navigation, route }: RootScreenProps<'PlantingDetail'>) {
  const { plantingId } = route.params;
  const { t } = useTranslation('plantings');
  const client = useApiClient();
  const { formatCalendarDate } = useFormat();
  const { getSpecies, getSpeciesName } = useSpeciesCatalogue();
  const { query, unsentItem } = usePlantingQuery(plantingId);
  const species = getSpecies(query.data?.speciesTaxonId);
  const deleteAction = useConfirmedDeletion({
    texts: t('delete', { returnObjects: true }),
    deleteItem: () => deletePlanting(client, plantingId),
    onDeleted: navigation.goBack,
  });

  function describeOrigin({ author, isOwn, plantedOn }: PlantingView): string {
    const date = formatCalendarDate(plantedOn);
    if (isOwn) return t('detail.plantedByYou', { date });
    const name = author?.displayName;
    return name ? t('detail.plantedBy', { name, date }) : t('detail.plantedOn', { date });
  }

  return (
    <ItemDetailLoader screenTitle={t('detail.title')} query={query}>
      {(planting) => (
        <ItemDetailLayout
          screenTitle={t('detail.title')}
          record={planting}
          sharedItem={{
            type: 'planting',
            id: planting.id,
            title: getSpeciesName(planting.speciesTaxonId) ?? planting.speciesName,
            description: t('detail.plantedOn', { date: formatCalendarDate(planting.plantedOn) }),
            photoKey: planting.photoKey,
            crownForm: species?.crownForm,
          }}
          artName="planting"
          subtitle={
            <>
              {species && (
                <Text variant="caption" isItalic>
                  {species.scientificName}
                </Text>
              )}
              <Text variant="caption">{describeOrigin(planting)}</Text>
            </>
          }
          isOnMap
          unsentItem={unsentItem}
          deleteAction={deleteAction}
        >
          <MissionCard
            icon="sprout"
            tone="planting"
            title={t('detail.mission')}
            description={t('detail.missionDescription')}
          />
          {planting.co2KgPerYear !== undefined && (
            <Notice
              tone="planting"
              icon="molecule-co2"
              message={t('detail.co2', { kilograms: planting.co2KgPerYear })}
            />
          )}
        </ItemDetailLayout>
      )}
    </ItemDetailLoader>
  );
}
