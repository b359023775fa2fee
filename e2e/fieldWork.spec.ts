import type { Page } from '@playwright/test';

import { createAccount, createRemotePosition, createTree, expect, test } from './support';
import { createReport, fetchStoredRows } from './support/fieldContent';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function addPhoto(page: Page) {
  await pressButton(page, 'Add a photo');
  await pressButton(page, 'Choose from your photos');
  await expect(page.getByRole('button', { name: 'Change the photo' })).toBeEnabled();
}

test('a report made offline opens at once and is sent on reconnection', async ({ openPhone }) => {
  const note = 'Müll 🗑️ نفايات <script>';
  const { page, account, setDeviceState } = await openPhone({
    device: { connectionType: 'offline', position: createRemotePosition() },
  });
  await pressButton(page, 'Report');
  await page.getByRole('radio', { name: /^Illegal dumping/ }).click();
  await addPhoto(page);
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await pressButton(page, 'Send report');
  await expect(page.getByText('Not sent yet')).toBeVisible();
  await expect(page.getByText(note)).toBeVisible();

  await setDeviceState({ connectionType: 'mobile' });

  await expect(page.getByText('A moderator will look at this next.')).toBeVisible();
  expect((await fetchStoredRows(account)).reports).toMatchObject([{ type: 'dumping', note }]);
});

test('a report draft survives a restart with its photo and pin', async ({ openPhone }) => {
  const { page, account, restartApp } = await openPhone({
    path: '/report',
    device: { locationPermission: 'denied' },
  });
  const position = createRemotePosition();
  await page.getByRole('radio', { name: /^Dangerous tree/ }).click();
  await addPhoto(page);
  await pressButton(page, 'Place pin');
  await page
    .getByRole('textbox', { name: 'Latitude and longitude' })
    .fill(`${position.lat}, ${position.lng}`);
  await pressButton(page, 'Use this position');
  await page.getByRole('textbox', { name: 'Note' }).fill('Split trunk');

  await restartApp();
  await pressButton(page, 'Report');
  await pressButton(page, 'Send report');

  await expect(page.getByText('A moderator will look at this next.')).toBeVisible();
  const { reports } = await fetchStoredRows(account);
  expect(reports).toMatchObject([{ type: 'hazard', note: 'Split trunk', ...position }]);
});

test('deleting a report takes back its award', async ({ openPhone }) => {
  const account = await createAccount();
  const { page } = await openPhone({ account, path: `/r/${(await createReport(account)).id}` });

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete report');
  await pressButton(page, 'Delete');

  await expect(page.getByText('Report deleted.')).toBeVisible();
  expect((await account.api.get('/me')).data.eitBalance).toBe(0);
});

// At any moment, at least one of these zones is on a different day than UTC.
for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test(`a planting dated today in ${timezoneId} keeps its date`, async ({ openPhone }) => {
    const { page, account } = await openPhone({
      path: '/plant',
      timezoneId,
      device: { position: createRemotePosition() },
    });
    const plantedOn = await page.getByLabel('Planted on').inputValue();
    await pressButton(page, 'Choose the species');
    await page.getByRole('dialog').getByRole('textbox').fill('Dragon tree');
    await pressButton(page, /Dragon tree/);
    await addPhoto(page);

    await pressButton(page, 'Save planting');

    await expect(page.getByText(/kg of CO₂ a year/)).toBeVisible();
    await expect(page.getByText(`Planted by you on ${Number(plantedOn.slice(8))} `)).toBeVisible();
    const { plantings } = await fetchStoredRows(account);
    expect(plantings).toMatchObject([{ speciesName: 'Dragon tree', plantedOn }]);
  });
}

test('a recorded story plays for another user', async ({ openPhone }) => {
  const author = await createAccount({ displayName: 'Amira' });
  const path = `/t/${(await createTree(author)).id}`;
  const { page } = await openPhone({ account: author, path });
  await pressButton(page, 'Record Story');
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer')).toHaveText(/^0:0[3-9]/);
  await pressButton(page, 'Stop recording');
  await pressButton(page, 'Save story');
  await expect.poll(async () => (await fetchStoredRows(author)).stories).toHaveLength(1);

  const { page: listenerPage } = await openPhone({ path });
  await listenerPage.getByText('Stories · 1').click();
  await pressButton(listenerPage, 'Play the story by Amira');

  const position = listenerPage.getByRole('progressbar', { name: 'Playback position' });
  await expect(position).not.toHaveAttribute('aria-valuenow', '0');
});

test('a crafted card is revealed and joins the collection', async ({ openPhone }) => {
  const account = await createAccount();
  const path = `/t/${(await createTree(account)).id}`;
  const { page } = await openPhone({ account, path, isMotionReduced: false });

  await pressButton(page, 'Craft Card');
  await expect(page.getByRole('heading', { name: 'New card!' })).toBeVisible();
  await pressButton(page, 'See my cards');

  await expect(page.getByText('1 card · 1 species')).toBeVisible();
  await expect(page.getByRole('button', { name: /^English oak, / })).toBeVisible();
});
