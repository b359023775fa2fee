import { advanceTime, createQueueEnvironment } from '@test/queueEnvironment';

/** Written by release 1.0.0. Every later release must send it: never edit this value. */
const VERSION_1_ITEM =
  '{"version":1,"item":{"id":"report-1","ownerId":"user-robin","kind":"report","payload":{"lat":48.2,"lng":16.3,"capturedAt":"2027-01-04T10:30:00+01:00","type":"hazard","note":"Split trunk"},"mediaPath":"queue/1.jpg","mediaKey":null,"state":"queued","attempts":2,"lastError":{"type":"transient","code":"TIMEOUT","message":"Request timed out","status":null},"isMobileDataAllowed":false,"createdAt":1799055000000,"nextAttemptAt":null,"sentAt":null}}';

const OFFLINE = { connectionType: 'offline' } as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('uploads the photo after the cache directory is emptied', async () => {
  const { enqueueItem, fileSystem, getStatus, setDeviceState } = createQueueEnvironment(OFFLINE);
  const item = await enqueueItem('scan');
  for (const uri of fileSystem.files.keys()) {
    if (uri.startsWith('file:///cache/')) fileSystem.files.delete(uri);
  }

  await setDeviceState({ connectionType: 'wifi' });

  expect(getStatus(item)).toBe('sent');
});

it('uploads the photo after the document directory has moved', async () => {
  const environment = createQueueEnvironment(OFFLINE);
  const { fileSystem } = environment;
  const item = await environment.enqueueItem('scan');
  fileSystem.files.clear();
  fileSystem.resolveUri = (relativePath) => `file:///updated-documents/${relativePath}`;
  fileSystem.files.set(fileSystem.resolveUri(item.mediaPath), 'moved content');

  await environment.relaunchApp();
  await environment.setDeviceState({ connectionType: 'wifi' });

  expect([...environment.server.database.media.values()]).toEqual(['moved content']);
});

it('sends an item once after the process ends during its upload', async () => {
  const { enqueueItem, getStatus, relaunchApp, server } = createQueueEnvironment({
    faults: [{ type: 'delay', delayMs: Infinity, remainingCount: 1 }],
  });
  const item = await enqueueItem('report');
  expect(getStatus(item)).toBe('uploading');

  await relaunchApp();

  expect(getStatus(item)).toBe('sent');
  expect(server.database.reports.size).toBe(1);
});

it('does not upload the file again after the process ends between the stages', async () => {
  const { countRequests, enqueueItem, getStatus, relaunchApp } = createQueueEnvironment({
    faults: [{ type: 'delay', delayMs: Infinity, method: 'put', remainingCount: 1 }],
  });
  const item = await enqueueItem('report');

  await relaunchApp();

  expect(getStatus(item)).toBe('sent');
  expect(countRequests('post')).toBe(1);
});

it('loses no item when writes overlap and finish out of order', async () => {
  const { buildNewItem, getQueue, relaunchApp, services } = createQueueEnvironment(OFFLINE);
  const { setItem } = services.storage;
  let delayMs = 100;
  services.storage.setItem = async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, (delayMs -= 10)));
    await setItem(key, value);
  };

  const enqueued = Array.from({ length: 5 }, () => getQueue().enqueue(buildNewItem('report')));
  await advanceTime(1000);
  await Promise.all(enqueued);
  await relaunchApp();

  expect(getQueue().getSnapshot().items).toHaveLength(5);
});

it('does not restore a discarded item through an earlier, slower write', async () => {
  const { enqueueItem, getQueue, services } = createQueueEnvironment(OFFLINE);
  const item = await enqueueItem('report');
  const { setItem } = services.storage;
  services.storage.setItem = async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    await setItem(key, value);
  };

  await Promise.all([getQueue().sendNow(item.id), getQueue().discard(item.id), advanceTime(100)]);

  expect(await services.storage.getAllKeys()).toEqual([]);
});

it('sends an item that version 1 stored', async () => {
  const { fileSystem, relaunchApp, server, services } = createQueueEnvironment();
  await advanceTime();
  await services.storage.setItem('queue/item/report-1', VERSION_1_ITEM);
  fileSystem.files.set(fileSystem.resolveUri('queue/1.jpg'), 'photo');

  await relaunchApp();

  expect(server.database.reports.get('report-1')?.note).toBe('Split trunk');
});

it.each([
  ['truncated', VERSION_1_ITEM.slice(0, 120)],
  ['of a later version', VERSION_1_ITEM.replace('"version":1', '"version":99')],
])('keeps a stored value that is %s, and sends the other items', async (_name, storedValue) => {
  const environment = createQueueEnvironment(OFFLINE);
  const item = await environment.enqueueItem('report');
  await environment.services.storage.setItem('queue/item/report-1', storedValue);

  await environment.relaunchApp();
  await environment.setDeviceState({ connectionType: 'wifi' });

  expect(environment.getStatus(item)).toBe('sent');
  expect(await environment.services.storage.getItem('queue/item/report-1')).toBe(storedValue);
  expect(environment.device.getOutputs('crashReport')).toEqual([
    'Error: Unreadable queue item at key queue/item/report-1',
  ]);
});

it('rejects a new item and leaves its source file when storage is full', async () => {
  const { buildNewItem, fileSystem, getQueue, services } = createQueueEnvironment();
  services.storage.setItem = () => Promise.reject(new Error('Disk is full'));
  const newItem = buildNewItem('report');

  await expect(getQueue().enqueue(newItem)).rejects.toThrow('Disk is full');

  expect([...fileSystem.files.keys()]).toEqual([newItem.mediaUri]);
  expect(getQueue().getSnapshot().items).toEqual([]);
});

it('sends stored items while storage is full', async () => {
  const { enqueueItem, getStatus, services, setDeviceState } = createQueueEnvironment(OFFLINE);
  const item = await enqueueItem('report');
  services.storage.setItem = () => Promise.reject(new Error('Disk is full'));

  await setDeviceState({ connectionType: 'wifi' });

  expect(getStatus(item)).toBe('sent');
});
