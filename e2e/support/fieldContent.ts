import { randomBytes, randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Schemas } from '@/api/types';

import { REPOSITORY_ROOT } from '../../scripts/stacks';
import type { Account } from './accounts';
import { createRemotePosition, uploadPhoto } from './content';

/** `name` is a picture of the seeded town, such as `report-hazard`. */
export function getSeedPhotoPath(name: string): string {
  return path.join(REPOSITORY_ROOT, `server/dev/assets/${name}.jpg`);
}

function createBox(type: string, ...contents: Buffer[]): Buffer {
  const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type), ...contents]);
  box.writeUInt32BE(box.length);
  return box;
}

/** Returns an MP4 container with distinct bytes that declares `durationSec` and holds no sound. */
export function createAudioFile(durationSec: number): Buffer<ArrayBuffer> {
  const movieHeader = Buffer.alloc(100);
  movieHeader.writeUInt32BE(1000, 12);
  movieHeader.writeUInt32BE(durationSec * 1000, 16);
  return Buffer.concat([
    createBox('ftyp', Buffer.from('M4A \0\0\0\0M4A isom')),
    createBox('moov', createBox('mvhd', movieHeader)),
    createBox('mdat', randomBytes(16)),
  ]);
}

export async function createReport(
  account: Account,
  fields: Partial<Schemas['ReportUpload']> = {},
): Promise<Schemas['ReportDetail']> {
  const { type = 'dumping' } = fields;
  const response = await account.api.put(`/reports/${randomUUID()}`, {
    ...createRemotePosition(),
    type,
    note: 'Two bags, a box and an old tyre behind the birch at the park gate.',
    photoKey: await uploadPhoto(account, getSeedPhotoPath(`report-${type}`)),
    capturedAt: new Date().toISOString(),
    ...fields,
  });
  return response.data;
}

export async function createPlanting(
  account: Account,
  fields: Partial<Schemas['PlantingUpload']> = {},
): Promise<Schemas['PlantingDetail']> {
  const response = await account.api.put(`/plantings/${randomUUID()}`, {
    ...createRemotePosition(),
    speciesName: 'Tilia cordata',
    speciesTaxonId: 'tilia-cordata',
    plantedOn: '2025-11-08',
    photoKey: await uploadPhoto(account, getSeedPhotoPath('planting')),
    capturedAt: new Date().toISOString(),
    ...fields,
  });
  return response.data;
}

export async function createStory(
  account: Account,
  treeId: string,
  durationSec = 42,
): Promise<Schemas['StoryDetail']> {
  const form = new FormData();
  form.append('file', new File([createAudioFile(durationSec)], 'story.m4a'));
  const { audioKey } = (await account.api.post('/media', form)).data;
  return (await account.api.put(`/stories/${randomUUID()}`, { treeId, audioKey })).data;
}

type ExportSection = 'trees' | 'reports' | 'plantings' | 'stories' | 'media' | 'ledger';

/** Resolves with every row that the server stores for `account`. */
export async function fetchStoredRows(
  account: Account,
): Promise<Record<ExportSection, Record<string, unknown>[]>> {
  return (await account.api.get('/me/export')).data;
}
