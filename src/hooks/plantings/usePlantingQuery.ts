import { fetchPlanting, type Planting } from '@/api/plantings';
import { useApiClient } from '@/hooks';
import { type RecordQuery, useRecordQuery } from '@/hooks/queue/useRecordQuery';
import type { QueueItem } from '@/queue';

/** Only the server knows the CO2 estimate. */
export type PlantingView = Omit<Planting, 'co2KgPerYear'> & Partial<Pick<Planting, 'co2KgPerYear'>>;

function convertQueueItem(item: QueueItem): PlantingView | undefined {
  if (item.kind !== 'plant') return undefined;
  return {
    ...item.payload,
    id: item.id,
    photoKey: item.mediaKey,
    mission: 'newlyPlanted',
    createdAt: item.payload.capturedAt,
    createdBy: item.ownerId,
    isOwn: true,
    isHidden: false,
    author: null,
    award: null,
  };
}

export function usePlantingQuery(plantingId: string): RecordQuery<PlantingView> {
  const client = useApiClient();
  return useRecordQuery<PlantingView>({
    queryName: 'planting',
    recordId: plantingId,
    fetchRecord: () => fetchPlanting(client, plantingId),
    convertQueueItem,
  });
}
