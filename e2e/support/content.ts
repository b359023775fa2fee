import { randomInt, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Schemas } from '@/api/types';
import type { Coordinate } from '@/geo/coordinate';

import { REPOSITORY_ROOT } from '../../scripts/stacks';
import type { Account } from './accounts';

const SAMPLE_PHOTO_PATH = path.join(REPOSITORY_ROOT, 'dev/assets/leaf.jpg');

/** Returns a position outside the seeded town, where the map shows only this test's pins. */
export function createRemotePosition(): Coordinate {
  return { lat: randomInt(46e5, 48e5) / 1e5, lng: randomInt(10e5, 15e5) / 1e5 };
}

/** Uploads a photo and resolves with its key. Trailing random bytes make each upload distinct. */
export async function uploadPhoto(
  account: Account,
  photoPath = SAMPLE_PHOTO_PATH,
): Promise<string> {
  const form = new FormData();
  form.append('file', new File([await readFile(photoPath), randomUUID()], 'photo.jpg'));
  return (await account.api.post('/media', form)).data.photoKey;
}

/** Stores a scanned tree. By default it is an English oak at a remote position. */
export async function createTree(
  account: Account,
  fields: Partial<Schemas['TreeUpload']> = {},
): Promise<Schemas['TreeDetail']> {
  const catalogue: Schemas['SpeciesCatalogue'] = (await account.api.get('/species')).data;
  const oak = catalogue.items.find(({ scientificName }) => scientificName === 'Quercus robur');
  const response = await account.api.put(`/trees/${randomUUID()}`, {
    ...createRemotePosition(),
    photoKey: fields.photoKey ?? (await uploadPhoto(account)),
    capturedAt: new Date().toISOString(),
    speciesTaxonId: fields.isSpeciesUnknown ? undefined : oak?.taxonId,
    ...fields,
  });
  return response.data;
}
