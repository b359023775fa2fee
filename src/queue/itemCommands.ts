import type { ItemStore } from './itemStore';
import { getParentTreeId, type QueueItem, type QueueItemContent } from './queueItem';
import type { QueueServices } from './sendItem';
import { isExpired, resetAttempts } from './transitions';

export type NewQueueItem = QueueItemContent & {
  /** A temporary file, which is deleted once the queue has stored its own copy. */
  mediaUri: string;
  isMobileDataAllowed?: boolean;
};

/** An omitted `mediaUri` keeps the item's file. */
export type QueueItemEdit = QueueItemContent & { mediaUri?: string };

/** Creates, edits and deletes items together with their media files. */
export class ItemCommands {
  constructor(
    private readonly services: QueueServices,
    private readonly store: ItemStore,
  ) {}

  createItem(ownerId: string, newItem: NewQueueItem): Promise<QueueItem> {
    const { mediaUri, isMobileDataAllowed = false, ...content } = newItem;
    return this.storeWithMedia(mediaUri, {
      ...content,
      id: this.services.idGenerator.createId(),
      ownerId,
      mediaPath: this.createMediaPath(content),
      mediaKey: null,
      state: 'queued',
      attempts: 0,
      lastError: null,
      isMobileDataAllowed,
      createdAt: this.services.clock.now(),
      nextAttemptAt: null,
      sentAt: null,
    });
  }

  async editItem(item: QueueItem, { mediaUri, ...content }: QueueItemEdit): Promise<QueueItem> {
    const editedItem = { ...resetAttempts(item), ...content };
    await this.redirectDependentStories(editedItem);
    if (mediaUri === undefined || mediaUri === this.getMediaUri(item)) {
      await this.store.putDurableItem(editedItem);
      return editedItem;
    }
    const storedItem = await this.storeWithMedia(mediaUri, {
      ...editedItem,
      mediaPath: this.createMediaPath(content),
      mediaKey: null,
    });
    await this.deleteFile(this.getMediaUri(item));
    return storedItem;
  }

  /** Also deletes the unsent stories of a scan, because their tree will never exist. */
  async discardItem(item: QueueItem): Promise<void> {
    const items = [item, ...this.getDependentStories(item)];
    await Promise.all(items.map((discardedItem) => this.deleteItem(discardedItem)));
  }

  async deleteExpiredItems(): Promise<void> {
    const now = this.services.clock.now();
    const expiredItems = this.store.getItems().filter((item) => isExpired(item, now));
    await Promise.all(expiredItems.map((item) => this.deleteItem(item)));
  }

  async deleteItemsOfOwner(ownerId: string): Promise<void> {
    const items = this.store.getItems().filter((item) => item.ownerId === ownerId);
    await Promise.all(items.map((item) => this.deleteItem(item)));
  }

  private getDependentStories(parent: QueueItem) {
    return this.store
      .getItems()
      .filter((item) => item.kind === 'story')
      .filter((story) => story.state !== 'sent' && getParentTreeId(story) === parent.id);
  }

  /** A scan of an existing tree creates no tree, so its stories move to the existing one. */
  private async redirectDependentStories(scan: QueueItem): Promise<void> {
    const treeId = scan.kind === 'scan' ? scan.payload.existingTreeId : null;
    if (!treeId) return;
    for (const story of this.getDependentStories(scan)) {
      await this.store.putDurableItem({ ...story, payload: { ...story.payload, treeId } });
    }
  }

  /** Deletes `sourceUri` last, so the caller still has its file if any step fails. */
  private async storeWithMedia(sourceUri: string, item: QueueItem): Promise<QueueItem> {
    await this.services.mediaFiles.copyToDocuments(sourceUri, item.mediaPath);
    try {
      await this.store.putDurableItem(item);
    } catch (error) {
      await this.deleteFile(this.getMediaUri(item));
      throw error;
    }
    await this.deleteFile(sourceUri);
    return item;
  }

  private async deleteItem(item: QueueItem): Promise<void> {
    await this.store.deleteItem(item.id);
    await this.deleteFile(this.getMediaUri(item));
  }

  /** An undeleted file only wastes space, so a failure does not fail the command. */
  private deleteFile(uri: string): Promise<void> {
    return this.services.mediaFiles.deleteFile(uri).catch(this.services.crashReporter.reportError);
  }

  private createMediaPath({ kind }: QueueItemContent): string {
    return `queue/${this.services.idGenerator.createId()}.${kind === 'story' ? 'm4a' : 'jpg'}`;
  }

  private getMediaUri(item: QueueItem): string {
    return this.services.mediaFiles.resolveUri(item.mediaPath);
  }
}
