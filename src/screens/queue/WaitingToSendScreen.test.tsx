import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getUploadQueue, type QueueItemKind } from '@/queue';
import { MAX_ATTEMPTS } from '@/queue/transitions';
import { createTestEnvironment } from '@test/createTestEnvironment';
import { pressButton, pressDialogButton } from '@test/interactions';
import { buildItemContent } from '@test/queueEnvironment';
import { renderApp } from '@test/render';

import type { DeviceState } from '../../../dev/device/deviceState';
import { buildTree } from '../../../dev/server/factories';
import type { Fault } from '../../../dev/server/faults';

function buildUploadFault(status: number, code: string, remainingCount = 1): Fault {
  return { type: 'refuse', status, code, pathPattern: '^/media', remainingCount };
}

async function openWaitingToSend(deviceState: Partial<DeviceState> = {}) {
  const environment = createTestEnvironment(deviceState);
  await renderApp({ environment, path: '/waiting-to-send' });
  await screen.findByText('Nothing is waiting');
  const queue = getUploadQueue(environment.services);

  function enqueueItem(kind: QueueItemKind, payload?: object) {
    const mediaUri = environment.fileSystem.createTemporaryFile('jpg');
    return act(() => queue.enqueue({ ...buildItemContent(kind, payload), mediaUri }));
  }
  return { ...environment, queue, enqueueItem };
}

it('sends a waiting scan when the mobile data switch is turned on', async () => {
  const { enqueueItem } = await openWaitingToSend({ connectionType: 'mobile' });
  await enqueueItem('scan');
  await screen.findByText('Waiting for Wi-Fi');

  fireEvent.press(screen.getByRole('switch', { name: 'Send photos on mobile data' }));

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

it('shows the error code after the last attempt, and sends on Retry', async () => {
  const { enqueueItem, queue } = await openWaitingToSend({
    faults: [buildUploadFault(503, 'DATABASE_UNAVAILABLE', MAX_ATTEMPTS)],
  });
  const item = await enqueueItem('report');
  for (let attempt = 1; attempt < MAX_ATTEMPTS; attempt += 1) {
    await screen.findByText(/^Trying again at/);
    await act(() => queue.sendNow(item.id));
  }
  await screen.findByText('Server not answering (E503)');

  await pressButton('Retry: Illegal dumping');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

it('shows the message of a refusal with Edit and Discard', async () => {
  const { enqueueItem } = await openWaitingToSend({
    faults: [buildUploadFault(422, 'PHOTO_DAMAGED')],
  });

  await enqueueItem('report');

  expect(await screen.findByText('The photo is damaged. Use another one.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit: Illegal dumping' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Discard: Illegal dumping' })).toBeOnTheScreen();
});

it('discards an item only after confirmation', async () => {
  const { enqueueItem, queue } = await openWaitingToSend({ connectionType: 'offline' });
  await enqueueItem('report');
  await pressButton('Discard: Illegal dumping');
  await pressButton('Cancel');
  expect(queue.getSnapshot().items).toHaveLength(1);

  await pressButton('Discard: Illegal dumping');
  await pressDialogButton('Discard this item?', 'Discard');

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
});

it('returns to sign-in on a 401 and keeps the item', async () => {
  const { enqueueItem, services } = await openWaitingToSend({
    faults: [buildUploadFault(401, 'UNAUTHORISED')],
  });

  const item = await enqueueItem('report');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  expect(await services.storage.getAllKeys()).toContain(`queue/item/${item.id}`);
});

it('says when a sent item is beyond the daily limit', async () => {
  const { enqueueItem, server } = await openWaitingToSend();
  server.on('put', '/trees/{tree_id}', () =>
    buildTree({ award: { amount: 0, baseAmount: 0, boostPct: 0, outcome: 'dailyLimit' } }),
  );

  await enqueueItem('scan');

  expect(await screen.findByText(/reached today’s limit/)).toBeOnTheScreen();
});

it('enables background sending only while an item is unsent', async () => {
  const { device, enqueueItem } = await openWaitingToSend({ connectionType: 'offline' });
  await enqueueItem('report');
  expect(device.getOutputs('backgroundSending').at(-1)).toBe(true);

  act(() => device.setState({ connectionType: 'wifi' }));

  await waitFor(() => expect(device.getOutputs('backgroundSending').at(-1)).toBe(false));
});
