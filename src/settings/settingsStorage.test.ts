import { createMemoryStorage } from '@test/memoryStandIns';

import { loadSettings } from './settingsStorage';

async function loadStoredText(text: string) {
  const storage = createMemoryStorage();
  await storage.setItem('settings', text);
  return loadSettings(storage);
}

it('keeps photos off mobile data by default', async () => {
  expect(await loadSettings(createMemoryStorage())).toEqual({
    photosOnMobileData: false,
    language: null,
  });
});

it('uses the defaults when the stored text is not JSON', async () => {
  expect(await loadStoredText('{"photosOn')).toEqual({ photosOnMobileData: false, language: null });
});

it('keeps the other settings when the stored language is unsupported', async () => {
  expect(await loadStoredText('{"photosOnMobileData":true,"language":"fr"}')).toEqual({
    photosOnMobileData: true,
    language: null,
  });
});
