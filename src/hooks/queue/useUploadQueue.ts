import { useMemo, useSyncExternalStore } from 'react';

import {
  canSendScanPhoto,
  getUploadQueue,
  type QueueItem,
  type QueueSnapshot,
  type UploadQueue,
} from '@/queue';
import { useServices } from '@/services';

export function useUploadQueue(): UploadQueue {
  return getUploadQueue(useServices());
}

/** `selectValue` must return a primitive or a part of the snapshot, never a new object. */
function useQueueValue<Value>(selectValue: (snapshot: QueueSnapshot) => Value): Value {
  const queue = useUploadQueue();
  return useSyncExternalStore(queue.subscribe, () => selectValue(queue.getSnapshot()));
}

export function useIsQueueLoaded(): boolean {
  return useQueueValue(({ isLoaded }) => isLoaded);
}

export function useQueueSnapshot(): QueueSnapshot {
  return useQueueValue((snapshot) => snapshot);
}

/** Returns the account's items, newest first, including those sent in the last 24 hours. */
export function useQueueItems(): QueueItem[] {
  const items = useQueueValue((snapshot) => snapshot.items);
  return useMemo(() => [...items].reverse(), [items]);
}

export function useUnsentItems(): QueueItem[] {
  const items = useQueueItems();
  return useMemo(() => items.filter(({ state }) => state !== 'sent'), [items]);
}

export function usePendingCount(): number {
  return useQueueValue(({ items }) => items.filter(({ state }) => state !== 'sent').length);
}

export function useQueueItem(itemId: string | undefined): QueueItem | undefined {
  return useQueueValue(({ items }) => items.find(({ id }) => id === itemId));
}

export function useCanSendScanPhoto(): boolean {
  return useQueueValue(canSendScanPhoto);
}
