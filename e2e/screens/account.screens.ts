import {
  createAccount,
  createRemotePosition,
  createTree,
  expect,
  RANGER_EMAIL,
  signInAccount,
} from '../support';
import { defineQueryStateScenes, defineScene } from '../support/scenes';

const LEADERBOARDS_PATH = '/community?segment=leaderboards';
const RAINFOREST_PATH = '/community?segment=rainforest';

const getSeededRanger = () => signInAccount(RANGER_EMAIL);

/** Captures `path` once it has loaded, after pressing the button whose label has `buttonKey`. */
function definePathScene(
  name: string,
  path: string,
  getAccount = getSeededRanger,
  buttonKey?: string,
) {
  defineScene(name, async ({ openPhone, t }) => {
    const { page } = await openPhone({ account: await getAccount(), path });
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: t('loading') })).toHaveCount(0);
    if (buttonKey) await page.getByRole('button', { name: t(buttonKey) }).click();
    return { page };
  });
}

function defineDataScenes(name: string, path: string, apiPathPattern: string) {
  definePathScene(`${name}-filled`, path);
  definePathScene(`${name}-new-account`, path, createAccount);
  defineQueryStateScenes(name, apiPathPattern, () => ({ path }));
}

defineDataScenes('me/progress', '/me', '^/me/progress');
defineDataScenes('me/history', '/me/history', '^/me/ledger');
defineDataScenes('me/species', '/me/species', '^/me/species');
defineDataScenes('me/missions', '/me/missions', '^/me/progress');
defineDataScenes('me/friends', '/i', '^/(friends|me/boost)');
defineDataScenes('community/leaderboard', LEADERBOARDS_PATH, '^/leaderboards');
defineDataScenes('community/rainforest', RAINFOREST_PATH, '^/(rainforest|me/progress)');

definePathScene('me/ranks', '/me', getSeededRanger, 'progress:showRanks');
definePathScene('me/co2', '/me', getSeededRanger, 'progress:co2.label');
definePathScene('me/invite-link', '/i/K7QM2XPD');
definePathScene('community/leaderboard-game', `${LEADERBOARDS_PATH}&board=flight`);
definePathScene('community/leaderboard-no-home-area', LEADERBOARDS_PATH, () =>
  createAccount({ hasHomeArea: false }),
);
definePathScene('community/leaderboard-empty', LEADERBOARDS_PATH, async () => {
  const account = await createAccount({ hasHomeArea: false });
  const position = createRemotePosition();
  const [city] = (await account.api.post('/areas/cities', position)).data.items;
  const { data: user } = await account.api.put('/me/home-area', { ...position, cityId: city.id });
  return { ...account, user };
});
definePathScene('settings/main', '/settings');
definePathScene('settings/name', '/settings', getSeededRanger, 'settings:displayName');
definePathScene('settings/language', '/settings', getSeededRanger, 'settings:language');
definePathScene('settings/delete', '/settings', createAccount, 'settings:deleteAccount.label');
definePathScene('settings/home-area', '/settings/home-area');
definePathScene('settings/credits', '/settings/credits');
definePathScene('settings/blocked-empty', '/settings/blocked', createAccount);
definePathScene('settings/blocked-filled', '/settings/blocked', async () => {
  const [account, other] = await Promise.all([
    createAccount(),
    createAccount({ displayName: 'Sam Thorn' }),
  ]);
  await account.api.put(`/blocks/${other.user.id}`);
  return account;
});
defineQueryStateScenes('settings/blocked', 'blocks', () => ({ path: '/settings/blocked' }));

defineScene('me/award', async ({ openPhone, t }) => {
  const { page, account } = await openPhone({ path: '/me' });
  await expect(page.getByText(t('progress:balance'))).toBeVisible();
  await createTree(account);
  await expect(page.getByRole('status')).toBeVisible();
  return { page };
});

defineScene('settings/failed-action', async ({ openPhone, t }) => {
  const { page } = await openPhone({
    path: '/settings',
    device: {
      faults: [
        { type: 'refuse', status: 503, code: 'DATABASE_UNAVAILABLE', pathPattern: '^/me/export' },
      ],
    },
  });
  await page.getByRole('button', { name: t('settings:exportData') }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  return { page };
});
