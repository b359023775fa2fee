import type { Page } from '@playwright/test';

import { createRemotePosition, expect, test } from './support';
import { fetchStoredRows } from './support/fieldContent';

/** Scans a tree from the map, and returns to the map. */
async function scanTree(page: Page, saveLabel: RegExp) {
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: saveLabel }).click();
  await page.getByRole('button', { name: 'Back' }).click();
}

async function openWaitingToSend(page: Page) {
  await page.getByRole('button', { name: /^Waiting to send: / }).click();
}

const getScanRow = (page: Page, status: string) =>
  page.getByRole('button', { name: new RegExp(`^Scan, .*, ${status}`) });

test('Acceptance check 1: an offline scan is queued, then sent and on the map', async ({
  openPhone,
}) => {
  const { page, account, setDeviceState } = await openPhone({
    device: { connectionType: 'offline', position: createRemotePosition() },
  });
  await scanTree(page, /^Save, identify later/);
  await openWaitingToSend(page);
  await expect(getScanRow(page, 'Queued')).toContainText('Species pending');

  await setDeviceState({ connectionType: 'wifi' });

  await expect(getScanRow(page, 'Sent')).toBeVisible();
  expect((await fetchStoredRows(account)).trees).toHaveLength(1);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /, Needs a guardian$/ })).toBeVisible();
});

test('Acceptance check 2: a scan waits on mobile data until Send now', async ({ openPhone }) => {
  const { page, account } = await openPhone({
    device: { connectionType: 'mobile', position: createRemotePosition() },
  });
  const photoRequestUrls: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST') photoRequestUrls.push(request.url());
  });
  await scanTree(page, /^Save, identify later/);
  await openWaitingToSend(page);
  await expect(getScanRow(page, 'Waiting for Wi-Fi')).toBeVisible();
  expect(photoRequestUrls).toEqual([]);

  await page.getByRole('button', { name: /^Send now/ }).click();

  await expect(getScanRow(page, 'Sent')).toBeVisible();
  expect((await fetchStoredRows(account)).trees).toHaveLength(1);
});

test('Acceptance check 3: a scan is sent on mobile data when the setting is on', async ({
  openPhone,
}) => {
  const { page, account } = await openPhone({
    path: '/settings',
    device: { connectionType: 'mobile', position: createRemotePosition() },
  });
  await page.getByRole('switch', { name: 'Send photos on mobile data' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await scanTree(page, /^Save as /);

  await openWaitingToSend(page);
  await expect(getScanRow(page, 'Sent')).toBeVisible();
  expect((await fetchStoredRows(account)).trees).toHaveLength(1);
});

test('a scan whose response is lost is stored and rewarded once', async ({ openPhone }) => {
  const { page, account } = await openPhone({
    device: {
      position: createRemotePosition(),
      faults: [{ type: 'dropResponse', method: 'put', pathPattern: '^/trees/', remainingCount: 1 }],
    },
  });
  await scanTree(page, /^Save as /);
  await openWaitingToSend(page);
  await expect(getScanRow(page, 'Trying again at')).toBeVisible();

  await page.getByRole('button', { name: /^Send now/ }).click();
  await expect(getScanRow(page, 'Sent')).toBeVisible();

  const { trees, media, ledger } = await fetchStoredRows(account);
  expect([trees.length, media.length, ledger.length]).toEqual([1, 1, 1]);
});

test('a queued scan survives a restart and a captive portal', async ({ openPhone }) => {
  const { page, restartApp, setDeviceState } = await openPhone({
    device: { connectionType: 'offline', position: createRemotePosition() },
  });
  await scanTree(page, /^Save, identify later/);
  await restartApp();
  await setDeviceState({ connectionType: 'wifi', faults: [{ type: 'captivePortal' }] });
  await openWaitingToSend(page);
  await expect(getScanRow(page, 'Queued')).toBeVisible();

  await setDeviceState({ faults: [] });
  await page.getByRole('button', { name: /^Send now/ }).click();

  await expect(getScanRow(page, 'Sent')).toBeVisible();
});
