import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { getUploadQueue } from '@/queue';
import { createTestEnvironment, type TestEnvironment } from '@test/createTestEnvironment';
import { chooseMenuAction, mockActionSheet, pressButton } from '@test/interactions';
import { renderApp } from '@test/render';

import type { DeviceState } from '../../../dev/device/deviceState';
import { buildReport } from '../../../dev/server/factories';

beforeEach(mockActionSheet);

const getQueueItems = ({ services }: TestEnvironment) =>
  getUploadQueue(services).getSnapshot().items;
const openForm = (path: string, deviceState: Partial<DeviceState> = {}) =>
  renderApp({ path, environment: createTestEnvironment(deviceState) });

async function addPhoto(buttonName = 'Add a photo') {
  await pressButton(buttonName);
  await chooseMenuAction('Take a photo');
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Change the photo' })).toBeEnabled(),
  );
}

async function selectType(name: RegExp) {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

async function fillReport(note = 'Two bags') {
  await selectType(/^Illegal dumping/);
  await fireEventAsync.changeText(screen.getByLabelText('Note'), note);
  await addPhoto();
  await screen.findByRole('button', { name: 'Adjust' });
}

async function relaunchApp(environment: TestEnvironment, path: string, user: object | null = null) {
  screen.unmount();
  await renderApp({ environment, path, user });
}

describe('the Report form', () => {
  it('uploads the photo reduced to 1,600 px', async () => {
    const { server } = await openForm('/report');
    await fillReport();

    await pressButton('Send report');

    await waitFor(() => expect(server.database.reports.size).toBe(1));
    expect([...server.database.media.values()]).toEqual([expect.stringMatching(/at 1600 px$/)]);
  });

  it('queues one report after a double tap', async () => {
    const environment = await openForm('/report', { connectionType: 'offline' });
    await fillReport();
    const sendButton = screen.getByRole('button', { name: 'Send report' });

    await act(async () => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });

    await screen.findByText('Not sent yet');
    expect(getQueueItems(environment)).toHaveLength(1);
  });

  it('names each missing part and queues nothing', async () => {
    const environment = await openForm('/report', { locationPermission: 'denied' });

    await pressButton('Send report');

    for (const message of ['Choose what you found.', 'Add a photo.', 'Place the pin.']) {
      expect(await screen.findByText(message)).toBeOnTheScreen();
    }
    expect(getQueueItems(environment)).toEqual([]);
  });

  it('asks for a manual pin when the fix is approximate', async () => {
    const environment = await openForm('/report', { accuracyMetres: 2000 });
    await screen.findByText(/not precise enough/);
    await selectType(/^Illegal dumping/);
    await addPhoto();

    await pressButton('Send report');

    expect(screen.getByText('Place the pin.')).toBeOnTheScreen();
    expect(getQueueItems(environment)).toEqual([]);
  });

  it('accepts a note of 500 code points', async () => {
    const environment = await openForm('/report');
    await fillReport('🌳'.repeat(500));

    await pressButton('Send report');

    await waitFor(() => expect(getQueueItems(environment)).toHaveLength(1));
  });

  it('keeps and marks a note of 501 code points', async () => {
    await openForm('/report');
    await fillReport('a'.repeat(501));

    await pressButton('Send report');

    expect(await screen.findByText('Shorten the note to 500 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(501));
  });

  it('shows the recognition aid and the emergency note for ragweed', async () => {
    await openForm('/report');

    await selectType(/^Ragweed/);

    expect(await screen.findByText('How to recognise it')).toBeOnTheScreen();
    expect(screen.getByText(/Call the emergency services/)).toBeOnTheScreen();
  });

  it('lists nearby open reports of the chosen type', async () => {
    const { server } = await openForm('/report');
    server.on('get', '/reports/nearby', ({ query }) => ({
      items: [{ report: buildReport({ type: query.type }), distanceMetres: 33 }],
    }));

    await selectType(/^Dangerous tree/);

    expect(
      await screen.findByRole('button', { name: /^Dangerous tree, 33\sm away/ }),
    ).toBeVisible();
  });

  it('offers the settings when the camera is denied', async () => {
    const { device } = await openForm('/report', { cameraPermission: 'denied' });
    await pressButton('Add a photo');
    await chooseMenuAction('Take a photo');

    await pressButton('Open settings');

    expect(device.getOutputs('systemSettings')).toHaveLength(1);
  });

  it('keeps the form and its photo when the item cannot be stored', async () => {
    const { server, services } = await openForm('/report');
    await fillReport();
    const { setItem } = services.storage;
    services.storage.setItem = (key, value) =>
      key.startsWith('queue/') ? Promise.reject(new Error('Disk is full')) : setItem(key, value);
    await pressButton('Send report');
    await screen.findByText(/could not be saved on your phone/);

    services.storage.setItem = setItem;
    await pressButton('Send report');

    await waitFor(() =>
      expect([...server.database.reports.values()]).toMatchObject([{ note: 'Two bags' }]),
    );
  });

  it('replaces the photo of a refused report through Edit', async () => {
    const { server, fileSystem } = await openForm('/report', {
      faults: [
        { type: 'refuse', status: 422, code: 'PHOTO_DAMAGED', method: 'post', remainingCount: 1 },
      ],
    });
    await fillReport();
    await pressButton('Send report');
    await pressButton('Edit: Illegal dumping');
    await addPhoto('Change the photo');

    await pressButton('Send again');

    await screen.findByText('Awaiting check');
    expect([...server.database.reports.values()]).toMatchObject([{ note: 'Two bags' }]);
    expect([...fileSystem.files.keys()].filter((uri) => uri.includes('documents'))).toEqual([]);
  });
});

it('keeps the background task registered across a launch with an unsent item', async () => {
  const environment = await openForm('/report', { connectionType: 'offline' });
  await fillReport();
  await pressButton('Send report');
  await screen.findByText('Not sent yet');
  const setEnabled = jest.fn(async () => {});
  // A new services object has a new queue, as a new process does.
  const services = { ...environment.services, backgroundSending: { setEnabled } };

  await relaunchApp({ ...environment, services }, '/waiting-to-send');

  await waitFor(() => expect(setEnabled.mock.calls).toEqual([[true]]));
});

describe('a draft', () => {
  it('is restored after a restart', async () => {
    const environment = await openForm('/report');
    await fillReport();

    await relaunchApp(environment, '/report');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Two bags');
    expect(screen.getByRole('radio', { name: /^Illegal dumping/ })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Change the photo' })).toBeOnTheScreen();
  });

  it('is not shown to another account', async () => {
    const environment = await openForm('/report');
    await fillReport();

    await relaunchApp(environment, '/report', { id: 'user-other', email: 'other@example.org' });

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
  });

  it('is deleted with its photo on Start over', async () => {
    const environment = await openForm('/report');
    await fillReport();
    await relaunchApp(environment, '/report');

    await pressButton('Start over');
    await pressButton('Discard');

    await waitFor(() => expect(screen.getByLabelText('Note')).toHaveDisplayValue(''));
    expect([...environment.fileSystem.files.keys()].join()).not.toContain('drafts/');
  });

  it('is gone once its item is queued', async () => {
    const environment = await openForm('/report', { connectionType: 'offline' });
    await fillReport();
    await pressButton('Send report');
    await screen.findByText('Not sent yet');

    await relaunchApp(environment, '/report');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
  });
});

describe('the Plant form', () => {
  async function fillPlanting(plantedOn: string) {
    await pressButton('Choose the species');
    await pressButton(/^Norway maple/);
    await addPhoto();
    await screen.findByRole('button', { name: 'Adjust' });
    await fireEventAsync.changeText(screen.getByLabelText('Planted on'), plantedOn);
  }

  it('sends the chosen species and the date as entered', async () => {
    const { server } = await openForm('/plant');
    await fillPlanting('2025-03-01');

    await pressButton('Save planting');

    await screen.findByText(/^Planted by you on 1 March 2025/);
    await waitFor(() =>
      expect([...server.database.plantings.values()]).toMatchObject([
        {
          speciesName: 'Acer platanoides',
          speciesTaxonId: 'acer-platanoides',
          plantedOn: '2025-03-01',
        },
      ]),
    );
  });

  it.each([
    ['2999-01-01', 'Choose today or an earlier date.'],
    ['1899-12-31', 'Choose a date from 1900 on.'],
  ])('refuses the date %s', async (plantedOn, message) => {
    const environment = await openForm('/plant');
    await fillPlanting(plantedOn);

    await pressButton('Save planting');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getQueueItems(environment)).toEqual([]);
  });
});
