import { z } from 'zod';

import type { MediaFiles, MediaType } from '@/services/mediaFiles';

import type { ApiClient } from './client';

/** Allows a 1 MB file on a 100 kbit/s connection. */
export const MEDIA_UPLOAD_TIMEOUT_MS = 120_000;

// The local file is deleted after this response, so its shape is validated.
const mediaKeySchema = z.union([
  z.object({ photoKey: z.string() }).transform(({ photoKey }) => photoKey),
  z.object({ audioKey: z.string() }).transform(({ audioKey }) => audioKey),
]);

export function getMediaUrl(apiUrl: string, mediaKey: string): string {
  return `${apiUrl}/media/${mediaKey}`;
}

/** Sends a local file and resolves with its media key. */
export async function uploadMediaFile(
  client: ApiClient,
  mediaFiles: MediaFiles,
  uri: string,
  mediaType: MediaType,
): Promise<string> {
  const form = new FormData();
  await mediaFiles.appendToForm(form, 'file', uri, mediaType);
  const response = await client.post('/media', form, { timeout: MEDIA_UPLOAD_TIMEOUT_MS });
  return mediaKeySchema.parse(response.data);
}
