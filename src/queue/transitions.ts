import type { QueueItem, SendError } from './queueItem';

export const MAX_ATTEMPTS = 8;
const RETRY_BASE_DELAY_MS = 30_000;
export const SENT_ITEM_RETENTION_MS = 24 * 60 * 60 * 1000;

/** Returns the delay that follows failed attempt number `attemptCount`, counted from 1. */
export function getRetryDelayMs(attemptCount: number): number {
  return RETRY_BASE_DELAY_MS * 2 ** (attemptCount - 1);
}

export function markUploading(item: QueueItem): QueueItem {
  return { ...item, state: 'uploading', nextAttemptAt: null };
}

export function markSent(item: QueueItem, now: number): QueueItem {
  return { ...item, state: 'sent', sentAt: now, lastError: null };
}

/** Queues `item` without a delay and keeps its attempt count. */
export function markQueued(item: QueueItem): QueueItem {
  return { ...item, state: 'queued', nextAttemptAt: null };
}

export function resetAttempts(item: QueueItem): QueueItem {
  return { ...markQueued(item), attempts: 0, lastError: null };
}

function countAttempt(item: QueueItem, now: number): QueueItem {
  const attempts = item.attempts + 1;
  if (attempts >= MAX_ATTEMPTS) return { ...item, attempts, state: 'failed' };
  return { ...item, attempts, nextAttemptAt: now + getRetryDelayMs(attempts) };
}

export function applySendError(item: QueueItem, error: SendError, now: number): QueueItem {
  const queuedItem = { ...markQueued(item), lastError: error };
  switch (error.type) {
    case 'transient':
      return countAttempt(queuedItem, now);
    case 'offline':
      // A captive portal can open without a network event, so the item is also retried on a timer.
      return { ...queuedItem, nextAttemptAt: now + RETRY_BASE_DELAY_MS };
    case 'unauthorised':
      return queuedItem;
    case 'mediaKeyUnavailable': {
      // A repeat counts as an attempt; otherwise the file would be uploaded in an endless loop.
      const restartedItem = { ...queuedItem, mediaKey: null };
      const isRepeat = item.lastError?.type === 'mediaKeyUnavailable';
      return isRepeat ? countAttempt(restartedItem, now) : restartedItem;
    }
    case 'refused':
      return { ...queuedItem, state: 'failed' };
  }
}

export function isExpired(item: QueueItem, now: number): boolean {
  return item.sentAt !== null && now - item.sentAt >= SENT_ITEM_RETENTION_MS;
}
