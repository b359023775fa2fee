import type { Page } from '@playwright/test';

import { createEmail, expect, test } from './support';

/** Opens the panel in a second tab of the app's browser. */
async function openControlPanel(appPage: Page): Promise<Page> {
  const panel = await appPage.context().newPage();
  await panel.goto('/control-panel');
  return panel;
}

function choose(panel: Page, groupName: string, optionName: string): Promise<void> {
  const group = panel.getByRole('group', { name: groupName });
  return group.getByRole('button', { name: optionName }).click();
}

async function submitText(panel: Page, label: string, text: string): Promise<void> {
  await panel.getByRole('textbox', { name: label }).fill(text);
  await panel.keyboard.press('Enter');
}

async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

test('a desktop window shows the app beside the panel', async ({ openPhone }) => {
  const { page } = await openPhone({ account: null });
  await page.setViewportSize({ width: 1400, height: 900 });
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Control panel' })).toBeVisible();
  await expect(page.frameLocator('iframe').getByRole('textbox', { name: 'E-mail' })).toBeVisible();
});

test('the inbox shows the sign-in code', async ({ openPhone }) => {
  const { page } = await openPhone({ account: null });
  const panel = await openControlPanel(page);
  const email = createEmail();

  await requestCode(page, email);

  await expect(panel.getByRole('listitem').filter({ hasText: email })).toContainText(/^\d{6} /);
});

test('granting a denied camera opens the viewfinder', async ({ openPhone }) => {
  const { page } = await openPhone({ path: '/scan', device: { cameraPermission: 'denied' } });
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();

  await choose(await openControlPanel(page), 'Camera', 'Granted');

  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('a pasted link opens in the running app', async ({ openPhone }) => {
  const { page } = await openPhone();

  await submitText(await openControlPanel(page), 'Link', 'treeward://settings');

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a push message shows in the app', async ({ openPhone }) => {
  const { page } = await openPhone();

  await submitText(await openControlPanel(page), 'Push message', 'The limes are in flower');

  await expect(page.getByText('The limes are in flower')).toBeVisible();
});

test('the in-memory server signs a user in with the code that the panel lists', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ account: null, device: { server: 'inMemory' } });
  const panel = await openControlPanel(page);
  await expect(panel.getByRole('heading', { name: 'Control panel' })).toBeVisible();

  await requestCode(page, createEmail());
  const output = panel.getByRole('listitem').filter({ hasText: 'signInCode' });
  const code = await output.getByRole('code').innerText();
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('textbox', { name: 'Display name' })).toBeVisible();
});
