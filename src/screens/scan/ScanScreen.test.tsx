import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Recognition } from '@/api/scans';
import { createTestEnvironment, type TestEnvironment } from '@test/createTestEnvironment';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render';

import { buildTree } from '../../../dev/server/factories';
import { Refusal } from '../../../dev/server/replies';

const OAK_SUGGESTION = {
  taxonId: 'quercus-robur',
  name: 'English oak',
  scientificName: 'Quercus robur',
  confidence: 0.4,
};

async function takePhoto(environment = createTestEnvironment(), path = '/scan') {
  await renderApp({ environment, path });
  await pressButton('Take photo');
  return environment;
}

function createEnvironmentWithRecognition(fields: Partial<Recognition>) {
  const environment = createTestEnvironment();
  const recognition = {
    suggestions: [OAK_SUGGESTION],
    genus: null,
    isPlant: true,
    isLowConfidence: false,
  };
  environment.server.on('post', '/scans/recognise', () => ({ ...recognition, ...fields }));
  return environment;
}

const getRequests = ({ server }: TestEnvironment, method: string) =>
  server.requests.filter((request) => request.method === method);

async function waitForUpload(environment: TestEnvironment, uploadIndex = 0) {
  await waitFor(() => expect(getRequests(environment, 'put').length).toBeGreaterThan(uploadIndex));
  return getRequests(environment, 'put')[uploadIndex]?.body;
}

describe('choosing the species', () => {
  it('saves the best suggestion with its confidence and the accuracy of the fix', async () => {
    const environment = await takePhoto();

    await pressButton('Save as English oak');

    expect(await waitForUpload(environment)).toMatchObject({
      speciesTaxonId: 'quercus-robur',
      confidence: 0.8,
      accuracyMetres: 6,
    });
  });

  it('saves the suggestion that the user picks', async () => {
    const environment = await takePhoto();

    fireEvent.press(await screen.findByRole('radio', { name: /Norway maple/ }));
    await pressButton('Save as Norway maple');

    expect(await waitForUpload(environment)).toMatchObject({
      speciesTaxonId: 'acer-platanoides',
      confidence: 0.1,
    });
  });

  it('saves a species found by search without a confidence', async () => {
    const environment = await takePhoto(createEnvironmentWithRecognition({}));

    await pressButton('Search species');
    await pressButton(/Tilia cordata/);
    await pressButton('Save as Small-leaved lime');

    expect(await waitForUpload(environment)).toMatchObject({
      speciesTaxonId: 'tilia-cordata',
      confidence: null,
    });
  });

  it('names the genus when only that is certain', async () => {
    const genus = { scientificName: 'Quercus', names: { en: 'an oak', de: 'eine Eiche' } };
    await takePhoto(createEnvironmentWithRecognition({ genus }));

    expect(await screen.findByText('Looks like an oak')).toBeOnTheScreen();
  });

  it('offers Unknown for a photo without a plant', async () => {
    const environment = await takePhoto(
      createEnvironmentWithRecognition({ suggestions: [], isPlant: false }),
    );

    await screen.findByText('No plant in sight');
    await pressButton('Save as Unknown');

    expect(await waitForUpload(environment)).toMatchObject({ isSpeciesUnknown: true });
  });

  it('recognises an added photo together with the first, at 640 px', async () => {
    const environment = await takePhoto(
      createEnvironmentWithRecognition({ isLowConfidence: true }),
    );
    await screen.findByRole('button', { name: 'Save as English oak' });

    await pressButton('Add another photo');
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Save as English oak' });

    const files = (getRequests(environment, 'post').at(-1)?.body as FormData).getAll(
      'file',
    ) as File[];
    const reducedPhoto = expect.stringMatching(/at 640 px$/);
    expect(await Promise.all(files.map((file) => file.text()))).toEqual([
      reducedPhoto,
      reducedPhoto,
    ]);
  });

  it('saves the scan without a species when recognition fails', async () => {
    const environment = await takePhoto(
      createTestEnvironment({
        faults: [{ type: 'refuse', status: 500, code: 'INTERNAL_ERROR', pathPattern: '^/scans' }],
      }),
    );

    await screen.findByText(/E500/);
    await pressButton('Save, identify later');

    expect(await waitForUpload(environment)).not.toHaveProperty('speciesTaxonId');
  });
});

