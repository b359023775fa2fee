import type { ConnectionType } from '@/services/network';

import { getParentTreeId, type QueueItem } from './queueItem';
import { getRetryDelayMs, MAX_ATTEMPTS } from './transitions';

export interface SendConditions {
  connectionType: ConnectionType;
  photosOnMobileData: boolean;
}

export interface QueueSnapshot extends SendConditions {
  /** The signed-in account's items, oldest first. */
  items: readonly QueueItem[];
  /** False until the stored items have been read. */
  isLoaded: boolean;
}

export type ItemStatus =
  | 'ready'
  | 'uploading'
  | 'sent'
  | 'waitingForConnection'
  | 'waitingForWifi'
  | 'waitingForTree'
  | 'waitingForRetry'
  /** The last attempt has failed. */
  | 'exhausted'
  | 'refused';

/** Applies to uploads and to recognition alike. */
export function canSendScanPhoto({ connectionType, photosOnMobileData }: SendConditions): boolean {
  return connectionType === 'wifi' || (connectionType === 'mobile' && photosOnMobileData);
}

function isWaitingForWifi(item: QueueItem, conditions: SendConditions): boolean {
  const hasScanPhotoToUpload = item.kind === 'scan' && item.mediaKey === null;
  return hasScanPhotoToUpload && !item.isMobileDataAllowed && !canSendScanPhoto(conditions);
}

function isWaitingForTree(item: QueueItem, items: readonly QueueItem[]): boolean {
  const treeId = getParentTreeId(item);
  return treeId !== null && items.some(({ id, state }) => id === treeId && state !== 'sent');
}

function isRetryDelayRunning({ nextAttemptAt }: QueueItem, now: number): boolean {
  if (nextAttemptAt === null) return false;
  // A remainder far above the longest delay means that the device's clock was set back.
  const remainingMs = nextAttemptAt - now;
  return remainingMs > 0 && remainingMs <= getRetryDelayMs(MAX_ATTEMPTS);
}

/** Explains the state of `item`. The queue sends exactly the items whose status is `ready`. */
export function getItemStatus(item: QueueItem, snapshot: QueueSnapshot, now: number): ItemStatus {
  if (item.state === 'sent' || item.state === 'uploading') return item.state;
  if (item.state === 'failed') return item.lastError?.type === 'refused' ? 'refused' : 'exhausted';
  if (isWaitingForTree(item, snapshot.items)) return 'waitingForTree';
  if (snapshot.connectionType === 'offline') return 'waitingForConnection';
  if (isWaitingForWifi(item, snapshot)) return 'waitingForWifi';
  if (!isRetryDelayRunning(item, now)) return 'ready';
  return item.lastError?.type === 'offline' ? 'waitingForConnection' : 'waitingForRetry';
}
