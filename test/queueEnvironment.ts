import {
  getItemStatus,
  getUploadQueue,
  type NewQueueItem,
  type QueueItem,
  type QueueItemContent,
  type QueueItemKind,
} from '@/queue';

import type { DeviceState } from '../dev/device/deviceState';
import town from '../dev/map/town.json';
import { buildProfile } from '../dev/server/factories';
import { createTestEnvironment } from './createTestEnvironment';

const capturedLocation = { ...town.centre, capturedAt: '2027-01-04T10:30:00+01:00' };

export const SAMPLE_PAYLOADS = {
  scan: capturedLocation,
  report: { ...capturedLocation, type: 'dumping', note: 'Two bags' },
  plant: {
    ...capturedLocation,
    speciesName: 'Tilia cordata',
    speciesTaxonId: 'tilia-cordata',
    plantedOn: '2027-01-03',
  },
  story: { treeId: 'tree-oak', durationSec: 42, speciesTaxonId: 'quercus-robur' },
} as const;

export function buildItemContent(kind: QueueItemKind, payload: object = {}): QueueItemContent {
  return { kind, payload: { ...SAMPLE_PAYLOADS[kind], ...payload } } as QueueItemContent;
}

/** Runs every pending promise, and every timer that is due within `durationMs`. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Returns a running queue without React, signed in as `user`. Requires fake timers. */
export function createQueueEnvironment(deviceState: Partial<DeviceState> = {}) {
  const environment = createTestEnvironment(deviceState);
  const { device, fileSystem, server, services } = environment;
  const user = buildProfile();
  const account = { userId: user.id, token: server.createSession(user) };

  function launchQueue() {
    // A new services object gets a new queue on the same storage, as a new process does.
    const queue = getUploadQueue({ ...services });
    queue.setAccount(account);
    return { queue, stopQueue: queue.start() };
  }
  let launch = launchQueue();

  const getItem = ({ id }: QueueItem) =>
    launch.queue.getSnapshot().items.find((item) => item.id === id);
  const buildNewItem = (kind: QueueItemKind, payload?: object): NewQueueItem => ({
    ...buildItemContent(kind, payload),
    mediaUri: fileSystem.createTemporaryFile(kind === 'story' ? 'm4a' : 'jpg'),
  });

  return {
    ...environment,
    user,
    account,
    getQueue: () => launch.queue,
    getItem,
    buildNewItem,
    getStatus(item: QueueItem) {
      const currentItem = getItem(item);
      return currentItem && getItemStatus(currentItem, launch.queue.getSnapshot(), Date.now());
    },
    countRequests: (method: string) =>
      server.requests.filter((request) => request.method === method).length,
    async enqueueItem(kind: QueueItemKind, payload?: object) {
      const item = await launch.queue.enqueue(buildNewItem(kind, payload));
      // Distinct creation times fix the order of the items.
      await advanceTime(1);
      return item;
    },
    async setDeviceState(changes: Partial<DeviceState>) {
      device.setState(changes);
      await advanceTime();
    },
    async relaunchApp() {
      launch.stopQueue();
      launch.queue.setAccount(null);
      launch = launchQueue();
      await advanceTime();
    },
  };
}