describe('on mobile data', () => {
  it('sends no photo, not even for recognition', async () => {
    const environment = await takePhoto(createTestEnvironment({ connectionType: 'mobile' }));

    await pressButton('Save, identify later');

    await screen.findByText('Waiting for Wi-Fi');
    expect(getRequests(environment, 'post')).toEqual([]);
  });

  it('sends only the recognition request after Identify now', async () => {
    const environment = await takePhoto(createTestEnvironment({ connectionType: 'mobile' }));

    await pressButton('Identify now (uses mobile data)');
    await pressButton('Save as English oak');

    await screen.findByText('Waiting for Wi-Fi');
    expect(getRequests(environment, 'post').map(({ path }) => path)).toEqual(['/scans/recognise']);
  });
});

describe('position', () => {
  it('asks for precise location or a pin with an approximate fix', async () => {
    await takePhoto(createTestEnvironment({ accuracyMetres: 2000 }));

    expect(await screen.findByText(/Turn on precise location, or place the pin/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Save/ })).toBeNull();
  });

  it('saves typed coordinates when location is denied', async () => {
    const environment = await takePhoto(createTestEnvironment({ locationPermission: 'denied' }));

    await pressButton('Place the pin');
    fireEvent.changeText(screen.getByLabelText('Latitude and longitude'), '47.5, 8.25');
    await pressButton('Use this position');
    await pressButton('Save as English oak');

    expect(await waitForUpload(environment)).toMatchObject({
      lat: 47.5,
      lng: 8.25,
      accuracyMetres: null,
    });
  });

  it('refuses a pin at exactly 0,0', async () => {
    await takePhoto(createTestEnvironment({ locationPermission: 'denied' }));

    await pressButton('Place the pin');
    fireEvent.changeText(screen.getByLabelText('Latitude and longitude'), '0, 0');
    await pressButton('Use this position');

    expect(screen.getByText(/Enter a real latitude and longitude/)).toBeOnTheScreen();
  });

  it('does not save a first photo that was taken far from its tree', async () => {
    const environment = createTestEnvironment({ position: { lat: 48.201, lng: 16.37 } });
    environment.server.database.trees.set('tree-oak', buildTree());

    await takePhoto(environment, '/scan?existingTreeId=tree-oak');

    expect(await screen.findByText(/That tree is 111.m away/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add the first photo' })).toBeNull();
  });
});

it('opens the camera once the permission is granted in the settings', async () => {
  const { device } = await renderApp({
    environment: createTestEnvironment({ cameraPermission: 'denied' }),
    path: '/scan',
  });
  await screen.findByText('Treeward needs the camera');

  await act(async () => device.setState({ isForeground: false, cameraPermission: 'granted' }));
  await act(async () => device.setState({ isForeground: true }));

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

it('asks before discarding an unsaved photo', async () => {
  await takePhoto();
  await screen.findByRole('button', { name: 'Save as English oak' });

  await pressButton('Close');

  expect(await screen.findByText('Discard this scan?')).toBeOnTheScreen();
});

it('sends a refused scan again under the same ID after an edit', async () => {
  const environment = createTestEnvironment();
  environment.server.on('put', '/trees/{tree_id}', () => {
    throw new Refusal(422, 'SPECIES_UNKNOWN');
  });
  await takePhoto(environment);
  await pressButton('Save as English oak');

  await pressButton(/^Edit/);
  fireEvent.press(await screen.findByRole('radio', { name: /Norway maple/ }));
  await pressButton('Save as Norway maple');

  expect(await waitForUpload(environment, 1)).toMatchObject({ speciesTaxonId: 'acer-platanoides' });
  expect(new Set(getRequests(environment, 'put').map(({ path }) => path)).size).toBe(1);
});
