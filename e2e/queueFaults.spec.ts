import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import { type AxiosAdapter, AxiosError, getAdapter } from 'axios';
import fc from 'fast-check';

import { formatCapturedAt, getUploadQueue, type QueueItemContent } from '@/queue';
import { getRetryDelayMs, MAX_ATTEMPTS } from '@/queue/transitions';

import { createSimulatedDevice } from '../dev/device/simulatedDevice';
import { createSystemStandIns } from '../dev/device/systemStandIns';
import { createSocketHub } from '../dev/server/socketHub';
import { createMemoryFileSystem, createMemoryStorage } from '../test/memoryStandIns';
import { createAccount, createRemotePosition, expect, stack, test } from './support';
import { createAudioFile, fetchStoredRows, getSeedPhotoPath } from './support/fieldContent';

const SEED = 20270111;
const ITEM_COUNT_PER_KIND = 50;
const FAULT_PERCENTAGE = 30;
const FAULT_TYPES = ['dropped', 'delayed', 'cutOff'] as const;
const MAX_DELAY_MS = 400;
const MAX_ROUND_COUNT = 40;

/**
 * Fails `FAULT_PERCENTAGE` of the requests. A delayed request times out for the client and still
 * reaches the server later, where it can race with its own retry.
 */
function createUnreliableNetwork() {
  const sendRequest = getAdapter('http');
  const draws = fc.sample(fc.noBias(fc.nat({ max: 299 })), { seed: SEED, numRuns: 5000 });
  const delayedRequests: Promise<unknown>[] = [];
  const counts = { requests: 0, dropped: 0, delayed: 0, cutOff: 0 };

  const httpAdapter: AxiosAdapter = async (requestConfig) => {
    const config = { ...requestConfig, proxy: false as const };
    const draw = draws[counts.requests++] ?? 0;
    const faultType = FAULT_TYPES[Math.floor(draw / FAULT_PERCENTAGE)];
    if (!faultType) return sendRequest(config);

    counts[faultType] += 1;
    if (faultType === 'delayed') {
      const delayMs = ((draw % FAULT_PERCENTAGE) / FAULT_PERCENTAGE) * MAX_DELAY_MS;
      delayedRequests.push(Promise.allSettled([sleep(delayMs).then(() => sendRequest(config))]));
      throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
    }
    if (faultType === 'cutOff') await Promise.allSettled([sendRequest(config)]);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
  return { httpAdapter, counts, waitForDelayedRequests: () => Promise.all(delayedRequests) };
}

/** Returns the production queue, on a simulated device whose network reaches the real server. */
async function createQueueOnDevice(httpAdapter: AxiosAdapter) {
  const device = createSimulatedDevice();
  const fileSystem = createMemoryFileSystem();
  const photo = await readFile(getSeedPhotoPath('planting'));
  const audio = createAudioFile(5);
  const queue = getUploadQueue({
    ...createSystemStandIns(device),
    config: { apiUrl: stack.apiUrl, publicUrl: stack.apiUrl, version: '1.0.0' },
    idGenerator: { createId: () => randomUUID() },
    storage: createMemoryStorage(),
    transport: { httpAdapter, openSocket: createSocketHub().openSocket },
    mediaFiles: {
      ...fileSystem,
      // The URI as trailing bytes makes each item's file distinct, and the same in each retry.
      appendToForm: async (form, fieldName, uri, type) =>
        form.append(fieldName, new File([type === 'audio/mp4' ? audio : photo, uri], 'upload')),
    },
  });
  return { device, fileSystem, queue };
}

test('200 queued items become exactly 200 records when 30% of requests fail', async () => {
  test.slow();
  const account = await createAccount();
  const network = createUnreliableNetwork();
  const { device, fileSystem, queue } = await createQueueOnDevice(network.httpAdapter);
  queue.setAccount({ userId: account.user.id, token: account.token });

  const enqueueItem = (content: QueueItemContent) =>
    queue.enqueue({ ...content, mediaUri: fileSystem.createTemporaryFile('bin') });
  const createLocation = () => ({
    ...createRemotePosition(),
    capturedAt: formatCapturedAt(new Date()),
  });
  for (let index = 0; index < ITEM_COUNT_PER_KIND; index += 1) {
    const scan = await enqueueItem({
      kind: 'scan',
      payload: { ...createLocation(), isSpeciesUnknown: true },
    });
    await enqueueItem({
      kind: 'story',
      payload: { treeId: scan.id, durationSec: 5, speciesTaxonId: null },
    });
    await enqueueItem({
      kind: 'report',
      payload: { ...createLocation(), type: 'dumping', note: `Report ${index}` },
    });
    await enqueueItem({
      kind: 'plant',
      payload: {
        ...createLocation(),
        speciesName: 'Quince',
        speciesTaxonId: null,
        plantedOn: '2025-11-08',
      },
    });
  }
  const itemIds = queue.getSnapshot().items.map(({ id }) => id);
  const getUnsentItems = () => queue.getSnapshot().items.filter(({ state }) => state !== 'sent');

  for (let round = 1; round <= MAX_ROUND_COUNT && getUnsentItems().length > 0; round += 1) {
    await queue.sendReadyItems();
    expect(getUnsentItems().filter(({ lastError }) => lastError?.type === 'refused')).toEqual([]);
    device.setState({ clockOffsetMs: round * getRetryDelayMs(MAX_ATTEMPTS - 1) });
    // As the user would, for an item that met eight faults in a row.
    await Promise.all(getUnsentItems().map(({ id }) => queue.retry(id)));
  }
  await network.waitForDelayedRequests();

  const { trees, reports, plantings, stories, ledger } = await fetchStoredRows(account);
  const recordIds = [...trees, ...reports, ...plantings, ...stories].map(({ id }) => id);
  expect(getUnsentItems()).toEqual([]);
  expect(recordIds).toHaveLength(200);
  expect(recordIds.sort()).toEqual(itemIds.sort());
  expect(fileSystem.files.size).toBe(0);
  // One ledger entry for each scan, report and planting. The daily limits are 50, 10 and 20.
  expect(ledger).toHaveLength(150);
  expect((await account.api.get('/me')).data.eitBalance).toBe(50 * 5 + 10 * 5 + 20 * 10);

  const { requests, dropped, delayed, cutOff } = network.counts;
  expect((100 * (dropped + delayed + cutOff)) / requests).toBeCloseTo(FAULT_PERCENTAGE, -1);
  console.log('Requests and injected faults:', network.counts);
});
