import {
  createAccount,
  createRemotePosition,
  createTree,
  expect,
  type OpenPhone,
  test,
} from './support';
import { moveNorth } from './support/trees';

/** Opens the map on an oak, with a lime `limeDistanceMetres` north of it. */
async function openMapWithTwoTrees(openPhone: OpenPhone, limeDistanceMetres = 50) {
  const account = await createAccount();
  const position = createRemotePosition();
  await createTree(account, position);
  await createTree(account, {
    ...moveNorth(position, limeDistanceMetres),
    speciesTaxonId: 'tilia-cordata',
  });
  const phone = await openPhone({ account, device: { position } });
  const map = phone.page.getByTestId('map');
  const oakPin = map.getByRole('button', { name: /^English oak/ });
  const limePin = map.getByRole('button', { name: /^Small-leaved lime/ });
  return { ...phone, oakPin, limePin };
}

test('the species filter leaves only the pins of that species', async ({ openPhone }) => {
  const { page, oakPin, limePin } = await openMapWithTwoTrees(openPhone);
  await expect(oakPin).toBeVisible();

  await page.getByRole('button', { name: 'Species', exact: true }).click();
  await page.getByRole('textbox', { name: 'Search species' }).fill('tilia cord');
  await page.getByRole('button', { name: /Tilia cordata/ }).click();

  await expect(limePin).toBeVisible();
  await expect(oakPin).toHaveCount(0);
});

test('a type filter without matches offers to show everything', async ({ openPhone }) => {
  const { page, oakPin } = await openMapWithTwoTrees(openPhone);

  await page.getByRole('checkbox', { name: 'Reports' }).click();
  await page.getByRole('button', { name: 'Show everything' }).click();

  await expect(oakPin).toBeVisible();
});

test('pressing a cluster zooms in until its pins separate', async ({ openPhone }) => {
  const { page, oakPin, limePin } = await openMapWithTwoTrees(openPhone, 10);

  await page.getByRole('button', { name: 'Group of 2 pins' }).click();

  await expect(oakPin).toBeInViewport();
  await expect(limePin).toBeInViewport();
});

test('pins on the same spot open as a list', async ({ openPhone }) => {
  const { page } = await openMapWithTwoTrees(openPhone, 0);

  await page.getByRole('button', { name: 'Group of 2 pins' }).click();
  await page.getByRole('button', { name: /^Small-leaved lime/ }).click();

  await expect(page.getByRole('heading', { name: 'Small-leaved lime' })).toBeVisible();
});

test('a drag that starts on a pin pans the map and does not open the pin', async ({
  openPhone,
}) => {
  const { page, oakPin } = await openMapWithTwoTrees(openPhone);
  const getPinX = async () => (await oakPin.boundingBox())?.x ?? NaN;
  await oakPin.hover();
  const initialX = await getPinX();

  await page.mouse.down();
  await page.mouse.move(initialX + 100, 400, { steps: 10 });
  await page.mouse.up();

  await expect.poll(getPinX).toBeGreaterThan(initialX + 50);
  await expect(page.getByRole('heading', { name: 'English oak' })).toHaveCount(0);
});

test('a double tap zooms in', async ({ openPhone }) => {
  const { page, oakPin } = await openMapWithTwoTrees(openPhone);
  await expect(oakPin).toBeVisible();
  await expect(page.getByTestId('scale-bar')).toHaveText(/^50.m$/);

  await page.mouse.dblclick(120, 500);

  await expect(page.getByTestId('scale-bar')).toHaveText(/^20.m$/);
});

test('the missions are listed by distance and open their pin', async ({ openPhone }) => {
  const { page } = await openMapWithTwoTrees(openPhone);

  await page.getByRole('button', { name: '2 missions nearby' }).click();
  const rows = page.getByRole('dialog').getByRole('button', { name: /Needs a guardian/ });
  await expect(rows).toHaveText([/English oak/, /Small-leaved lime/]);
  await rows.last().click();

  await expect(page.getByRole('heading', { name: 'Small-leaved lime' })).toBeVisible();
});

test('the cached map is shown at launch before any request returns', async ({ openPhone }) => {
  const { page, oakPin, setDeviceState, restartApp } = await openMapWithTwoTrees(openPhone);
  await expect(oakPin).toBeVisible();
  await page.waitForFunction(() =>
    Object.values(localStorage).some(
      (value) => /"pins":\[\{/.test(value) && /"species"/.test(value),
    ),
  );

  await setDeviceState({ hasLocationSignal: false, faults: [{ type: 'delay', delayMs: 600_000 }] });
  await restartApp();

  await expect(oakPin).toBeInViewport();
});

test('Show on map centres the map on a distant tree', async ({ openPhone }) => {
  const { id } = await createTree(await createAccount());
  const { page } = await openPhone({ path: `/t/${id}` });

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByText('Show on map').click();

  await expect(page.getByTestId(`pin-${id}`)).toBeInViewport();
});

test('without the location permission the map opens on the home area', async ({ openPhone }) => {
  const { page } = await openPhone({ device: { locationPermission: 'denied' } });

  await expect(page.getByTestId('scale-bar')).toHaveText(/^500.m$/);
  await expect(page.getByRole('button', { name: /^Group of/ }).first()).toBeAttached();
});
