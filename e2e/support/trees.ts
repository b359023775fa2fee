import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect } from '@playwright/test';

import type { Schemas } from '@/api/types';
import type { Coordinate } from '@/geo/coordinate';

import type { Account } from './accounts';
import { createTree } from './content';
import { runServerCommand } from './stack';

const METRES_PER_DEGREE_OF_LATITUDE = 111_200;

export function moveNorth({ lat, lng }: Coordinate, metres: number): Coordinate {
  return { lat: lat + metres / METRES_PER_DEGREE_OF_LATITUDE, lng };
}

/** Stores a scan without a species, and resolves once the worker has suggested one. */
export async function createSuggestedTree(account: Account): Promise<Schemas['TreeDetail']> {
  const { id } = await createTree(account, { speciesTaxonId: undefined });
  const fetchTree = async () => (await account.api.get(`/trees/${id}`)).data;
  await expect
    .poll(async () => (await fetchTree()).speciesState, { timeout: 30_000 })
    .toBe('suggested');
  return fetchTree();
}

/** Imports a small-leaved lime from an inventory file, and resolves with its ID. */
export async function importTree(account: Account, position: Coordinate): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'inventory-'));
  const filePath = path.join(directory, 'trees.csv');
  const row = [
    `${position.lat}-${position.lng}`,
    position.lat,
    position.lng,
    'Tilia cordata',
    1974,
    186,
  ];
  await writeFile(
    filePath,
    `source_id,lat,lng,scientific_name,planting_year,circumference_cm\n${row.join(',')}\n`,
  );
  await runServerCommand(
    'treeward',
    'import-trees',
    filePath,
    '--source-name',
    'Millbrook Parks Department',
  );
  await rm(directory, { recursive: true });
  return (await account.api.get('/trees/nearby', { params: position })).data.items[0].tree.id;
}
