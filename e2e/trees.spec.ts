import { createAccount, createTree, expect, test } from './support';

test('Acceptance check 4: protecting a guarded tree is refused and keeps its guardian', async ({
  openPhone,
}) => {
  const guardian = await createAccount({ displayName: 'Amira' });
  const { id } = await createTree(guardian);
  await guardian.api.put(`/trees/${id}/guardian`);
  const { page } = await openPhone({ path: `/t/${id}` });

  await page.getByRole('button', { name: 'Protect' }).click();

  await expect(page.getByText('Already guarded')).toBeVisible();
  await expect(page.getByText('Guarded by Amira')).toBeVisible();
  expect((await guardian.api.get(`/trees/${id}`)).data.guardianId).toBe(guardian.user.id);
});

test('a protected tree is listed under My trees', async ({ openPhone }) => {
  const { id } = await createTree(await createAccount());
  const { page, openLink } = await openPhone({ path: `/t/${id}` });

  await page.getByRole('button', { name: 'Protect' }).click();
  await expect(page.getByText('You guard this tree')).toBeVisible();
  await openLink('treeward://my-trees');
  await page.getByRole('tab', { name: 'Guarded' }).click();

  await expect(page.getByRole('button', { name: /^English oak, On the map since/ })).toBeVisible();
});

test('the guardian releases a tree', async ({ openPhone }) => {
  const account = await createAccount();
  const { id } = await createTree(account);
  await account.api.put(`/trees/${id}/guardian`);
  const { page } = await openPhone({ account, path: `/t/${id}` });

  await page.getByRole('button', { name: 'Release' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Release' }).click();

  await expect(page.getByText('No guardian yet')).toBeVisible();
});

test('the creator corrects the species by search', async ({ openPhone }) => {
  const account = await createAccount();
  const { page } = await openPhone({ account, path: `/t/${(await createTree(account)).id}` });

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByText('Correct the species').click();
  await page.getByRole('textbox', { name: 'Search species' }).fill('GEWOHNLICHE ROSSK');
  await page.getByRole('button', { name: /Aesculus hippocastanum/ }).click();

  await expect(page.getByRole('heading', { name: /horse.chestnut/i })).toBeVisible();
});

test('deleting a tree removes its pin and its award', async ({ openPhone }) => {
  const account = await createAccount();
  const { id, lat, lng } = await createTree(account);
  const { page } = await openPhone({ account, device: { position: { lat, lng } } });

  await page.getByTestId(`pin-${id}`).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByText('Delete tree').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No trees here yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Your balance: 0 EIT' })).toBeVisible();
});

test('the link of a deleted tree says so', async ({ openPhone }) => {
  const creator = await createAccount();
  const { id } = await createTree(creator);
  await creator.api.delete(`/trees/${id}`);

  const { page } = await openPhone({ path: `/t/${id}` });

  await expect(page.getByText('This tree has been deleted.')).toBeVisible();
});
