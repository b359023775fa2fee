export { formatCapturedAt } from './capturedAt';
export type { NewQueueItem, QueueItemEdit } from './itemCommands';
export { canSendScanPhoto, getItemStatus, type ItemStatus, type QueueSnapshot } from './itemStatus';
export {
  getParentTreeId,
  type QueueItem,
  type QueueItemContent,
  type QueueItemKind,
  type QueueItemOfKind,
  REPORT_TYPES,
} from './queueItem';
export type { SendResult } from './sendItem';
export { sendQueueInBackground } from './sendQueueInBackground';
export { getUploadQueue, type UploadQueue } from './uploadQueue';
