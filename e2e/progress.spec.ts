import { createAccount, createTree, expect, test } from './support';

const LEADERBOARDS_PATH = '/community?segment=leaderboards';
const DAY_MS = 24 * 60 * 60 * 1000;

test('My progress follows a scan without a refresh', async ({ openPhone }) => {
  const { page, account } = await openPhone({ path: '/me' });
  await expect(page.getByText('50 points to Sprout')).toBeVisible();
  await createTree(account);

  await expect(page.getByText('45 points to Sprout')).toBeVisible();
  await page.getByRole('button', { name: 'Species found: 1' }).click();
  await expect(page.getByText('Quercus robur')).toBeVisible();
});

test('an award that arrived while the phone was offline is announced on reconnection', async ({
  openPhone,
}) => {
  const { page, account, setDeviceState } = await openPhone({ path: '/me/history' });
  await expect(page.getByText('No EIT yet')).toBeVisible();
  await page.waitForFunction(
    (key) => localStorage.getItem(key),
    `app:lastSeenAward:${account.user.id}`,
  );
  await setDeviceState({ connectionType: 'offline' });
  await createTree(account);
  await setDeviceState({ connectionType: 'wifi' });
  await expect(page.getByRole('status')).toContainText('+5 EIT');
});

test('the history shows the reversal of a deleted tree', async ({ openPhone }) => {
  const account = await createAccount();
  await account.api.delete(`/trees/${(await createTree(account)).id}`);
  const { page } = await openPhone({ account, path: '/me/history' });
  await expect(page.getByText('Taken back: the item was removed')).toBeVisible();
  await expect(page.getByText('−5', { exact: true })).toBeVisible();
});

test('My progress is available at an offline launch', async ({ openPhone }) => {
  const { page, setDeviceState, restartApp } = await openPhone({ path: '/me' });
  await page.waitForFunction(() => localStorage.getItem('app:queryCache')?.includes('rankPoints'));
  await setDeviceState({ connectionType: 'offline' });
  await restartApp();
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await expect(page.getByText('50 points to Sprout')).toBeVisible();
});

for (const scope of ['Neighbourhood', 'City', 'Country', 'World']) {
  test(`the ${scope} leaderboard pins the user's own row`, async ({ openPhone }) => {
    const account = await createAccount({ displayName: 'Ranked Rae' });
    await createTree(account);
    const { page } = await openPhone({
      account,
      path: `${LEADERBOARDS_PATH}&board=${scope.toLowerCase()}`,
    });
    await expect(page.getByRole('checkbox', { name: scope })).toBeChecked();
    await expect(
      page.getByRole('group', { name: /Ranked Rae \(you\), 5 points, .*(behind|Level with)/ }),
    ).toBeInViewport();
  });
}

test('without a home area World is the only area leaderboard, with a prompt', async ({
  openPhone,
}) => {
  const { page } = await openPhone({
    account: await createAccount({ hasHomeArea: false }),
    path: LEADERBOARDS_PATH,
  });
  await expect(page.getByRole('button', { name: 'Set home area' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /Neighbourhood|City|Country|World/ })).toHaveText(
    ['World'],
  );
});

test("the Rainforest shows each member's Oasis date and weeks left", async ({ openPhone }) => {
  const { page } = await openPhone({ path: '/community?segment=rainforest' });
  await expect(page.getByText(/^Member since \d+ \w+/).first()).toBeVisible();
  await expect(page.getByText(/^weeks? left$/).first()).toBeVisible();
});

test('the Rainforest tells a non-member how to join', async ({ openPhone }) => {
  const { page } = await openPhone({ path: '/community?segment=rainforest' });
  await expect(page.getByRole('heading', { name: '100 points to the Oasis' })).toBeVisible();
});

test('a new season changes the icon and shows a notice', async ({ openPhone }) => {
  const { page, setDeviceState } = await openPhone({ path: '/settings' });
  await page.waitForFunction(() => localStorage.getItem('app:announcedSeason'));
  await setDeviceState({ isForeground: false, clockOffsetMs: 100 * DAY_MS });
  await setDeviceState({ isForeground: true });

  const notice = page.getByRole('status').getByText(/^\w+ is here$/);
  const announcedSeason = (await notice.innerText()).split(' ')[0]?.toLowerCase();
  expect(await page.evaluate(() => window.simulatedDevice.getState().appIconSeason)).toBe(
    announcedSeason,
  );
});
