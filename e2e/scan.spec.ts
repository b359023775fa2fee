import type { Page } from '@playwright/test';

import { getDistanceMetres } from '@/geo/coordinate';

import {
  type Account,
  createAccount,
  createRemotePosition,
  createTree,
  expect,
  test,
} from './support';
import { importTree, moveNorth } from './support/trees';

async function takePhoto(page: Page) {
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
}

/** Saves the best suggestion and resolves with its name, which depends on the server's model. */
async function saveBestSuggestion(page: Page) {
  const saveButton = page.getByRole('button', { name: /^Save as / });
  const label = await saveButton.getAttribute('aria-label');
  await saveButton.click();
  return label?.replace('Save as ', '');
}

async function waitForScannedTrees(account: Account, treeCount: number) {
  const fetchTrees = async () => (await account.api.get('/me/trees?relation=scanned')).data.items;
  await expect.poll(fetchTrees).toHaveLength(treeCount);
  return fetchTrees();
}

test('three taps lead from the map to a named pin and its award', async ({ openPhone }) => {
  const { page } = await openPhone({ device: { position: createRemotePosition() } });
  await expect(page.getByText('No trees here yet — scan the first.')).toBeVisible();

  await takePhoto(page);
  const name = await saveBestSuggestion(page);

  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('button', { name: `${name}, Needs a guardian` })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Your balance: 5 EIT' })).toBeVisible();
});

test('a second phone sees a scanned tree without a refresh', async ({ openPhone }) => {
  const device = { position: createRemotePosition() };
  const scanner = await openPhone({ device });
  const observer = await openPhone({ device });
  await expect(observer.page.getByText('No trees here yet')).toBeVisible();

  await takePhoto(scanner.page);
  const name = await saveBestSuggestion(scanner.page);

  await expect(
    observer.page.getByRole('button', { name: `${name}, Needs a guardian` }),
  ).toBeVisible();
});

test('a second scan at the automatic position is a separate tree', async ({ openPhone }) => {
  const { page, account } = await openPhone();

  await takePhoto(page);
  await saveBestSuggestion(page);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await takePhoto(page);
  await saveBestSuggestion(page);

  const [second, first] = await waitForScannedTrees(account, 2);
  expect(getDistanceMetres(first, second)).toBeGreaterThan(15);
});

test('Acceptance check 11: a denied camera shows an explanation and a settings link', async ({
  openPhone,
}) => {
  const { page, getOutputs } = await openPhone({ device: { cameraPermission: 'denied' } });

  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await expect(page.getByText('Treeward needs the camera')).toBeVisible();
  await page.getByRole('button', { name: 'Open settings' }).click();

  await expect(page.getByRole('button', { name: 'Take photo' })).toHaveCount(0);
  expect(await getOutputs('systemSettings')).toHaveLength(1);
  expect(await getOutputs('photoCapture')).toHaveLength(0);
});

test('the creator confirms the species that the server gave an offline scan', async ({
  openPhone,
}) => {
  const { page, account, setDeviceState } = await openPhone({
    device: { position: createRemotePosition() },
  });
  await setDeviceState({ connectionType: 'offline' });
  await takePhoto(page);
  await page.getByRole('button', { name: 'Save, identify later' }).click();
  await expect(page.getByText('once this tree has been sent')).toBeVisible();

  await setDeviceState({ connectionType: 'wifi' });
  await expect(page.getByText(/^Unconfirmed · \d+% match/)).toBeVisible({ timeout: 30_000 });
  await page.getByRole('button', { name: 'Confirm', exact: true }).click();

  await expect(page.getByText(/^Unconfirmed/)).toHaveCount(0);
  expect(await waitForScannedTrees(account, 1)).toMatchObject([{ speciesState: 'confirmed' }]);
});

test('with an imprecise fix the tree is saved where the user drags the map', async ({
  openPhone,
}) => {
  const position = createRemotePosition();
  const { page, account } = await openPhone({ device: { position, accuracyMetres: 60 } });
  await takePhoto(page);
  await page.getByRole('button', { name: 'Place the pin', exact: true }).click();
  const coordinateField = page.getByRole('textbox', { name: 'Latitude and longitude' });
  const initialText = await coordinateField.inputValue();

  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(200, 450, { steps: 10 });
  await page.mouse.up();
  await expect(coordinateField).not.toHaveValue(initialText);
  await page.getByRole('button', { name: 'Use this position' }).click();
  await saveBestSuggestion(page);

  const [tree] = await waitForScannedTrees(account, 1);
  expect(getDistanceMetres(position, tree)).toBeGreaterThan(20);
  expect(tree.lat).toBeGreaterThan(position.lat);
  expect(tree.lng).toBeCloseTo(position.lng, 6);
});

test('choosing a nearby tree opens it and creates no second tree', async ({ openPhone }) => {
  const existingTree = await createTree(await createAccount({ displayName: 'Jonas' }));
  const { page, account } = await openPhone({ device: { position: moveNorth(existingTree, 6) } });

  await takePhoto(page);
  await page.getByRole('checkbox', { name: /^English oak, 6.m away/ }).click();
  const upload = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('button', { name: 'Yes, it is this tree' }).click();

  await expect(page.getByText('Found by Jonas')).toBeVisible();
  expect(await (await upload).json()).toMatchObject({ id: existingTree.id });
  await waitForScannedTrees(account, 0);
});

test('the first photo of an imported tree earns the scan award', async ({ openPhone }) => {
  const account = await createAccount();
  const position = createRemotePosition();
  await importTree(account, position);
  const { page } = await openPhone({ account, device: { position: moveNorth(position, 5) } });

  await page.getByRole('button', { name: 'Small-leaved lime, Take the first photo' }).click();
  await page.getByRole('button', { name: 'Take the first photo', exact: true }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Add the first photo' }).click();

  await expect(page.getByRole('img', { name: 'Photo: Small-leaved lime' })).toBeVisible();
  expect((await account.api.get('/me')).data.eitBalance).toBe(5);
});
