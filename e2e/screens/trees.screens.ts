import {
  type Account,
  createAccount,
  createRemotePosition,
  createTree,
  expect,
  RANGER_EMAIL,
  signInAccount,
} from '../support';
import { defineQueryStateScenes, defineScene } from '../support/scenes';
import { createSuggestedTree, importTree, moveNorth } from '../support/trees';

/** `createTreeId` stores the tree as the viewer. `textKey` names a text of the finished scene. */
function defineDetailScene(
  name: string,
  textKey: string,
  createTreeId: (account: Account) => Promise<string>,
) {
  defineScene(`trees/${name}`, async ({ openPhone, t }) => {
    const account = await createAccount();
    const { page } = await openPhone({ account, path: `/t/${await createTreeId(account)}` });
    await expect(page.getByText(t(textKey)).first()).toBeAttached();
    return { page };
  });
}

defineDetailScene('detail', 'trees:guardian.none', async () => {
  const finder = await createAccount({ displayName: 'Jonas' });
  return (await createTree(finder, { confidence: 0.87 })).id;
});

defineDetailScene('guarded', 'trees:guardian.you', async (account) => {
  const { id } = await createTree(account, { speciesTaxonId: 'aesculus-hippocastanum' });
  await account.api.put(`/trees/${id}/guardian`);
  await account.api.put(`/trees/${id}/card`);
  return id;
});

defineDetailScene(
  'suggested',
  'trees:species.confirmTitle',
  async (account) => (await createSuggestedTree(account)).id,
);

defineDetailScene(
  'unknown',
  'trees:species.name',
  async (account) => (await createTree(account, { isSpeciesUnknown: true })).id,
);

defineDetailScene('possible-duplicate', 'trees:duplicate.title', async (account) => {
  const original = await createTree(account);
  return (await createTree(account, moveNorth(original, 1))).id;
});

defineDetailScene('imported', 'trees:overview.source', (account) =>
  importTree(account, createRemotePosition()),
);

defineDetailScene('deleted', 'trees:errors.TREE_REMOVED', async (account) => {
  const { id } = await createTree(account);
  await account.api.delete(`/trees/${id}`);
  return id;
});

defineScene('trees/queued', async ({ openPhone, t }) => {
  const { page } = await openPhone({ path: '/scan', device: { connectionType: 'mobile' } });
  await page.getByRole('button', { name: t('scan:camera.shutter') }).click();
  await page.getByRole('button', { name: t('scan:save.pending') }).click();
  await expect(page.getByText(t('trees:restrictions.unsent'))).toBeAttached();
  return { page };
});

defineScene('trees/qr', async ({ openPhone, t }) => {
  const account = await createAccount();
  const { page } = await openPhone({ account, path: `/t/${(await createTree(account)).id}` });
  await page.getByRole('tab', { name: t('trees:segments.qr') }).click();
  await page.getByRole('button', { name: t('trees:qr.copy') }).scrollIntoViewIfNeeded();
  return { page };
});

defineScene('trees/correct-species', async ({ openPhone, t }) => {
  const account = await createAccount();
  const { page } = await openPhone({
    account,
    path: `/t/${(await createSuggestedTree(account)).id}`,
  });
  await page.getByRole('button', { name: t('trees:species.chooseOther') }).click();
  await expect(page.getByRole('radio').first()).toBeVisible();
  return { page };
});

defineQueryStateScenes('trees/detail', '^/trees', () => ({
  path: '/t/00000000-0000-4000-8000-000000000000',
}));

defineScene('trees/mine', async ({ openPhone, t }) => {
  const { page } = await openPhone({
    account: await signInAccount(RANGER_EMAIL),
    path: '/my-trees',
  });
  await expect(page.getByText(t('trees:mine.scanned.caption', { date: '' })).first()).toBeVisible();
  return { page };
});

defineScene('trees/mine-empty', async ({ openPhone, t }) => {
  const { page } = await openPhone({ path: '/my-trees' });
  await page.getByRole('tab', { name: t('trees:mine.planted.label') }).click();
  await expect(page.getByText(t('trees:mine.planted.emptyTitle'))).toBeVisible();
  return { page };
});

defineQueryStateScenes('trees/mine', '^/me/trees', () => ({ path: '/my-trees' }));
