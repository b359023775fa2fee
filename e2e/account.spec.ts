import { text as readText } from 'node:stream/consumers';

import type { Page } from '@playwright/test';

import { type Account, createAccount, createTree, expect, test } from './support';

async function confirmAction(page: Page, rowName: string, confirmName: string) {
  await page.getByRole('button', { name: rowName }).click();
  await page.getByRole('dialog').getByRole('button', { name: confirmName }).click();
}

async function getProfileStatus({ api }: Account): Promise<number> {
  return (await api.get('/me', { validateStatus: null })).status;
}

test('the chosen language survives a restart', async ({ openPhone }) => {
  const { page, restartApp } = await openPhone({ path: '/settings' });
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await restartApp();
  await expect(page.getByRole('tab', { name: 'Karte' })).toBeVisible();
});

test('a new display name shows in My progress after going back', async ({ openPhone }) => {
  const { page } = await openPhone({ path: '/me' });
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Display name' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('<b>Jürgen</b> & Co');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('<b>Jürgen</b> & Co · Rank 1 of 6')).toBeVisible();
});

test('a tap outside a sheet closes it', async ({ openPhone }) => {
  const { page } = await openPhone({ path: '/settings', isMotionReduced: false });
  await page.getByRole('button', { name: 'Language' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.touchscreen.tap(195, 200);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a changed home area is locked for 30 days', async ({ openPhone }) => {
  const { page } = await openPhone({
    path: '/settings',
    device: { position: { lat: 47.07, lng: 15.44 } },
  });
  await page.getByRole('button', { name: 'Home area, Vienna' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('button', { name: 'Choose Graz' }).click();
  await page.getByRole('button', { name: 'Home area, Graz' }).click();
  await expect(page.getByText('You can change your home area again on')).toBeVisible();
});

test('a blocked user can be unblocked', async ({ openPhone }) => {
  const [account, other] = await Promise.all([
    createAccount(),
    createAccount({ displayName: 'Sam Thorn' }),
  ]);
  await account.api.put(`/blocks/${other.user.id}`);
  const { page } = await openPhone({ account, path: '/settings/blocked' });
  const unblockButton = page.getByRole('button', { name: 'Unblock Sam Thorn' });
  await unblockButton.click();
  await expect(unblockButton).toBeHidden();
  expect((await account.api.get('/blocks')).data.items).toEqual([]);
});

test("the export holds the user's trees", async ({ openPhone }) => {
  const account = await createAccount();
  const tree = await createTree(account);
  const { page } = await openPhone({ account, path: '/settings' });
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my data' }).click();
  const exportedText = await readText(await (await downloadEvent).createReadStream());
  expect(exportedText).toContain(tree.id);
});

test('sign-out revokes the token', async ({ openPhone }) => {
  const { page, account } = await openPhone({ path: '/settings' });
  await confirmAction(page, 'Sign out', 'Sign out');
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeVisible();
  expect(await getProfileStatus(account)).toBe(401);
});

test('cancelling the deletion keeps the account', async ({ openPhone }) => {
  const { page, account } = await openPhone({ path: '/settings' });
  await confirmAction(page, 'Delete my account', 'Cancel');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await getProfileStatus(account)).toBe(200);
});

test('deleting the account leaves no trace of it on the phone, and its token gets 401', async ({
  openPhone,
}) => {
  const { page, account } = await openPhone({ path: '/settings' });
  await confirmAction(page, 'Delete my account', 'Delete for good');
  const notice = page.getByText('Your account has been deleted');
  await expect(notice).toBeVisible();
  // The notice outlasts the query cache's last throttled write.
  await expect(notice).toBeHidden();

  expect(await getProfileStatus(account)).toBe(401);
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toMatch(new RegExp(`${account.user.id}|${account.email}`));
});
