import { expect, RANGER_EMAIL, signInAccount } from '../support';
import { defineQueryStateScenes, defineScene } from '../support/scenes';

defineScene('votes/filled', async ({ openPhone, t }) => {
  const account = await signInAccount(RANGER_EMAIL);
  const { page } = await openPhone({ account, path: '/community' });
  await expect(page.getByText(t('votes:candidates'))).toBeVisible();
  return { page };
});

defineQueryStateScenes('votes/tree-of-the-day', '^/tree-of-the-day', () => ({
  path: '/community',
}));
