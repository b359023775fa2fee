import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { QueueItem } from '@/queue';
import { serialiseItem } from '@/queue/storedItem';

import town from '../../dev/map/town.json';
import { type Account, expect, type Phone, uploadPhoto } from '../support';
import { getSeedPhotoPath } from '../support/fieldContent';
import { defineScene } from '../support/scenes';

const MINUTE_MS = 60_000;
const location = { ...town.centre, capturedAt: new Date().toISOString() };
const SCAN = { kind: 'scan', payload: location, mediaPath: 'tree-linden' } as const;
const REPORT = {
  kind: 'report',
  payload: { ...location, type: 'dumping', note: 'Two bags and an old tyre.' },
  mediaPath: 'report-dumping',
} as const;
const PLANTING = {
  kind: 'plant',
  payload: { ...location, speciesName: 'Cherry', speciesTaxonId: null, plantedOn: '2025-11-08' },
  mediaPath: 'planting',
} as const;
const STORY = {
  kind: 'story',
  payload: { treeId: randomUUID(), durationSec: 42, speciesTaxonId: 'quercus-robur' },
  mediaPath: 'planting',
} as const;
const SERVER_ERROR = { type: 'transient', code: 'X', message: '', status: 503 } as const;
const REFUSAL = { type: 'refused', code: 'PHOTO_DAMAGED', message: '', status: 422 } as const;

/** Stores `items` on the device and opens `path`. Each `mediaPath` names a seed picture. */
async function launchWithItems(
  { page, account }: Phone & { account: Account },
  items: (Partial<QueueItem> & Pick<QueueItem, 'mediaPath'>)[],
  path = '/waiting-to-send',
) {
  for (const [index, fields] of items.entries()) {
    const item = {
      id: randomUUID(),
      ownerId: account.user.id,
      mediaKey: null,
      state: 'queued',
      attempts: 0,
      lastError: null,
      isMobileDataAllowed: false,
      createdAt: Date.now() - (index + 1) * 17 * MINUTE_MS,
      nextAttemptAt: null,
      sentAt: null,
      ...fields,
    } as QueueItem;
    const photo = await readFile(getSeedPhotoPath(item.mediaPath), 'base64');
    await page.evaluate(
      async ({ id, mediaPath, storedValue, photo }) => {
        localStorage.setItem(`app:queue/item/${id}`, storedValue);
        const file = await (await fetch(`data:image/jpeg;base64,${photo}`)).blob();
        const request = indexedDB.open('keyval-store');
        await new Promise((resolve) => (request.onsuccess = resolve));
        const transaction = request.result.transaction('keyval', 'readwrite');
        transaction.objectStore('keyval').put(file, mediaPath);
        await new Promise((resolve) => (transaction.oncomplete = resolve));
      },
      { id: item.id, mediaPath: item.mediaPath, storedValue: serialiseItem(item), photo },
    );
  }
  await page.goto(path);
}

defineScene('queue/empty', async ({ openPhone, t }) => {
  const { page } = await openPhone({ path: '/waiting-to-send' });
  await expect(page.getByText(t('queue:empty.title'))).toBeVisible();
  return { page };
});

defineScene('queue/filled', async ({ openPhone, t }) => {
  const phone = await openPhone({ path: '/settings', device: { connectionType: 'mobile' } });
  const mediaKey = await uploadPhoto(phone.account, getSeedPhotoPath('planting'));
  await launchWithItems(phone, [
    SCAN,
    { ...REPORT, attempts: 4, lastError: SERVER_ERROR, nextAttemptAt: Date.now() + 4 * MINUTE_MS },
    {
      ...STORY,
      state: 'failed',
      attempts: 8,
      lastError: SERVER_ERROR,
      createdAt: Date.now() - 24 * 60 * MINUTE_MS,
    },
    { ...PLANTING, state: 'sent', mediaKey, sentAt: Date.now() - MINUTE_MS },
  ]);
  await expect(phone.page.getByText(t('queue:summary.wifi'))).toBeVisible();
  return phone;
});

defineScene('queue/refused-and-sending', async ({ openPhone, t }) => {
  const phone = await openPhone({
    path: '/settings',
    device: { faults: [{ type: 'delay', delayMs: 600_000, pathPattern: '^/media' }] },
  });
  await launchWithItems(phone, [
    { ...REPORT, state: 'failed', lastError: REFUSAL },
    STORY,
    { ...SCAN, id: STORY.payload.treeId },
  ]);
  await expect(phone.page.getByText(t('queue:summary.failed'))).toBeVisible();
  return phone;
});

defineScene('reports/detail-queued', async ({ openPhone, t }) => {
  const phone = await openPhone({ path: '/settings', device: { connectionType: 'offline' } });
  const id = randomUUID();
  await launchWithItems(phone, [{ ...REPORT, id }], `/r/${id}`);
  await expect(phone.page.getByText(t('queue:notSentYet'))).toBeVisible();
  return phone;
});

defineScene('reports/form-edit', async ({ openPhone, t }) => {
  const phone = await openPhone({ path: '/settings' });
  await launchWithItems(phone, [{ ...REPORT, state: 'failed', lastError: REFUSAL }]);
  await phone.page.getByRole('button', { name: new RegExp(`^${t('edit')}`) }).click();
  await expect(phone.page.getByRole('button', { name: t('queue:form.sendAgain') })).toBeVisible();
  return phone;
});
