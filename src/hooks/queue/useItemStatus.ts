import { useNow } from '@/hooks';
import { getItemStatus, type ItemStatus, type QueueItem } from '@/queue';

import { useQueueSnapshot } from './useUploadQueue';

const STATUS_REFRESH_INTERVAL_MS = 30_000;

export function useItemStatus(item: QueueItem): ItemStatus {
  return getItemStatus(item, useQueueSnapshot(), useNow(STATUS_REFRESH_INTERVAL_MS));
}
