import type { Services } from '@/services/services';
import { createSessionClient } from '@/session/createSessionClient';

import { classifySendError } from './classifySendError';
import { putRecord, type StoredRecord, uploadMedia } from './itemRequests';
import type { ItemStore } from './itemStore';
import type { QueueItem, SendError } from './queueItem';
import { applySendError, markSent, markUploading } from './transitions';

export type QueueServices = Pick<
  Services,
  | 'appState'
  | 'clock'
  | 'config'
  | 'crashReporter'
  | 'idGenerator'
  | 'mediaFiles'
  | 'network'
  | 'storage'
  | 'transport'
>;

export type SendResult =
  | { item: QueueItem; record: StoredRecord; error?: undefined }
  | { item: QueueItem; record?: undefined; error: SendError };

const UNEXPECTED_ERROR: SendError = {
  type: 'transient',
  code: 'QUEUE_SEND_FAILED',
  message: 'Sending raised an unexpected error',
  status: null,
};

/**
 * Runs both upload stages for `queuedItem` and stores each state. Never rejects. Both stages use
 * `token`, so an account switch between them cannot send the item under another account.
 */
export async function sendItem(
  services: QueueServices,
  store: ItemStore,
  token: string,
  queuedItem: QueueItem,
): Promise<SendResult> {
  const { clock, crashReporter, mediaFiles, network } = services;
  const client = createSessionClient(services, token);
  // A failed write costs only a repeated request after a restart, so sending continues. That
  // keeps the queue working on a full disk, where sending is what frees space.
  const saveItem = (item: QueueItem) => store.updateItem(item).catch(crashReporter.reportError);

  let item = markUploading(queuedItem);
  try {
    await saveItem(item);
    const mediaKey = item.mediaKey ?? (await uploadMedia(client, mediaFiles, item));
    item = { ...item, mediaKey };
    await saveItem(item);
    const record = await putRecord(client, item, mediaKey);
    item = markSent(item, clock.now());
    await saveItem(item);
    const mediaUri = mediaFiles.resolveUri(item.mediaPath);
    await mediaFiles.deleteFile(mediaUri).catch(crashReporter.reportError);
    return { item, record };
  } catch (cause) {
    const connectionType = await network.getConnectionType().catch(() => 'offline' as const);
    const classifiedError = classifySendError(cause, connectionType);
    if (!classifiedError) crashReporter.reportError(cause);
    const error = classifiedError ?? UNEXPECTED_ERROR;
    item = applySendError(item, error, clock.now());
    await saveItem(item);
    return { item, error };
  }
}
