import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createAccount, createTree, expect, test } from './support';

/** Returns a tree with one vote, and its finder's name, which identifies its row. */
async function createCandidate() {
  const finderName = `Finder ${randomUUID().slice(0, 8)}`;
  const finder = await createAccount({ displayName: finderName });
  const tree = await createTree(finder);
  await finder.api.post('/votes', { treeId: tree.id });
  return { tree, finderName };
}

function getCandidateRow(page: Page, finderName: string) {
  return page.getByRole('button', { name: `Found by ${finderName}` }).locator('..');
}

test('Acceptance check 5: a second vote is refused and changes no count', async ({ openPhone }) => {
  const { tree, finderName } = await createCandidate();
  const { page, account } = await openPhone({ path: '/community' });
  const row = getCandidateRow(page, finderName);
  await row.getByRole('button', { name: /^Vote for/ }).click();
  await expect(row).toContainText('2 votes');

  await row.getByRole('button', { name: /^You voted for/ }).click();

  await expect(page.getByText('Already voted today')).toBeVisible();
  await expect(row).toContainText('2 votes');
  expect((await account.api.get(`/trees/${tree.id}`)).data.voteCount).toBe(2);
});

test('the vote of another user changes the count without a refresh', async ({ openPhone }) => {
  const { tree, finderName } = await createCandidate();
  const { page } = await openPhone({ path: '/community' });
  const row = getCandidateRow(page, finderName);
  await expect(row).toContainText('1 vote');

  await (await createAccount()).api.post('/votes', { treeId: tree.id });

  await expect(row).toContainText('2 votes');
});
