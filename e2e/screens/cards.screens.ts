import { randomUUID } from 'node:crypto';

import { createAccount, createTree, expect, RANGER_EMAIL, signInAccount } from '../support';
import { defineQueryStateScenes, defineScene } from '../support/scenes';

defineScene('cards/filled', async ({ openPhone, t }) => {
  const { page } = await openPhone({ account: await signInAccount(RANGER_EMAIL), path: '/cards' });
  await expect(page.getByText(t('cards:rarity.common'), { exact: true }).first()).toBeVisible();
  return { page };
});

defineScene('cards/empty', async ({ openPhone, t }) => {
  const { page } = await openPhone({ path: '/cards' });
  await expect(page.getByText(t('cards:empty.title'))).toBeVisible();
  return { page };
});

defineQueryStateScenes('cards/list', '^/cards', () => ({ path: '/cards' }));

defineScene('cards/detail', async ({ openPhone, t }) => {
  const account = await signInAccount(RANGER_EMAIL);
  const [card] = (await account.api.get('/cards', { params: { rarity: 'rare' } })).data.items;
  const { page } = await openPhone({ account, path: `/cards/${card.id}` });
  await expect(page.getByText(t('cards:rarityMeaning.rare'))).toBeVisible();
  return { page };
});

defineQueryStateScenes('cards/detail', '^/cards', () => ({ path: `/cards/${randomUUID()}` }));

defineScene('cards/reveal', async ({ openPhone, t }) => {
  const account = await createAccount();
  const { page } = await openPhone({ account, path: `/t/${(await createTree(account)).id}` });
  await page.getByRole('button', { name: t('trees:actions.craftCard') }).click();
  await expect(page.getByRole('heading', { name: t('cards:detail.newTitle') })).toBeVisible();
  return { page };
});
