import { z } from 'zod';

import type { Services } from '@/services/services';

export type DraftServices = Pick<Services, 'crashReporter' | 'mediaFiles' | 'storage'>;

/** A draft that has a photo names it in this field, relative to the document directory. */
const draftPhotoSchema = z.object({ photoPath: z.string().nullish() });

export function getDraftKey(userId: string, formName: string): string {
  return `draft/${userId}/${formName}`;
}

/** The form for a new item and the edit form of each queue item have separate drafts. */
export function getItemFormName(kind: string, queueItemId: string | undefined): string {
  return `${kind}/${queueItemId ?? 'new'}`;
}

/** Resolves with null if there is no draft, or none that `schema` accepts. */
export async function loadDraft<Draft>(
  { crashReporter, storage }: DraftServices,
  key: string,
  schema: z.ZodType<Draft>,
): Promise<Draft | null> {
  try {
    const storedValue = await storage.getItem(key);
    return storedValue === null ? null : schema.parse(JSON.parse(storedValue));
  } catch {
    // The cause is not reported, because it can quote the user's text and location.
    crashReporter.reportError(new Error(`Unreadable form draft at key ${key}`));
    return null;
  }
}

/** Deletes the draft and its photo. */
export async function deleteDraft(services: DraftServices, key: string): Promise<void> {
  const { mediaFiles, storage } = services;
  const draft = await loadDraft(services, key, draftPhotoSchema);
  await storage.removeItem(key);
  if (draft?.photoPath) await mediaFiles.deleteFile(mediaFiles.resolveUri(draft.photoPath));
}

export async function deleteAccountDrafts(services: DraftServices, userId: string): Promise<void> {
  const keys = await services.storage.getAllKeys();
  const draftKeys = keys.filter((key) => key.startsWith(getDraftKey(userId, '')));
  await Promise.all(draftKeys.map((key) => deleteDraft(services, key)));
}
