import { z } from 'zod';

import type { ApiClient } from '@/api/client';
import { uploadMediaFile } from '@/api/media';
import type { Schemas } from '@/api/types';
import type { MediaFiles } from '@/services/mediaFiles';

import type { QueueItem } from './queueItem';

// The local file is deleted after this response, so its shape is validated.
const storedRecordSchema = z.object({
  id: z.string(),
  award: z.object({ outcome: z.string() }).nullish(),
});

export type StoredRecord = z.infer<typeof storedRecordSchema>;

export class MediaFileMissingError extends Error {}

/** Sends the item's file and returns its media key. */
export async function uploadMedia(
  client: ApiClient,
  mediaFiles: MediaFiles,
  item: QueueItem,
): Promise<string> {
  const uri = mediaFiles.resolveUri(item.mediaPath);
  if (!(await mediaFiles.hasFile(uri))) {
    throw new MediaFileMissingError(`No file at mediaPath ${item.mediaPath}`);
  }
  const mediaType = item.kind === 'story' ? 'audio/mp4' : 'image/jpeg';
  return uploadMediaFile(client, mediaFiles, uri, mediaType);
}

type RecordRequest =
  | { path: '/trees'; body: Schemas['TreeUpload'] }
  | { path: '/reports'; body: Schemas['ReportUpload'] }
  | { path: '/plantings'; body: Schemas['PlantingUpload'] }
  | { path: '/stories'; body: Schemas['StoryUpload'] };

function buildRecordRequest(item: QueueItem, mediaKey: string): RecordRequest {
  switch (item.kind) {
    case 'scan':
      return { path: '/trees', body: { ...item.payload, photoKey: mediaKey } };
    case 'report':
      return { path: '/reports', body: { ...item.payload, photoKey: mediaKey } };
    case 'plant':
      return { path: '/plantings', body: { ...item.payload, photoKey: mediaKey } };
    case 'story':
      return { path: '/stories', body: { treeId: item.payload.treeId, audioKey: mediaKey } };
  }
}

/** Stores the item's record under the item's ID, which makes a repeat idempotent. */
export async function putRecord(
  client: ApiClient,
  item: QueueItem,
  mediaKey: string,
): Promise<StoredRecord> {
  const { path, body } = buildRecordRequest(item, mediaKey);
  const response = await client.put(`${path}/${item.id}`, body);
  return storedRecordSchema.parse(response.data);
}
