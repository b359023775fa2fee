import { z } from 'zod';

import { type QueueItem, queueItemSchema } from './queueItem';

/**
 * Items outlive app updates. A change that makes `queueItemSchema` reject a stored item needs a
 * new version, and `storedItemSchema` must keep converting every earlier one.
 */
const STORED_ITEM_VERSION = 1;

const storedItemSchema = z.object({
  version: z.literal(STORED_ITEM_VERSION),
  item: queueItemSchema,
});

export function serialiseItem(item: QueueItem): string {
  return JSON.stringify({ version: STORED_ITEM_VERSION, item });
}

/** Throws if `storedValue` is not an item in a known version. */
export function deserialiseItem(storedValue: string): QueueItem {
  return storedItemSchema.parse(JSON.parse(storedValue)).item;
}
