import { randomUUID } from 'node:crypto';

import {
  createAccount,
  expect,
  MODERATOR_EMAIL,
  RANGER_EMAIL,
  signInAccount,
  uploadPhoto,
} from '../support';
import {
  createPost,
  createPlayableStory,
  hideItem,
  SAMPLE_TREE_PHOTO_PATH,
} from '../support/community';
import type { OpenPhone } from '../support/fixtures';
import { defineQueryStateScenes, defineScene } from '../support/scenes';

const FEED_PATH = '/community?segment=posts';
const POST_TEXT = 'Our cherry is in bloom! Come and sit under it before the wind takes the petals.';

async function createPhotoPost() {
  const account = await createAccount({ displayName: 'Katharina Hohenwarter-Lind' });
  const photoKey = await uploadPhoto(account, SAMPLE_TREE_PHOTO_PATH);
  return { account, post: await createPost(account, { text: POST_TEXT, photoKey }) };
}

async function openModeration(openPhone: OpenPhone, path = '/moderation') {
  return openPhone({ account: await signInAccount(MODERATOR_EMAIL), path });
}

defineScene('posts/feed', async ({ openPhone, t }) => {
  const { page } = await openPhone({ account: await signInAccount(RANGER_EMAIL), path: FEED_PATH });
  await page.getByRole('checkbox', { name: t('posts:scopes.friends') }).click();
  await expect(page.getByText('It took three of us')).toBeAttached();
  return { page };
});

defineScene('posts/feed-empty', async ({ openPhone, t }) => {
  const { page } = await openPhone({ path: FEED_PATH });
  await page.getByRole('checkbox', { name: t('posts:scopes.friends') }).click();
  await expect(page.getByText(t('posts:empty.friends.title'))).toBeAttached();
  return { page };
});

defineScene('posts/feed-hidden-no-home-area', async ({ openPhone, t }) => {
  const account = await createAccount({ hasHomeArea: false });
  await hideItem('post', (await createPost(account)).id);
  const { page } = await openPhone({ account, path: FEED_PATH });
  await expect(page.getByText(t('posts:hidden'))).toBeAttached();
  return { page };
});

defineQueryStateScenes('posts/feed', '^/posts', () => ({ path: FEED_PATH }));

defineScene('posts/composer', async ({ openPhone, t }) => {
  const { page } = await openPhone({ path: '/posts/new' });
  await page.getByRole('button', { name: t('posts:composer.publish'), exact: true }).click();
  await expect(page.getByText(t('posts:composer.textRequired'))).toBeVisible();
  return { page };
});

defineScene('posts/composer-offline', async ({ openPhone, t }) => {
  const phone = await openPhone({ path: '/posts/new', device: { connectionType: 'offline' } });
  const { page } = phone;
  await phone.setCameraPhoto(SAMPLE_TREE_PHOTO_PATH);
  await page.getByRole('textbox').fill(POST_TEXT);
  await page.getByRole('button', { name: t('queue:form.addPhoto') }).click();
  await page.getByText(t('queue:form.takePhoto')).click();
  await expect(page.getByRole('button', { name: t('posts:composer.removePhoto') })).toBeAttached();
  return { page };
});

defineScene('posts/detail', async ({ openPhone }) => {
  const { page } = await openPhone({ path: `/n/${(await createPhotoPost()).post.id}` });
  await expect(page.getByText(POST_TEXT)).toBeVisible();
  return { page };
});

defineScene('posts/detail-deleted', async ({ openPhone, t }) => {
  const { account, post } = await createPhotoPost();
  await account.api.delete(`/posts/${post.id}`);
  const { page } = await openPhone({ path: `/n/${post.id}` });
  await expect(page.getByText(t('posts:errors.POST_REMOVED'))).toBeVisible();
  return { page };
});

defineQueryStateScenes('posts/detail', '^/posts', () => ({ path: `/n/${randomUUID()}` }));

defineScene('sharing/sheet', async ({ openPhone, t }) => {
  const { page } = await openPhone({ path: `/n/${(await createPhotoPost()).post.id}` });
  await page.getByRole('button', { name: t('share'), exact: true }).click();
  await expect(page.getByRole('button', { name: 'WhatsApp' })).toBeEnabled();
  return { page };
});

defineScene('moderation/flag-sheet', async ({ openPhone, t }) => {
  const post = await createPost(await createAccount());
  const { page } = await openPhone({ path: `/n/${post.id}` });
  await page.getByRole('button', { name: t('posts:more', { name: 'Robin Ash' }) }).click();
  await page.getByText(t('posts:flag')).click();
  await page.getByRole('radio', { name: t('moderation:reasons.privacy.title') }).click();
  return { page };
});

for (const section of ['flagged', 'duplicates', 'openReports', 'verifiedReports']) {
  defineScene(`moderation/${section}`, async ({ openPhone, t }) => {
    const { page } = await openModeration(openPhone);
    await page.getByRole('checkbox', { name: t(`moderation:queue.sections.${section}`) }).click();
    await expect(page.getByRole('group').first()).toBeVisible();
    return { page };
  });
}

defineScene('moderation/flagged-story-and-tree', async ({ openPhone, t }) => {
  const story = await createPlayableStory(await createAccount());
  const { api } = await createAccount();
  await api.post('/flags', { itemType: 'tree', itemId: story.treeId, reason: 'wrongSpecies' });
  await api.post('/flags', { itemType: 'story', itemId: story.id, reason: 'privacy' });
  const { page } = await openModeration(openPhone);
  await expect(
    page.getByText(t('moderation:itemTypes.story'), { exact: true }).first(),
  ).toBeAttached();
  return { page };
});

defineScene('moderation/decisions', async ({ openPhone }) => {
  const { page } = await openModeration(openPhone, '/moderation/decisions');
  await expect(page.getByText(/^Lena · /).first()).toBeVisible();
  return { page };
});

defineQueryStateScenes('moderation/decisions', '^/moderation', async () => ({
  account: await signInAccount(MODERATOR_EMAIL),
  path: '/moderation/decisions',
}));

defineQueryStateScenes('moderation/queue', '^/moderation', async () => ({
  account: await signInAccount(MODERATOR_EMAIL),
  path: '/moderation',
}));
