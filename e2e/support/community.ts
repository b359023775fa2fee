import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Schemas } from '@/api/types';

import { REPOSITORY_ROOT } from '../../scripts/stacks';
import { createAccount, type Account } from './accounts';
import { createTree } from './content';
import { getSeedPhotoPath } from './fieldContent';

export const SAMPLE_TREE_PHOTO_PATH = getSeedPhotoPath('tree-cherry');
const SAMPLE_STORY_PATH = path.join(REPOSITORY_ROOT, 'server/dev/assets/story.m4a');

/** The suffix tells this test's text from those of the tests that run beside it. */
export function createUniqueText(text: string): string {
  return `${text} ${randomUUID().slice(0, 6)}`;
}

export async function createPost(
  account: Account,
  fields: Partial<Schemas['PostUpload']> = {},
): Promise<Schemas['PostDetail']> {
  const upload = { text: createUniqueText('The linden is in bloom.'), ...fields };
  return (await account.api.put(`/posts/${randomUUID()}`, upload)).data;
}

/** Stores a story of 12 seconds on a new tree. */
export async function createPlayableStory(account: Account): Promise<Schemas['StoryDetail']> {
  const form = new FormData();
  form.append('file', new File([await readFile(SAMPLE_STORY_PATH)], 'story.m4a'));
  const { audioKey } = (await account.api.post('/media', form)).data;
  const treeId = (await createTree(account)).id;
  return (await account.api.put(`/stories/${randomUUID()}`, { treeId, audioKey })).data;
}

/** Flags the item from three new accounts. */
export async function hideItem(itemType: Schemas['ItemType'], itemId: string): Promise<void> {
  const accounts = await Promise.all(Array.from({ length: 3 }, () => createAccount()));
  for (const { api } of accounts) await api.post('/flags', { itemType, itemId, reason: 'spam' });
}
