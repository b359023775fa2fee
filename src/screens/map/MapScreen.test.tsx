import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Pin } from '@/api/map';
import type { Tree } from '@/api/trees';
import { createTestEnvironment, type TestEnvironment } from '@test/createTestEnvironment';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render';

import { buildProfile, buildTree } from '../../../dev/server/factories';

const OAK_LABEL = 'English oak, Needs a guardian';
const MAPLE_LABEL = 'Norway maple, Needs a guardian';
const MAPLE_PIN: Pin = {
  id: 'tree-maple',
  type: 'tree',
  lat: 48.2005,
  lng: 16.37,
  mission: 'needsGuardian',
  speciesTaxonId: 'acer-platanoides',
  reportType: null,
  isGuarded: false,
};

async function renderMap(environment = createTestEnvironment(), treeFields: Partial<Tree> = {}) {
  environment.server.database.trees.set('tree-oak', buildTree(treeFields));
  await renderApp({ environment });
  fireEvent(await screen.findByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 760 } },
  });
  await screen.findByRole('button', { name: /^(English oak|Tree),/ });
  return environment;
}

function getLastBoundingBox({ server }: TestEnvironment) {
  const { bbox } = server.requests.findLast(({ path }) => path === '/map')?.query as {
    bbox: string;
  };
  const [west = NaN, south = NaN, east = NaN, north = NaN] = bbox.split(',').map(Number);
  return { lat: (south + north) / 2, lng: (west + east) / 2, longitudeSpan: east - west };
}

/** Resolves once the camera has reached the user, which is when pins accept presses. */
async function renderStreetMap(environment?: TestEnvironment, treeFields?: Partial<Tree>) {
  const renderedEnvironment = await renderMap(environment, treeFields);
  await screen.findByText(/^50.m$/, { includeHiddenElements: true });
  await waitFor(() =>
    expect(getLastBoundingBox(renderedEnvironment).longitudeSpan).toBeLessThan(0.01),
  );
  await act(async () => {});
  return renderedEnvironment;
}

describe('camera', () => {
  it('centres on an approximate fix', async () => {
    const position = { lat: 48.21, lng: 16.36 };
    const environment = await renderMap(createTestEnvironment({ position, accuracyMetres: 2000 }));

    await waitFor(() =>
      expect(getLastBoundingBox(environment)).toMatchObject({
        lat: expect.closeTo(position.lat),
        lng: expect.closeTo(position.lng),
      }),
    );
  });

  it('requests half the span after a pinch to twice the size', async () => {
    const environment = await renderStreetMap();
    const { longitudeSpan } = getLastBoundingBox(environment);
    const focalPoint = { focalX: 195, focalY: 380 };

    act(() =>
      fireGestureHandler(getByGestureTestId('map-pinch'), [
        { scale: 1, ...focalPoint },
        { scale: 1, ...focalPoint },
        { scale: 2, ...focalPoint },
      ]),
    );

    await waitFor(() =>
      expect(getLastBoundingBox(environment).longitudeSpan).toBeCloseTo(longitudeSpan / 2, 5),
    );
  });

  it('offers the settings when locating without the permission', async () => {
    const { device } = await renderMap(createTestEnvironment({ locationPermission: 'denied' }));

    await pressButton('Show my position');
    await pressButton('Open settings');

    expect(device.getOutputs('systemSettings')).toHaveLength(1);
  });
});

describe('live pins', () => {
  it('adds a pin from an event before any refetch', async () => {
    const { server } = await renderStreetMap();

    act(() => server.publishEvent({ type: 'pinChanged', pin: MAPLE_PIN }));

    expect(await screen.findByRole('button', { name: MAPLE_LABEL })).toBeOnTheScreen();
  });

  it('fetches the pins that were added while the app was in the background', async () => {
    const { server, device } = await renderStreetMap();
    await act(async () => device.setState({ isForeground: false }));

    const { id, lat, speciesTaxonId } = MAPLE_PIN;
    server.database.trees.set(id, buildTree({ id, lat, speciesTaxonId }));
    await act(async () => device.setState({ isForeground: true }));

    expect(await screen.findByRole('button', { name: MAPLE_LABEL })).toBeOnTheScreen();
  });

  it('keeps the pins when a refetch fails', async () => {
    const { server, device } = await renderStreetMap();

    act(() =>
      device.setState({ faults: [{ type: 'refuse', status: 500, code: 'INTERNAL_ERROR' }] }),
    );
    act(() => server.publishEvent({ type: 'mapChanged' }));

    await screen.findByText(/E500/);
    expect(screen.getByRole('button', { name: OAK_LABEL })).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('shows a queued scan as a pin', async () => {
    const { device } = await renderStreetMap();
    await act(async () => device.setState({ connectionType: 'offline' }));

    await pressButton('Scan');
    await pressButton('Take photo');
    await pressButton('Save, identify later');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Tree, Waiting to send' })).toBeOnTheScreen();
  });

  it('opens a tree from its pin with only Record Story enabled', async () => {
    const { device } = await renderStreetMap();
    await act(async () => device.setState({ connectionType: 'offline' }));

    await pressButton(OAK_LABEL);

    expect(await screen.findByRole('button', { name: 'Record Story' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Protect' })).toBeDisabled();
    expect(screen.getByText(/need a connection/)).toBeOnTheScreen();
  });
});

describe('Tree Detail', () => {
  const SUGGESTED = { speciesState: 'suggested', confidence: 0.62 } as const;

  async function renderTree(fields: Partial<Tree>) {
    const environment = createTestEnvironment();
    environment.server.database.trees.set('tree-oak', buildTree(fields));
    await renderApp({ environment, path: '/t/tree-oak' });
    await screen.findByText('No guardian yet');
    return environment;
  }

  it('prompts the creator to confirm a suggested species', async () => {
    await renderTree({ ...SUGGESTED, createdBy: buildProfile().id });

    await pressButton('Confirm');

    await waitFor(() => expect(screen.queryByText(/^Unconfirmed/)).toBeNull());
  });

  it('labels a suggested species for other users without offering to confirm it', async () => {
    await renderTree(SUGGESTED);

    expect(screen.getByText('Unconfirmed · 62% match')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  });

  it('says why a tree without a species cannot become a card', async () => {
    await renderTree({
      speciesState: 'unknown',
      speciesTaxonId: null,
      speciesName: null,
      rarity: null,
    });

    expect(screen.getByRole('button', { name: 'Craft Card' })).toBeDisabled();
    expect(screen.getByText('A card needs a tree with a species.')).toBeOnTheScreen();
  });

  it('credits the source of an imported tree', async () => {
    await renderTree({ sourceName: 'City of Millbrook' });

    expect(screen.getByText('City of Millbrook')).toBeOnTheScreen();
  });

  it('updates the votes after a live event', async () => {
    const { server } = await renderTree({});

    server.database.trees.set('tree-oak', buildTree({ voteCount: 3 }));
    act(() => server.publishEvent({ type: 'votesChanged', treeId: 'tree-oak', voteCount: 3 }));

    expect(await screen.findByText('3 votes')).toBeOnTheScreen();
  });
});
