import type { ConnectionType } from '@/services/network';
import type { Unsubscribe } from '@/services/subscription';

import { ItemCommands, type NewQueueItem, type QueueItemEdit } from './itemCommands';
import { getItemStatus, type QueueSnapshot } from './itemStatus';
import { ItemStore } from './itemStore';
import type { QueueItem } from './queueItem';
import { type QueueServices, sendItem, type SendResult } from './sendItem';
import { markQueued, resetAttempts, SENT_ITEM_RETENTION_MS } from './transitions';

/** With two, an upload that never answers does not hold up the other items. */
const MAX_CONCURRENT_UPLOADS = 2;

export interface QueueAccount {
  userId: string;
  token: string;
}

/** Schedules uploads. The public methods are bound, so they can be destructured. */
export class UploadQueue {
  private readonly store: ItemStore;
  private readonly commands: ItemCommands;
  private readonly activeUploads = new Map<string, Promise<void>>();
  private readonly snapshotListeners = new Set<() => void>();
  private readonly resultListeners = new Set<(result: SendResult) => void>();
  private snapshot: QueueSnapshot = {
    items: [],
    isLoaded: false,
    connectionType: 'offline',
    photosOnMobileData: false,
  };
  private account: QueueAccount | null = null;
  /** The token that last got a 401. Nothing is sent until the account has another. */
  private rejectedToken: string | null = null;
  private loadPromise: Promise<void> | null = null;
  private isStarted = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly services: QueueServices) {
    this.store = new ItemStore(services, () => this.publishSnapshot());
    this.commands = new ItemCommands(services, this.store);
  }

  getSnapshot = (): QueueSnapshot => this.snapshot;

  subscribe = (listener: () => void): Unsubscribe => {
    this.snapshotListeners.add(listener);
    return () => this.snapshotListeners.delete(listener);
  };

  subscribeToResults = (listener: (result: SendResult) => void): Unsubscribe => {
    this.resultListeners.add(listener);
    return () => this.resultListeners.delete(listener);
  };

  /** Selects whose items are listed and sent. Null keeps all items and sends none. */
  setAccount = (account: QueueAccount | null): void => {
    this.account = account;
    this.publishSnapshot();
    this.requestSending();
  };

  setPhotosOnMobileData = (photosOnMobileData: boolean): void => {
    this.publishSnapshot({ photosOnMobileData });
    this.requestSending();
  };

  /** Sends on every change, network event, foreground event and timer until it is stopped. */
  start = (): Unsubscribe => {
    const subscriptions = [
      this.services.network.subscribe(this.requestSending),
      this.services.appState.subscribe(this.requestSending),
    ];
    this.isStarted = true;
    this.requestSending();
    return () => {
      this.isStarted = false;
      clearTimeout(this.timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  };

  /** Resolves when no item is ready or uploading. It does not wait for retry delays. */
  sendReadyItems = async (): Promise<void> => {
    await this.loadItems();
    this.setConnectionType(await this.services.network.getConnectionType());
    this.startUploads();
    await this.commands.deleteExpiredItems();
    while (this.activeUploads.size > 0) await Promise.all(this.activeUploads.values());
  };

  /** Resolves once the item and its media are durable. Its ID becomes the record's ID. */
  enqueue = async (newItem: NewQueueItem): Promise<QueueItem> => {
    if (!this.account) throw new Error('enqueue() requires an account');
    const { userId } = this.account;
    await this.loadItems();
    const item = await this.commands.createItem(userId, newItem);
    this.requestSending();
    return item;
  };

  /** Replaces the content of a failed item and queues it under the same ID. */
  editItem = async (itemId: string, edit: QueueItemEdit): Promise<QueueItem> => {
    const item = this.findOwnItem(itemId);
    if (item?.state !== 'failed' || item.kind !== edit.kind) {
      throw new Error(`itemId ${itemId} is not a failed item of kind ${edit.kind}`);
    }
    const editedItem = await this.commands.editItem(item, edit);
    this.requestSending();
    return editedItem;
  };

  /** Skips the retry delay and the Wi-Fi rule for one queued item. */
  sendNow = async (itemId: string): Promise<void> => {
    const item = this.findOwnItem(itemId);
    if (item?.state !== 'queued') return;
    // On Wi-Fi the user is skipping a delay, which is no consent to mobile data later.
    const isMobileDataAllowed = item.isMobileDataAllowed || this.snapshot.connectionType !== 'wifi';
    await this.requeueItem({ ...markQueued(item), isMobileDataAllowed });
  };

  /** Queues a failed item with an attempt count of zero. */
  retry = async (itemId: string): Promise<void> => {
    const item = this.findOwnItem(itemId);
    if (item?.state === 'failed') await this.requeueItem(resetAttempts(item));
  };

  /** Resolves with false, and deletes nothing, if the item is uploading or sent. */
  discard = async (itemId: string): Promise<boolean> => {
    const item = this.findOwnItem(itemId);
    if (item?.state === 'uploading' || item?.state === 'sent') return false;
    if (item) await this.commands.discardItem(item);
    return true;
  };

  /** Deletes the items and media of an account that no longer exists. */
  deleteAccountItems = async (userId: string): Promise<void> => {
    await this.loadItems();
    if (this.account?.userId === userId) this.setAccount(null);
    await Promise.all(this.activeUploads.values());
    await this.commands.deleteItemsOfOwner(userId);
  };

  private requestSending = (): void => {
    if (this.isStarted) this.sendReadyItems().catch(this.services.crashReporter.reportError);
  };

  private loadItems(): Promise<void> {
    this.loadPromise ??= this.store.loadItems().then(
      () => this.publishSnapshot({ isLoaded: true }),
      (error: unknown) => {
        this.loadPromise = null;
        throw error;
      },
    );
    return this.loadPromise;
  }

  private findOwnItem(itemId: string): QueueItem | undefined {
    return this.snapshot.items.find(({ id }) => id === itemId);
  }

  private async requeueItem(item: QueueItem): Promise<void> {
    await this.store.updateItem(item).catch(this.services.crashReporter.reportError);
    this.requestSending();
  }

  private setConnectionType(connectionType: ConnectionType): void {
    if (connectionType === this.snapshot.connectionType) return;
    this.publishSnapshot({ connectionType });
    // A delay after an unreachable network says nothing about the new network.
    for (const item of this.snapshot.items) {
      if (item.nextAttemptAt !== null && item.lastError?.type === 'offline') {
        this.store.updateItem(markQueued(item)).catch(this.services.crashReporter.reportError);
      }
    }
  }

  private startUploads(): void {
    const token = this.account?.token;
    if (token === undefined || token === this.rejectedToken) return;
    const now = this.services.clock.now();
    const readyItems = this.snapshot.items
      .filter((item) => !this.activeUploads.has(item.id))
      .filter((item) => getItemStatus(item, this.snapshot, now) === 'ready');
    for (const item of readyItems.slice(0, MAX_CONCURRENT_UPLOADS - this.activeUploads.size)) {
      this.activeUploads.set(item.id, this.runUpload(item, token));
    }
    this.scheduleTimer(now);
  }

  private async runUpload(item: QueueItem, token: string): Promise<void> {
    const result = await sendItem(this.services, this.store, token, item);
    if (result.error?.type === 'unauthorised') this.rejectedToken = token;
    this.activeUploads.delete(item.id);
    if (token === this.account?.token) this.resultListeners.forEach((listener) => listener(result));
    this.startUploads();
  }

  /** Sets one timer for the earliest retry or expiry. */
  private scheduleTimer(now: number): void {
    clearTimeout(this.timer);
    const delaysMs = this.snapshot.items
      .map(({ sentAt, nextAttemptAt }) =>
        sentAt === null ? (nextAttemptAt ?? now) - now : sentAt + SENT_ITEM_RETENTION_MS - now,
      )
      .filter((delayMs) => delayMs > 0);
    if (this.isStarted && delaysMs.length > 0) {
      this.timer = setTimeout(this.requestSending, Math.min(...delaysMs, SENT_ITEM_RETENTION_MS));
    }
  }

  private publishSnapshot(changes: Partial<QueueSnapshot> = {}): void {
    const items = this.store.getItems().filter(({ ownerId }) => ownerId === this.account?.userId);
    this.snapshot = { ...this.snapshot, ...changes, items };
    this.snapshotListeners.forEach((listener) => listener());
  }
}

const queuesByServices = new WeakMap<QueueServices, UploadQueue>();

/**
 * The screens and the background task can run in one process. They must share a queue, or both
 * would send the same item.
 */
export function getUploadQueue(services: QueueServices): UploadQueue {
  const queue = queuesByServices.get(services) ?? new UploadQueue(services);
  queuesByServices.set(services, queue);
  return queue;
}
