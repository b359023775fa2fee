import type { Coordinate } from '@/geo/coordinate';
import { type MediaFiles, RECOGNITION_PHOTO_SIZE_PX } from '@/services';

import type { ApiClient } from './client';
import type { Schemas } from './types';

export type Recognition = Schemas['Recognition'];

/** Sends a reduced copy of each photo of one tree. `position` favours the species around it. */
export async function recogniseSpecies(
  client: ApiClient,
  mediaFiles: MediaFiles,
  photoUris: readonly string[],
  position: Coordinate | null,
): Promise<Recognition> {
  const form = new FormData();
  const reducedUris: string[] = [];
  try {
    for (const photoUri of photoUris) {
      const reducedUri = await mediaFiles.downscalePhoto(photoUri, RECOGNITION_PHOTO_SIZE_PX);
      reducedUris.push(reducedUri);
      await mediaFiles.appendToForm(form, 'file', reducedUri, 'image/jpeg');
    }
    if (position) {
      form.append('lat', String(position.lat));
      form.append('lng', String(position.lng));
    }
    return (await client.post<Recognition>('/scans/recognise', form)).data;
  } finally {
    await Promise.allSettled(reducedUris.map((uri) => mediaFiles.deleteFile(uri)));
  }
}
