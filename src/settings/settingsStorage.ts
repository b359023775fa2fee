import { z } from 'zod';

import { LANGUAGES } from '@/i18n/languages';
import type { KeyValueStorage } from '@/services';
import { readStoredJson } from '@/utils/readStoredJson';

const SETTINGS_KEY = 'settings';

const settingsSchema = z.object({
  photosOnMobileData: z.boolean().catch(false),
  /** Null follows the device's language. */
  language: z.enum(LANGUAGES).nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export async function loadSettings(storage: KeyValueStorage): Promise<Settings> {
  return settingsSchema.catch(DEFAULT_SETTINGS).parse(await readStoredJson(storage, SETTINGS_KEY));
}

export async function saveSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  await storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
