import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import town from '../../dev/map/town.json';
import { createAccount, createRemotePosition, createTree, expect } from '../support';
import {
  createPlanting,
  createReport,
  createStory,
  getSeedPhotoPath,
} from '../support/fieldContent';
import { defineQueryStateScenes, defineScene } from '../support/scenes';

type Translate = (key: string, options?: Record<string, unknown>) => string;

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function addPhoto(page: Page, t: Translate) {
  await pressButton(page, t('queue:form.addPhoto'));
  await pressButton(page, t('queue:form.takePhoto'));
  await expect(page.getByRole('button', { name: t('queue:form.changePhoto') })).toBeEnabled();
}

defineScene('reports/form-filled', async ({ openPhone, t }) => {
  const { page } = await openPhone({ path: '/report', device: { position: town.centre } });
  await page.getByRole('radio', { name: t('reports:types.dumping.title') }).click();
  await addPhoto(page, t);
  await page.getByRole('textbox').fill('Two bags, a box and an old tyre behind the birch.');
  return { page };
});

defineScene('reports/form-incomplete', async ({ openPhone, t }) => {
  const { page } = await openPhone({ path: '/report', device: { locationPermission: 'denied' } });
  await pressButton(page, t('reports:form.submit'));
  await expect(page.getByText(t('queue:form.incomplete'))).toBeVisible();
  return { page };
});

defineScene('reports/form-ragweed-nearby', async ({ openPhone, t }) => {
  const position = createRemotePosition();
  await createReport(await createAccount(), {
    ...position,
    lat: position.lat + 3e-4,
    type: 'ragweed',
  });
  const { page } = await openPhone({ path: '/report', device: { position } });
  await page.getByRole('radio', { name: t('reports:types.ragweed.title') }).click();
  await page.getByText(t('reports:form.nearbyHint')).scrollIntoViewIfNeeded();
  return { page };
});

defineScene('reports/detail', async ({ openPhone, t }) => {
  const account = await createAccount();
  const { page } = await openPhone({ account, path: `/r/${(await createReport(account)).id}` });
  await expect(page.getByText(t('reports:status.open.description'))).toBeVisible();
  return { page };
});

defineScene('reports/photo', async ({ openPhone, t }) => {
  const { id } = await createReport(await createAccount(), { type: 'hazard' });
  const { page } = await openPhone({ path: `/r/${id}` });
  await pressButton(page, t('queue:detail.openPhoto'));
  return { page };
});

defineScene('reports/detail-deleted', async ({ openPhone, t }) => {
  const account = await createAccount();
  const { id } = await createReport(account);
  await account.api.delete(`/reports/${id}`);
  const { page } = await openPhone({ account, path: `/r/${id}` });
  await expect(page.getByText(t('reports:errors.REPORT_REMOVED'))).toBeVisible();
  return { page };
});

defineQueryStateScenes('reports/detail', '^/reports', () => ({ path: `/r/${randomUUID()}` }));

defineScene('plantings/form-empty', async ({ openPhone, t }) => {
  const { page } = await openPhone({ path: '/plant' });
  await expect(page.getByText(t('plantings:form.chooseSpeciesHint'))).toBeVisible();
  return { page };
});

defineScene('plantings/form-draft', async ({ openPhone, t }) => {
  const { page, setCameraPhoto } = await openPhone({ path: '/plant' });
  await setCameraPhoto(getSeedPhotoPath('planting'));
  await pressButton(page, t('plantings:form.chooseSpecies'));
  await page.getByRole('dialog').getByRole('textbox').fill('Tilia cordata');
  await page
    .getByRole('button', { name: /, Tilia cordata/ })
    .first()
    .click();
  await addPhoto(page, t);
  await page.reload();
  await expect(page.getByText(t('queue:form.draftRestored'))).toBeVisible();
  return { page };
});

defineScene('plantings/detail', async ({ openPhone, t }) => {
  const { id } = await createPlanting(await createAccount({ displayName: 'Jonas' }));
  const { page } = await openPhone({ path: `/p/${id}` });
  await expect(page.getByText(t('plantings:detail.missionDescription'))).toBeVisible();
  return { page };
});

defineQueryStateScenes('plantings/detail', '^/plantings', () => ({ path: `/p/${randomUUID()}` }));

defineScene('stories/list', async ({ openPhone, t }) => {
  const account = await createAccount();
  const tree = await createTree(account);
  await createStory(account, tree.id, 17);
  await createStory(await createAccount({ displayName: 'Amira' }), tree.id);
  const { page } = await openPhone({ account, path: `/t/${tree.id}` });
  await page.getByText(t('trees:segments.stories', { count: 2 })).click();
  await page.getByText('0:17').scrollIntoViewIfNeeded();
  return { page };
});

for (const phase of ['recording', 'preview', 'denied'] as const) {
  defineScene(`stories/recorder-${phase}`, async ({ openPhone, t }) => {
    const account = await createAccount();
    const { page } = await openPhone({
      account,
      path: `/t/${(await createTree(account)).id}`,
      device: { microphonePermission: phase === 'denied' ? 'denied' : 'granted' },
    });
    await pressButton(page, t('trees:actions.recordStory'));
    if (phase === 'denied') {
      await expect(page.getByText(t('stories:recorder.deniedTitle'))).toBeVisible();
      return { page };
    }
    await pressButton(page, t('stories:recorder.start'));
    await expect(page.getByRole('timer')).toHaveText(/^0:0[2-9]/);
    if (phase === 'preview') await pressButton(page, t('stories:recorder.stop'));
    return { page };
  });
}
