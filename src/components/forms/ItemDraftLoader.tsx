import { Fragment, type ReactNode, useState } from 'react';
import type { z } from 'zod';

import { Screen, SkeletonList } from '@/components/base';
import { getItemFormName } from '@/drafts/draftStorage';
import type { ItemDraft } from '@/drafts/itemDrafts';
import { useFormDraft, useQueueItem } from '@/hooks/queue';
import type { QueueItem } from '@/queue';

export interface ItemFormContext<Fields> {
  title: string;
  /** The draft that the form starts from. */
  draft: ItemDraft<Fields> | null;
  /** The failed queue item that the form replaces. */
  editedItem: QueueItem | undefined;
  saveDraft: (draft: ItemDraft<Fields>) => void;
  clearDraft: () => Promise<void>;
  /** Deletes the draft and remounts the form. */
  resetForm: () => Promise<void>;
}

interface ItemDraftLoaderProps<Fields> {
  kind: 'report' | 'plant';
  title: string;
  queueItemId: string | undefined;
  draftSchema: z.ZodType<ItemDraft<Fields>>;
  children: (context: ItemFormContext<Fields>) => ReactNode;
}

/** Mounts a form only once its initial values are known. */
export function ItemDraftLoader<Fields>({
  kind,
  title,
  queueItemId,
  draftSchema,
  children,
}: ItemDraftLoaderProps<Fields>) {
  const formName = getItemFormName(kind, queueItemId);
  const { isLoaded, draft, saveDraft, clearDraft } = useFormDraft(formName, draftSchema);
  const editedItem = useQueueItem(queueItemId);
  const [resetCount, setResetCount] = useState(0);

  async function resetForm() {
    await clearDraft();
    setResetCount(resetCount + 1);
  }

  if (!isLoaded) {
    return (
      <Screen title={title} leading="close">
        <SkeletonList />
      </Screen>
    );
  }
  const context = { title, editedItem, saveDraft, clearDraft, resetForm };
  return (
    <Fragment key={`${resetCount}/${editedItem?.id}`}>
      {children({ ...context, draft: resetCount === 0 ? draft : null })}
    </Fragment>
  );
}
