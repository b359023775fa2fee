import {
  createAccount,
  createRemotePosition,
  createTree,
  expect,
  RANGER_EMAIL,
  signInAccount,
} from '../support';
import { defineScene } from '../support/scenes';

const PINS = /^pin-/;

defineScene('map/town', async ({ openPhone, t }) => {
  const { page } = await openPhone({ account: await signInAccount(RANGER_EMAIL) });
  await expect(page.getByTestId(PINS).first()).toBeAttached();
  await expect(page.getByText(t('map:nearby.pill', { count: 20 }))).toBeVisible();
  return { page };
});

defineScene('map/missions', async ({ openPhone, t }) => {
  const { page } = await openPhone({ account: await signInAccount(RANGER_EMAIL) });
  await page.getByText(t('map:nearby.pill', { count: 20 })).click();
  await expect(page.getByText(t('map:nearby.fromUser'))).toBeVisible();
  return { page };
});

defineScene('map/species-picker', async ({ openPhone, t }) => {
  const { page } = await openPhone();
  await page.getByRole('button', { name: t('map:filter.species'), exact: true }).click();
  await page.getByRole('textbox', { name: t('species:picker.searchLabel') }).fill('acer');
  await expect(page.getByText('Acer campestre')).toBeAttached();
  return { page };
});

defineScene('map/without-tiles', async ({ openPhone }) => {
  const account = await createAccount();
  const position = createRemotePosition();
  const taxonIds = ['quercus-robur', 'prunus-avium', 'picea-abies', 'betula-pendula'];
  for (const [index, speciesTaxonId] of taxonIds.entries()) {
    const lat = position.lat + Math.sin(index * 1.7 + 0.5) * 4e-4;
    const lng = position.lng + Math.cos(index * 1.7 + 0.5) * 7e-4;
    await createTree(account, { lat, lng, speciesTaxonId });
  }
  const { page } = await openPhone({ account, device: { position } });
  await expect(page.getByTestId(PINS)).toHaveCount(taxonIds.length);
  return { page };
});

defineScene('map/empty', async ({ openPhone, t }) => {
  const { page } = await openPhone({ device: { position: createRemotePosition() } });
  await expect(page.getByText(t('map:status.empty'))).toBeVisible();
  return { page };
});

defineScene('map/offline-with-queued-scan', async ({ openPhone, t }) => {
  const { page, setDeviceState } = await openPhone();
  await expect(page.getByTestId(PINS).first()).toBeAttached();
  await setDeviceState({ connectionType: 'offline' });
  await page.getByRole('button', { name: t('map:actions.scan'), exact: true }).click();
  await page.getByRole('button', { name: t('scan:camera.shutter') }).click();
  await page.getByRole('button', { name: t('scan:save.pending') }).click();
  await page.getByRole('button', { name: t('back'), exact: true }).click();
  await expect(page.getByText(t('map:status.offline'))).toBeVisible();
  return { page };
});

defineScene('map/error', async ({ openPhone, t }) => {
  const { page } = await openPhone({
    device: {
      faults: [{ type: 'refuse', status: 500, code: 'INTERNAL_ERROR', pathPattern: '^/map' }],
    },
  });
  await expect(page.getByRole('button', { name: t('retry') })).toBeVisible();
  return { page };
});

defineScene('map/world', async ({ openPhone }) => {
  const { page } = await openPhone({
    account: await createAccount({ hasHomeArea: false }),
    device: { locationPermission: 'denied' },
  });
  await expect(page.getByTestId('map').getByRole('button').first()).toBeAttached();
  return { page };
});

defineScene('map/loading', async ({ openPhone, t }) => {
  const { page } = await openPhone({
    device: { faults: [{ type: 'delay', delayMs: 600_000, pathPattern: '^/map' }] },
  });
  await expect(page.getByText(t('map:status.loading'))).toBeVisible();
  return { page };
});
