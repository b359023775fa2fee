import { getUserOrRefuse, type Database } from '../database';
import { SAMPLE_SPECIES } from '../factories';
import type { Router } from '../router';

export function addMediaRoutes(router: Router, database: Database): void {
  router.on('post', '/media', async ({ token, body }) => {
    getUserOrRefuse(database, token);
    const file = body.get('file') as File;
    const content = await file.text();
    const [storedKey] = [...database.media].find(([, stored]) => stored === content) ?? [];
    const key = storedKey ?? `media-${database.media.size + 1}`;
    database.media.set(key, content);
    return file.type.startsWith('audio/') ? { audioKey: key } : { photoKey: key };
  });

  router.on('get', '/species', () => ({ items: SAMPLE_SPECIES }));

  router.on('post', '/scans/recognise', () => ({
    suggestions: SAMPLE_SPECIES.map(({ taxonId, names, scientificName }, index) => ({
      taxonId,
      name: names.en,
      scientificName,
      confidence: 0.8 / 8 ** index,
    })),
    genus: null,
    isPlant: true,
    isLowConfidence: false,
  }));
}
