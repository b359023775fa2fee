import type { QueueItem } from '@/queue';
import { useServices } from '@/services';

/** Returns the item's local file, or the server's copy once the local one is deleted. */
export function useQueueMediaUri(item: QueueItem | undefined): string | undefined {
  const { config, mediaFiles } = useServices();
  if (!item) return undefined;
  return item.state === 'sent'
    ? `${config.apiUrl}/media/${item.mediaKey}`
    : mediaFiles.resolveUri(item.mediaPath);
}
