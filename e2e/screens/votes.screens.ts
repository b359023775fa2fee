import { createAccount, createTree, expect, RANGER_EMAIL, signInAccount } from '../support';
import { defineQueryStateScenes, defineScene } from '../support/scenes';

defineScene('votes/filled', async ({ openPhone, t }) => {
  const account = await signInAccount(RANGER_EMAIL);
  const { page } = await openPhone({ account, path: '/community' });
  await expect(page.getByText(t('votes:candidates'))).toBeVisible();
  return { page };
});

defineScene('votes/voted', async ({ openPhone, t }) => {
  const account = await createAccount();
  await account.api.post('/votes', { treeId: (await createTree(account)).id });
  const { page } = await openPhone({ account, path: '/community' });
  await page.getByText(t('votes:voted'), { exact: true }).scrollIntoViewIfNeeded();
  return { page };
});

defineQueryStateScenes('votes/tree-of-the-day', '^/tree-of-the-day', () => ({
  path: '/community',
}));
