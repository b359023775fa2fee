import type { Locator, Page } from '@playwright/test';

import {
  createAccount,
  createRemotePosition,
  createTree,
  expect,
  MODERATOR_EMAIL,
  type OpenPhone,
  signInAccount,
  test,
  uploadPhoto,
} from './support';
import { createPost, createPlayableStory, createUniqueText, hideItem } from './support/community';
import { createReport } from './support/fieldContent';

async function openQueue(openPhone: OpenPhone) {
  const account = await signInAccount(MODERATOR_EMAIL);
  return (await openPhone({ account, path: '/moderation' })).page;
}

/** The list is virtualised, and other tests add entries above this test's. */
async function findEntry(page: Page, sectionName: string, text: string): Promise<Locator> {
  await page.getByRole('checkbox', { name: sectionName }).click();
  await page.getByRole('group').first().hover();
  const entry = page.getByRole('group').filter({ hasText: text });
  await expect(async () => {
    if ((await entry.count()) === 0) await page.mouse.wheel(0, 300);
    await expect(entry).toBeVisible({ timeout: 1000 });
  }).toPass();
  return entry;
}

function confirmDecision(page: Page, label: string) {
  return page.getByRole('dialog').getByRole('button', { name: label }).click();
}

test('a flagged post reaches the moderator, who removes it', async ({ openPhone }) => {
  const post = await createPost(await createAccount());
  const reader = await openPhone({ path: `/n/${post.id}` });
  await reader.page.getByRole('button', { name: /^More about/ }).click();
  await reader.page.getByText('Flag post').click();
  await reader.page.getByRole('radio', { name: 'Spam' }).click();
  await reader.page.getByRole('button', { name: 'Send flag' }).click();
  await expect(reader.page.getByText('Thank you.')).toBeVisible();
  const page = await openQueue(openPhone);
  const entry = await findEntry(page, 'Flagged', post.text);
  await expect(entry).toContainText('Spam · 1');

  await entry.getByRole('button', { name: 'Remove' }).click();
  await confirmDecision(page, 'Remove');

  await expect(page.getByText('Post removed')).toBeVisible();
  await reader.page.reload();
  await expect(reader.page.getByText('This post was deleted.')).toBeVisible();
});

test('the moderator sees the photo of a hidden post', async ({ openPhone }) => {
  const author = await createAccount();
  const post = await createPost(author, { photoKey: await uploadPhoto(author) });
  await hideItem('post', post.id);

  const entry = await findEntry(await openQueue(openPhone), 'Flagged', post.text);

  await expect(entry).toContainText('Hidden');
  await expect(entry.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('the moderator can play a hidden story', async ({ openPhone }) => {
  const displayName = createUniqueText('Ada');
  const story = await createPlayableStory(await createAccount({ displayName }));
  await hideItem('story', story.id);
  const entry = await findEntry(await openQueue(openPhone), 'Flagged', displayName);

  await entry.getByRole('button', { name: /^Play/ }).click();

  await expect(entry.getByText(/^0:0[1-9]$/)).toBeVisible();
});

test('a verification reaches an open map', async ({ openPhone }) => {
  const position = createRemotePosition();
  const report = await createReport(await createAccount(), {
    ...position,
    note: createUniqueText('Two bags'),
  });
  const neighbour = await openPhone({ device: { position } });
  const pin = neighbour.page.getByTestId(`pin-${report.id}`);
  await expect(pin).toHaveAccessibleName(/Awaiting check/);
  const entry = await findEntry(await openQueue(openPhone), 'Open reports', report.note);

  await entry.getByRole('button', { name: 'Verify' }).click();

  await expect(pin).toHaveAccessibleName(/Verified/);
});

test('keeping both trees of a possible duplicate activates the new one', async ({ openPhone }) => {
  const displayName = createUniqueText('Ada');
  const account = await createAccount({ displayName });
  const position = createRemotePosition();
  await createTree(await createAccount(), position);
  const duplicate = await createTree(account, position);
  const page = await openQueue(openPhone);
  const entry = await findEntry(page, 'Duplicates', displayName);

  await entry.getByRole('button', { name: 'Keep both' }).click();

  await expect(page.getByText('Tree kept')).toBeVisible();
  expect((await account.api.get(`/trees/${duplicate.id}`)).data.status).toBe('active');
});
