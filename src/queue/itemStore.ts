import type { Services } from '@/services/services';

import type { QueueItem } from './queueItem';
import { deserialiseItem, serialiseItem } from './storedItem';

const ITEM_KEY_PREFIX = 'queue/item/';

/**
 * The items of all accounts, in memory and in storage. Each item has its own storage key, so one
 * unreadable value or interrupted write affects no other item.
 */
export class ItemStore {
  private readonly itemsById = new Map<string, QueueItem>();
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly services: Pick<Services, 'storage' | 'crashReporter'>,
    private readonly onChange: () => void,
  ) {}

  async loadItems(): Promise<void> {
    const keys = await this.services.storage.getAllKeys();
    const itemKeys = keys.filter((key) => key.startsWith(ITEM_KEY_PREFIX));
    await Promise.all(itemKeys.map((key) => this.loadItem(key)));
    this.onChange();
  }

  /** Returns all items, oldest first. */
  getItems(): QueueItem[] {
    return [...this.itemsById.values()].sort((left, right) => left.createdAt - right.createdAt);
  }

  /** Adds or replaces `item` once it is durable, so nothing is sent or shown as safe if the write fails. */
  async putDurableItem(item: QueueItem): Promise<void> {
    await this.writeItem(item);
    this.itemsById.set(item.id, item);
    this.onChange();
  }

  /** Updates memory synchronously, so no other operation can act on the previous state. */
  updateItem(item: QueueItem): Promise<void> {
    this.itemsById.set(item.id, item);
    this.onChange();
    return this.writeItem(item);
  }

  deleteItem(itemId: string): Promise<void> {
    this.itemsById.delete(itemId);
    this.onChange();
    return this.runWrite(() => this.services.storage.removeItem(ITEM_KEY_PREFIX + itemId));
  }

  private async loadItem(key: string): Promise<void> {
    try {
      const storedValue = await this.services.storage.getItem(key);
      if (storedValue === null) return;
      const item = deserialiseItem(storedValue);
      // A stored `uploading` state means that the previous process ended during the upload.
      this.itemsById.set(item.id, item.state === 'uploading' ? { ...item, state: 'queued' } : item);
    } catch {
      // The value stays in storage for a release that can read it. The cause is not reported,
      // because a parser's message can quote the value, which holds a location.
      this.services.crashReporter.reportError(new Error(`Unreadable queue item at key ${key}`));
    }
  }

  private writeItem(item: QueueItem): Promise<void> {
    return this.runWrite(() =>
      this.services.storage.setItem(ITEM_KEY_PREFIX + item.id, serialiseItem(item)),
    );
  }

  /** Runs writes in call order, so a slow write cannot overwrite a later state. */
  private runWrite(write: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(write);
    this.lastWrite = Promise.allSettled([result]);
    return result;
  }
}
