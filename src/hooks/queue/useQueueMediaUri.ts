import { getMediaUrl } from '@/api/media';
import type { QueueItem } from '@/queue';
import { useServices } from '@/services';

/** Returns the item's local file, or the server's copy once the local one is deleted. */
export function useQueueMediaUri(item: QueueItem | undefined): string | undefined {
  const { config, mediaFiles } = useServices();
  if (!item) return undefined;
  return item.state === 'sent' && item.mediaKey
    ? getMediaUrl(config.apiUrl, item.mediaKey)
    : mediaFiles.resolveUri(item.mediaPath);
}

/** Returns the photo that an edit of `item` starts with, unless the item has lost its file. */
export function useEditedPhotoUri(item: QueueItem | undefined): string | undefined {
  return useQueueMediaUri(item?.lastError?.code === 'MEDIA_FILE_MISSING' ? undefined : item);
}
