/** Keeps finished runs on the device until the server has graded or refused them. */
import type { KeyValueStorage } from '@/services/storage';

import type { GamePlay } from './frame/types';

export interface UnsentResult {
  runId: string;
  play: GamePlay;
}

function getKeyPrefix(userId: string): string {
  return `gameResult:${userId}:`;
}

async function listKeys(storage: KeyValueStorage, userId: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(userId)));
}

export function saveUnsentResult(
  storage: KeyValueStorage,
  userId: string,
  result: UnsentResult,
): Promise<void> {
  return storage.setItem(getKeyPrefix(userId) + result.runId, JSON.stringify(result));
}

export function deleteUnsentResult(
  storage: KeyValueStorage,
  userId: string,
  runId: string,
): Promise<void> {
  return storage.removeItem(getKeyPrefix(userId) + runId);
}

export async function loadUnsentResults(
  storage: KeyValueStorage,
  userId: string,
): Promise<UnsentResult[]> {
  const keys = await listKeys(storage, userId);
  const values = await Promise.all(keys.map((key) => storage.getItem(key)));
  return values.flatMap((value) => (value === null ? [] : [JSON.parse(value) as UnsentResult]));
}

export async function deleteAccountResults(
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  const keys = await listKeys(storage, userId);
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
