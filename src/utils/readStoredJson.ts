import type { KeyValueStorage } from '@/services';

/** Resolves with undefined when `key` is missing or its value is not JSON. */
export async function readStoredJson(storage: KeyValueStorage, key: string): Promise<unknown> {
  const text = await storage.getItem(key);
  if (text === null) return undefined;
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
