import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  createAccount,
  createRemotePosition,
  expect,
  runScenario,
  test,
  uploadPhoto,
} from './support';

const FRIENDS_PATH = '/i';

async function enterInviteCode(page: Page, code: string) {
  await page.getByRole('button', { name: 'Enter a friend’s code' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await page.getByRole('button', { name: 'Add friend' }).click();
}

test('Acceptance check 7: 11 slots at 30% turn a base of 10 EIT into exactly 40', async ({
  openPhone,
}) => {
  const account = await createAccount();
  await runScenario('boost-cap', '--email', account.email);
  const { page } = await openPhone({ account, path: '/me' });
  await expect(page.getByRole('button', { name: 'Friends, 11' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Friend boost: +300%' })).toBeVisible();

  await account.api.put(`/plantings/${randomUUID()}`, {
    ...createRemotePosition(),
    speciesName: 'Rowan',
    photoKey: await uploadPhoto(account),
    plantedOn: '2020-04-01',
    capturedAt: new Date().toISOString(),
  });

  await expect(page.getByRole('status')).toContainText('+40 EIT');
  await page.getByRole('button', { name: 'EIT balance: 40' }).click();
  await expect(page.getByText(/^10 EIT \+ 300% boost/)).toBeVisible();
});

test("entering a friend's code in lower case with a space adds the friend", async ({
  openPhone,
}) => {
  const { inviteCode } = (await createAccount({ displayName: 'Fern Oakley' })).user;
  const { page } = await openPhone({ path: FRIENDS_PATH });
  await enterInviteCode(page, `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`.toLowerCase());
  await expect(page.getByRole('button', { name: 'Remove Fern Oakley' })).toBeVisible();
});

test("one's own code is refused", async ({ openPhone }) => {
  const { page, account } = await openPhone({ path: FRIENDS_PATH });
  await enterInviteCode(page, account.user.inviteCode);
  await expect(page.getByRole('alert')).toContainText('That is your own code');
});

test('removing a friend ends the friendship for both', async ({ openPhone }) => {
  const [account, friend] = await Promise.all([
    createAccount(),
    createAccount({ displayName: 'Fern Oakley' }),
  ]);
  await friend.api.post('/friends', { inviteCode: account.user.inviteCode });
  const { page } = await openPhone({ account, path: FRIENDS_PATH });
  await page.getByRole('button', { name: 'Remove Fern Oakley' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();

  await expect(page.getByText('No friends yet')).toBeVisible();
  expect((await friend.api.get('/friends')).data.items).toEqual([]);
});

test('Copy puts the invite code on the clipboard', async ({ openPhone }) => {
  const { page, account, getOutputs } = await openPhone({ path: FRIENDS_PATH });
  await page.getByRole('button', { name: 'Copy' }).click();
  await expect.poll(() => getOutputs('clipboard')).toEqual([account.user.inviteCode]);
});

test('Share sends the invite link', async ({ openPhone }) => {
  const { page, account, getOutputs } = await openPhone({ path: FRIENDS_PATH });
  await page.getByRole('button', { name: 'Share' }).click();
  await expect
    .poll(async () => JSON.stringify(await getOutputs('share')))
    .toContain(`/i/${account.user.inviteCode}`);
});
