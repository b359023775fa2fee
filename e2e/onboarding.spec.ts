import type { Page } from '@playwright/test';

import { createAccount, createEmail, expect, readSignInCode, signInAccount, test } from './support';

const getCodeField = (page: Page) => page.getByRole('textbox', { name: 'Six-digit code' });
const getMapTab = (page: Page) => page.getByRole('tab', { name: 'Map', selected: true });

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

async function requestCode(page: Page, typedEmail: string): Promise<string> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(typedEmail);
  await pressButton(page, 'Send code');
  await expect(getCodeField(page)).toBeVisible();
  return readSignInCode(typedEmail.trim().toLowerCase());
}

async function submitCode(page: Page, code: string) {
  await getCodeField(page).fill(code);
  await pressButton(page, 'Continue');
}

async function signIn(page: Page, email = createEmail()): Promise<string> {
  await submitCode(page, await requestCode(page, email));
  return email;
}

async function submitProfile(page: Page, displayName: string, inviteCode = '') {
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode);
  await pressButton(page, 'Continue');
}

test('a new user goes from e-mail to the map with a name and a home area', async ({
  openPhone,
}) => {
  const { page } = await openPhone({
    account: null,
    device: { locationPermission: 'undetermined' },
  });
  const email = await signIn(page);
  await submitProfile(page, 'Zoë مريم 🌳');
  await pressButton(page, 'Use my location');
  await pressButton(page, 'Choose Vienna');

  await expect(getMapTab(page)).toBeVisible();
  expect((await signInAccount(email)).user).toMatchObject({
    displayName: 'Zoë مريم 🌳',
    homeArea: { cityName: 'Vienna' },
  });
});

test('a user who denies location sets the home area with a pin', async ({ openPhone }) => {
  const { page } = await openPhone({
    account: null,
    device: { locationPermission: 'undetermined', promptAnswer: 'denied' },
  });
  const email = await signIn(page);
  await submitProfile(page, 'Urs');
  await pressButton(page, 'Use my location');
  await expect(page.getByText('Location is off for Treeward')).toBeVisible();
  await pressButton(page, 'Place a pin instead');
  await page.getByRole('textbox', { name: 'Latitude and longitude' }).fill('47.37, 8.54');
  await pressButton(page, 'Use this position');
  await pressButton(page, /^Choose Z.rich$/);

  await expect(getMapTab(page)).toBeVisible();
  expect((await signInAccount(email)).user.countryCode).toBe('CH');
});

test('an autocapitalised e-mail with a trailing space opens the existing account', async ({
  openPhone,
}) => {
  const account = await createAccount({ displayName: 'Returning Robin' });
  const { page } = await openPhone({ account: null });
  await signIn(page, `R${account.email.slice(1)} `);
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await expect(page.getByText('Returning Robin')).toBeVisible();
});

test('a pasted code with a space is accepted', async ({ openPhone }) => {
  const { page } = await openPhone({ account: null });
  const code = await requestCode(page, createEmail());
  await submitCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByRole('heading', { name: 'Pick your name' })).toBeVisible();
});

test('a wrong code is refused beside the field', async ({ openPhone }) => {
  const { page } = await openPhone({ account: null });
  const code = await requestCode(page, createEmail());
  await submitCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired');
});

test('the code stays in the form while the server is unreachable', async ({ openPhone }) => {
  const { page, setDeviceState } = await openPhone({ account: null });
  const code = await requestCode(page, createEmail());
  await setDeviceState({ connectionType: 'offline' });
  await submitCode(page, code);
  await expect(page.getByRole('alert')).toContainText('(E001)');
  await expect(getCodeField(page)).toHaveValue(code);
});

test('the name stays in the form after a server failure', async ({ openPhone }) => {
  const { page } = await openPhone({
    account: null,
    device: { faults: [{ type: 'refuse', method: 'patch', status: 500, code: 'INTERNAL_ERROR' }] },
  });
  await signIn(page);
  await submitProfile(page, 'Maya');
  await expect(page.getByRole('alert')).toContainText('(E500)');
  await expect(page.getByRole('textbox', { name: 'Display name' })).toHaveValue('Maya');
});

test('an invite code at onboarding makes a mutual friendship', async ({ openPhone }) => {
  const inviter = await createAccount();
  const { page } = await openPhone({ account: null });
  await signIn(page);
  await submitProfile(page, 'Invited Ida', inviter.user.inviteCode.toLowerCase());
  await pressButton(page, 'Skip for now');

  await expect(getMapTab(page)).toBeVisible();
  expect((await inviter.api.get('/friends')).data.items).toMatchObject([
    { user: { displayName: 'Invited Ida' } },
  ]);
});

test('an invite link opened before sign-in resumes after onboarding', async ({ openPhone }) => {
  const { inviteCode } = (await createAccount()).user;
  const { page } = await openPhone({ account: null, path: `/i/${inviteCode}` });
  await signIn(page);
  await submitProfile(page, 'Linked Lu');
  await pressButton(page, 'Skip for now');
  await expect(page.getByRole('dialog').getByRole('textbox', { name: 'Invite code' })).toHaveValue(
    inviteCode,
  );
});
