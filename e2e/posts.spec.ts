import type { Page } from '@playwright/test';

import { type Account, createAccount, expect, type OpenPhone, test } from './support';
import { createPost, createUniqueText } from './support/community';

const SERVER_ERROR = {
  type: 'refuse',
  status: 500,
  code: 'INTERNAL_ERROR',
  pathPattern: '^/posts/',
} as const;

/** The Friends filter of a new account shows no post of another test. */
async function openFriendsFeed(openPhone: OpenPhone, account?: Account) {
  const phone = await openPhone({ account, path: '/community?segment=posts' });
  await phone.page.getByRole('checkbox', { name: 'Friends' }).click();
  return phone;
}

async function createFriendWithPost() {
  const account = await createAccount();
  const friend = await createAccount({ displayName: 'Ada Birch' });
  await account.api.post('/friends', { inviteCode: friend.user.inviteCode });
  return { account, post: await createPost(friend) };
}

async function listFriendsFeed(account: Account) {
  return (await account.api.get('/posts', { params: { scope: 'friends' } })).data.items;
}

function pressPost(page: Page) {
  return page.getByRole('button', { name: 'Post', exact: true }).click();
}

test('a post with a photo appears in the feed, and its draft is gone', async ({ openPhone }) => {
  const account = await createAccount();
  const text = createUniqueText('Über den Dächern 🌳');
  const { page } = await openFriendsFeed(openPhone, account);
  await page.getByRole('button', { name: 'New post' }).click();
  await page.getByRole('textbox', { name: 'Your post' }).fill(text);
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await page.getByText('Take a photo').click();
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();

  await pressPost(page);

  await expect(page.getByRole('button', { name: text })).toBeVisible();
  expect(await listFriendsFeed(account)).toMatchObject([{ text, photoKey: expect.any(String) }]);
  await page.getByRole('button', { name: 'New post' }).click();
  await expect(page.getByRole('textbox', { name: 'Your post' })).toBeEmpty();
});

test('a server error shows its code, and the text survives a restart', async ({ openPhone }) => {
  const { page } = await openPhone({ path: '/posts/new', device: { faults: [SERVER_ERROR] } });
  await page.getByRole('textbox', { name: 'Your post' }).fill('Watering day on Sunday');

  await pressPost(page);
  await expect(page.getByText(/\(E500\)/)).toBeVisible();
  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Your post' })).toHaveValue(
    'Watering day on Sunday',
  );
});

test('a retry after a lost response creates no second post', async ({ openPhone }) => {
  const { page, account, setDeviceState } = await openPhone({
    path: '/posts/new',
    device: { faults: [{ type: 'dropResponse', pathPattern: '^/posts/' }] },
  });
  await page.getByRole('textbox', { name: 'Your post' }).fill('Watering day on Sunday');
  await pressPost(page);
  await expect(page.getByText(/\(E001\)/)).toBeVisible();
  await setDeviceState({ faults: [] });

  await pressPost(page);

  await expect(page.getByText('Your post is up')).toBeVisible();
  expect(await listFriendsFeed(account)).toHaveLength(1);
});

test('deleting a post from its detail returns to a feed without it', async ({ openPhone }) => {
  const account = await createAccount();
  const post = await createPost(account);
  const { page } = await openFriendsFeed(openPhone, account);
  await page.getByRole('button', { name: post.text }).click();

  await page.getByRole('button', { name: /^More about/ }).click();
  await page.getByText('Delete post').click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Nothing from friends yet' })).toBeVisible();
});

test('blocking an author removes their posts from the feed', async ({ openPhone }) => {
  const { account, post } = await createFriendWithPost();
  const { page } = await openFriendsFeed(openPhone, account);
  await expect(page.getByRole('button', { name: /^More about/ })).toHaveCount(1);
  await expect(page.getByText(post.text)).toBeVisible();

  await page.getByRole('button', { name: 'More about the post by Ada Birch' }).click();
  await page.getByText('Block Ada Birch').click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Nothing from friends yet' })).toBeVisible();
});
