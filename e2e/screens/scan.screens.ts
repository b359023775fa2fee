import type { Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import {
  createAccount,
  createRemotePosition,
  createTree,
  expect,
  type PhoneOptions,
} from '../support';
import { defineScene } from '../support/scenes';
import { moveNorth } from '../support/trees';

const OAK_RECOGNITION: Schemas['Recognition'] = {
  suggestions: [
    {
      taxonId: 'quercus-robur',
      name: 'English oak',
      scientificName: 'Quercus robur',
      confidence: 0.58,
    },
    {
      taxonId: 'quercus-petraea',
      name: 'Sessile oak',
      scientificName: 'Quercus petraea',
      confidence: 0.31,
    },
    {
      taxonId: 'quercus-rubra',
      name: 'Northern red oak',
      scientificName: 'Quercus rubra',
      confidence: 0.06,
    },
  ],
  genus: { scientificName: 'Quercus', names: { en: 'an oak', de: 'eine Eiche' } },
  isPlant: true,
  isLowConfidence: false,
};

interface ResultScene {
  /** Translation key of a button that the finished scene shows. */
  buttonKey: string;
  recognition?: Partial<Schemas['Recognition']>;
  getOptions?: () => PhoneOptions | Promise<PhoneOptions>;
}

/** The response is fixed, so that each state can be drawn whichever model the server has. */
function setRecognition(page: Page, json: Schemas['Recognition']) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return page.route('**/scans/recognise', (route) => route.fulfill({ json, headers }));
}

function defineResultScene(name: string, { buttonKey, recognition, getOptions }: ResultScene) {
  defineScene(`scan/${name}`, async ({ openPhone, t }) => {
    const { page } = await openPhone({ path: '/scan', ...(await getOptions?.()) });
    await setRecognition(page, { ...OAK_RECOGNITION, ...recognition });
    await page.getByRole('button', { name: t('scan:camera.shutter') }).click();
    await expect(page.getByRole('button', { name: t(buttonKey), exact: true })).toBeAttached();
    return { page };
  });
}

defineScene('scan/camera', async ({ openPhone, t }) => {
  const { page } = await openPhone({ path: '/scan' });
  await expect(page.getByRole('button', { name: t('scan:camera.shutter') })).toBeEnabled();
  return { page };
});

defineScene('scan/camera-denied', async ({ openPhone, t }) => {
  const { page } = await openPhone({ path: '/scan', device: { cameraPermission: 'denied' } });
  await expect(page.getByText(t('scan:camera.deniedTitle'))).toBeVisible();
  return { page };
});

defineScene('scan/pin-placement', async ({ openPhone, t }) => {
  const { page } = await openPhone({ device: { accuracyMetres: 40 } });
  await expect(page.getByTestId(/^pin-/).first()).toBeAttached();
  await page.getByRole('button', { name: t('map:actions.scan'), exact: true }).click();
  await page.getByRole('button', { name: t('scan:camera.shutter') }).click();
  await page.getByRole('button', { name: t('scan:save.placePin'), exact: true }).click();
  await expect(page.getByText(t('map:placement.hint'))).toBeVisible();
  return { page };
});

defineResultScene('suggestions', { buttonKey: 'scan:addPhoto' });

defineResultScene('low-confidence-with-nearby-trees', {
  buttonKey: 'scan:addPhoto',
  recognition: { genus: null, isLowConfidence: true },
  getOptions: async () => {
    const account = await createAccount();
    const position = createRemotePosition();
    await createTree(account, moveNorth(position, 4));
    await createTree(account, { ...moveNorth(position, -11), speciesTaxonId: 'tilia-cordata' });
    return { account, device: { position } };
  },
});

defineResultScene('no-plant', {
  buttonKey: 'scan:save.unknown',
  recognition: { suggestions: [], genus: null, isPlant: false },
});

defineResultScene('loading', {
  buttonKey: 'scan:save.pending',
  getOptions: () => ({
    device: { faults: [{ type: 'delay', delayMs: 600_000, pathPattern: '^/scans' }] },
  }),
});

defineResultScene('error', {
  buttonKey: 'retry',
  getOptions: () => ({
    device: {
      faults: [{ type: 'refuse', status: 503, code: 'INTERNAL_ERROR', pathPattern: '^/scans' }],
    },
  }),
});

defineResultScene('mobile-data', {
  buttonKey: 'scan:identifyNow',
  getOptions: () => ({ device: { connectionType: 'mobile' } }),
});

defineResultScene('offline-approximate-location', {
  buttonKey: 'scan:save.placePin',
  getOptions: () => ({ device: { connectionType: 'offline', accuracyMetres: 2000 } }),
});
