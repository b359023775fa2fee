import { MEDIA_UPLOAD_TIMEOUT_MS } from '@/api/media';
import { advanceTime, createQueueEnvironment, SAMPLE_PAYLOADS } from '@test/queueEnvironment';

import type { Fault } from '../../dev/server/faults';
import { settleResponse } from '../../dev/server/replies';

const ONE_DAY_MS = 24 * 60 * 60 * 1000;
const SERVER_ERROR: Fault = { type: 'refuse', status: 503, code: 'DATABASE_UNAVAILABLE' };
const REFUSAL: Fault = { type: 'refuse', status: 422, code: 'PHOTO_DAMAGED', remainingCount: 1 };
const KEY_REFUSAL: Fault = {
  type: 'refuse',
  status: 422,
  code: 'MEDIA_KEY_UNAVAILABLE',
  method: 'put',
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('attempts', () => {
  it.each<[string, Fault]>([
    ['a 500', { type: 'refuse', status: 500, code: 'INTERNAL_ERROR' }],
    ['a 408', { type: 'refuse', status: 408, code: 'REQUEST_TIMEOUT' }],
    ['a 429', { type: 'refuse', status: 429, code: 'RATE_LIMITED' }],
    ['a timeout', { type: 'timeout' }],
    ['a dropped connection', { type: 'dropRequest' }],
  ])('counts %s as an attempt', async (_name, fault) => {
    const { enqueueItem, getItem, getStatus } = createQueueEnvironment({ faults: [fault] });

    const item = await enqueueItem('report');

    expect(getItem(item)).toMatchObject({ state: 'queued', attempts: 1 });
    expect(getStatus(item)).toBe('waitingForRetry');
  });

  it('waits 30 s after the first attempt and doubles each later delay', async () => {
    const { enqueueItem, getQueue } = createQueueEnvironment({ faults: [SERVER_ERROR] });
    const attemptTimesSec: number[] = [];
    const startTime = Date.now();
    getQueue().subscribeToResults(() => attemptTimesSec.push((Date.now() - startTime) / 1000));

    await enqueueItem('report');
    await advanceTime(ONE_DAY_MS);

    expect(attemptTimesSec).toEqual([0, 30, 90, 210, 450, 930, 1890, 3810]);
  });

  it('stays failed after the eighth attempt, also across a relaunch', async () => {
    const environment = createQueueEnvironment({ faults: [SERVER_ERROR] });
    const item = await environment.enqueueItem('report');
    await advanceTime(ONE_DAY_MS);

    await environment.setDeviceState({ faults: [], connectionType: 'mobile' });
    await environment.relaunchApp();

    expect(environment.getItem(item)).toMatchObject({ state: 'failed', attempts: 8 });
    expect(environment.getStatus(item)).toBe('exhausted');
  });

  it('resets the attempt count on Retry', async () => {
    const { enqueueItem, getItem, getQueue } = createQueueEnvironment({ faults: [SERVER_ERROR] });
    const item = await enqueueItem('report');
    await advanceTime(ONE_DAY_MS);

    await getQueue().retry(item.id);
    await advanceTime();

    expect(getItem(item)).toMatchObject({ state: 'queued', attempts: 1 });
  });

  it('skips the retry delay on Send now', async () => {
    const { enqueueItem, getQueue, getStatus } = createQueueEnvironment({
      faults: [{ ...SERVER_ERROR, remainingCount: 1 }],
    });
    const item = await enqueueItem('report');

    await getQueue().sendNow(item.id);
    await advanceTime();

    expect(getStatus(item)).toBe('sent');
  });

  it('keeps the retry delay across a relaunch', async () => {
    const { enqueueItem, getStatus, relaunchApp } = createQueueEnvironment({
      faults: [{ ...SERVER_ERROR, remainingCount: 1 }],
    });
    const item = await enqueueItem('report');

    await relaunchApp();
    expect(getStatus(item)).toBe('waitingForRetry');

    await advanceTime(30_000);
    expect(getStatus(item)).toBe('sent');
  });

  it('does not wait for the old time after the clock is set back', async () => {
    const { enqueueItem, getStatus, setDeviceState } = createQueueEnvironment({
      faults: [{ ...SERVER_ERROR, remainingCount: 1 }],
    });
    const item = await enqueueItem('report');

    await setDeviceState({ clockOffsetMs: -ONE_DAY_MS });
    await advanceTime(30_000);

    expect(getStatus(item)).toBe('sent');
  });
});

describe('a lost response', () => {
  it.each(['post', 'put'] as const)('to the %s stores one tree, file and award', async (method) => {
    const { enqueueItem, getStatus, server, user } = createQueueEnvironment({
      faults: [{ type: 'dropResponse', method, remainingCount: 1 }],
    });

    const item = await enqueueItem('scan');
    await advanceTime(30_000);

    const { trees, media } = server.database;
    expect(getStatus(item)).toBe('sent');
    expect([trees.size, media.size, user.eitBalance]).toEqual([1, 1, 5]);
  });
});

describe('an unreachable network', () => {
  it('keeps the item and its file behind a captive portal, without an attempt', async () => {
    const environment = createQueueEnvironment({ faults: [{ type: 'captivePortal' }] });

    const item = await environment.enqueueItem('scan');
    await advanceTime(60 * 60 * 1000);

    const { fileSystem } = environment;
    expect(environment.getItem(item)).toMatchObject({ state: 'queued', attempts: 0 });
    expect(environment.getStatus(item)).toBe('waitingForConnection');
    expect(fileSystem.files.has(fileSystem.resolveUri(item.mediaPath))).toBe(true);
  });

  it('sends within 30 s of a captive portal opening', async () => {
    const environment = createQueueEnvironment({ faults: [{ type: 'captivePortal' }] });
    const item = await environment.enqueueItem('scan');

    await environment.setDeviceState({ faults: [] });
    await advanceTime(30_000);

    expect(environment.getStatus(item)).toBe('sent');
  });

  it('sends at once on leaving the network of a captive portal', async () => {
    const environment = createQueueEnvironment({ faults: [{ type: 'captivePortal' }] });
    const item = await environment.enqueueItem('report');

    await environment.setDeviceState({ faults: [], connectionType: 'mobile' });

    expect(environment.getStatus(item)).toBe('sent');
  });

  it.each([
    [200, '{"login":"required"}', 0],
    [401, '<p>Sign in to the Wi-Fi</p>', 0],
    [403, '<p>Blocked</p>', 0],
    [511, '<p>Sign in to the Wi-Fi</p>', 0],
    [502, '<p>Bad Gateway</p>', 1],
  ])('counts a foreign %i with body %s as %i attempts', async (status, body, attempts) => {
    const { enqueueItem, getItem, services } = createQueueEnvironment();
    services.transport.httpAdapter = (config) => settleResponse(config, status, body);

    const item = await enqueueItem('report');

    expect(getItem(item)).toMatchObject({ state: 'queued', attempts });
  });

  it('uses no attempt when the device goes offline during a request', async () => {
    const { enqueueItem, getItem, setDeviceState } = createQueueEnvironment({
      faults: [{ type: 'delay', delayMs: Infinity }],
    });
    const item = await enqueueItem('report');

    await setDeviceState({ connectionType: 'offline' });
    await advanceTime(MEDIA_UPLOAD_TIMEOUT_MS);

    expect(getItem(item)).toMatchObject({ state: 'queued', attempts: 0 });
  });
});

describe('MEDIA_KEY_UNAVAILABLE', () => {
  it('restarts the item from its upload without an attempt', async () => {
    const { enqueueItem, countRequests, getItem } = createQueueEnvironment({
      faults: [{ ...KEY_REFUSAL, remainingCount: 1 }],
    });

    const item = await enqueueItem('report');

    expect(getItem(item)).toMatchObject({ state: 'sent', attempts: 0 });
    expect(countRequests('post')).toBe(2);
  });

  it('ends as failed when it repeats without end', async () => {
    const { enqueueItem, getStatus } = createQueueEnvironment({ faults: [KEY_REFUSAL] });

    const item = await enqueueItem('report');
    await advanceTime(ONE_DAY_MS);

    expect(getStatus(item)).toBe('exhausted');
  });
});

describe('a refusal', () => {
  it('is final and keeps the data, the file and the error', async () => {
    const { enqueueItem, fileSystem, getItem } = createQueueEnvironment({ faults: [REFUSAL] });

    const item = await enqueueItem('report');
    await advanceTime(2 * ONE_DAY_MS);

    expect(getItem(item)).toMatchObject({
      state: 'failed',
      payload: SAMPLE_PAYLOADS.report,
      lastError: { code: 'PHOTO_DAMAGED', status: 422 },
    });
    expect(fileSystem.files.size).toBe(1);
  });

  it('is sent under the same ID after an edit, with the new photo only', async () => {
    const environment = createQueueEnvironment({ faults: [{ ...REFUSAL, method: 'put' }] });
    const item = await environment.enqueueItem('report');

    const edit = environment.buildNewItem('report', { note: 'Three bags' });
    await environment.getQueue().editItem(item.id, edit);
    await advanceTime();

    const report = environment.server.database.reports.get(item.id);
    expect(report).toMatchObject({ note: 'Three bags', photoKey: 'media-2' });
    expect(environment.fileSystem.files.size).toBe(0);
  });

  it('deletes the item and its file on Discard', async () => {
    const environment = createQueueEnvironment({ faults: [REFUSAL] });
    const item = await environment.enqueueItem('report');

    await environment.getQueue().discard(item.id);

    expect(await environment.services.storage.getAllKeys()).toEqual([]);
    expect(environment.fileSystem.files.size).toBe(0);
  });
});

describe('one bad item', () => {
  it.each<[string, Fault, string]>([
    ['is refused', REFUSAL, 'refused'],
    ['never answers', { type: 'delay', delayMs: Infinity, remainingCount: 1 }, 'uploading'],
  ])('that %s does not stop the next', async (_name, fault, expectedStatus) => {
    const { enqueueItem, getStatus } = createQueueEnvironment({ faults: [fault] });

    const items = [await enqueueItem('report'), await enqueueItem('plant')];

    expect(items.map(getStatus)).toEqual([expectedStatus, 'sent']);
  });

  it('that has lost its file shows its own error and does not stop the next', async () => {
    const environment = createQueueEnvironment({ connectionType: 'offline' });
    const firstItem = await environment.enqueueItem('report');
    environment.fileSystem.files.clear();
    const secondItem = await environment.enqueueItem('report');

    await environment.setDeviceState({ connectionType: 'wifi' });

    expect(environment.getItem(firstItem)?.lastError?.code).toBe('MEDIA_FILE_MISSING');
    expect([firstItem, secondItem].map(environment.getStatus)).toEqual(['refused', 'sent']);
  });
});

it('does not discard an item that is uploading', async () => {
  const { enqueueItem, getQueue, getStatus } = createQueueEnvironment({
    faults: [{ type: 'delay', delayMs: 1000 }],
  });
  const item = await enqueueItem('report');

  expect(await getQueue().discard(item.id)).toBe(false);
  expect(getStatus(item)).toBe('uploading');
});
