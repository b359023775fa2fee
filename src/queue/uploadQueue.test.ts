import { advanceTime, createQueueEnvironment, SAMPLE_PAYLOADS } from '@test/queueEnvironment';

import { buildProfile, buildTree } from '../../dev/server/factories';
import { SENT_ITEM_RETENTION_MS } from './transitions';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('sending', () => {
  it.each([
    ['scan', 'trees'],
    ['report', 'reports'],
    ['plant', 'plantings'],
  ] as const)('stores a %s under the ID of its item', async (kind, table) => {
    const { enqueueItem, getStatus, server } = createQueueEnvironment();

    const item = await enqueueItem(kind);

    expect(getStatus(item)).toBe('sent');
    expect(server.database[table].get(item.id)).toMatchObject(SAMPLE_PAYLOADS[kind]);
  });

  it('sends a story with only its tree and audio key', async () => {
    const { enqueueItem, server } = createQueueEnvironment();
    server.database.trees.set('tree-oak', buildTree());

    await enqueueItem('story');

    expect(server.requests.at(-1)?.body).toEqual({ treeId: 'tree-oak', audioKey: 'media-1' });
  });

  it('leaves no file after an item is sent', async () => {
    const { enqueueItem, fileSystem } = createQueueEnvironment();

    await enqueueItem('report');

    expect([...fileSystem.files.keys()]).toEqual([]);
  });

  it('lists a sent item for 24 hours', async () => {
    const { enqueueItem, getStatus, services } = createQueueEnvironment();
    const item = await enqueueItem('report');

    await advanceTime(SENT_ITEM_RETENTION_MS - 1000);
    expect(getStatus(item)).toBe('sent');

    await advanceTime(1000);
    expect(getStatus(item)).toBeUndefined();
    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  it('waits offline without an attempt and sends on reconnection', async () => {
    const environment = createQueueEnvironment({ connectionType: 'offline' });
    const item = await environment.enqueueItem('report');
    await advanceTime(2 * SENT_ITEM_RETENTION_MS);
    expect(environment.getItem(item)).toMatchObject({ state: 'queued', attempts: 0 });

    await environment.setDeviceState({ connectionType: 'mobile' });

    expect(environment.getStatus(item)).toBe('sent');
  });

  it('sends each item once when triggers overlap', async () => {
    const { enqueueItem, countRequests, device, getQueue } = createQueueEnvironment({
      connectionType: 'offline',
    });
    await Promise.all([enqueueItem('report'), enqueueItem('report'), enqueueItem('plant')]);

    device.setState({ connectionType: 'wifi' });
    await Promise.all([getQueue().sendReadyItems(), getQueue().sendReadyItems(), advanceTime()]);

    expect([countRequests('post'), countRequests('put')]).toEqual([3, 3]);
  });
});

describe('the Wi-Fi rule', () => {
  const onMobileData = { connectionType: 'mobile' } as const;

  it('keeps a scan queued on mobile data', async () => {
    const { enqueueItem, getItem, getStatus, server } = createQueueEnvironment(onMobileData);

    const item = await enqueueItem('scan');

    expect(getStatus(item)).toBe('waitingForWifi');
    expect(getItem(item)?.attempts).toBe(0);
    expect(server.requests).toEqual([]);
  });

  it.each(['report', 'plant', 'story'] as const)('sends a %s on mobile data', async (kind) => {
    const { enqueueItem, getStatus, server } = createQueueEnvironment(onMobileData);
    server.database.trees.set('tree-oak', buildTree());

    expect(getStatus(await enqueueItem(kind))).toBe('sent');
  });

  it('sends a waiting scan on reaching Wi-Fi', async () => {
    const { enqueueItem, getStatus, setDeviceState } = createQueueEnvironment(onMobileData);
    const item = await enqueueItem('scan');

    await setDeviceState({ connectionType: 'wifi' });

    expect(getStatus(item)).toBe('sent');
  });

  it('sends a waiting scan once photosOnMobileData is on', async () => {
    const { enqueueItem, getQueue, getStatus } = createQueueEnvironment(onMobileData);
    const item = await enqueueItem('scan');

    getQueue().setPhotosOnMobileData(true);
    await advanceTime();

    expect(getStatus(item)).toBe('sent');
  });

  it('overrides the rule for one item with Send now', async () => {
    const { enqueueItem, getQueue, getStatus } = createQueueEnvironment(onMobileData);
    const items = [await enqueueItem('scan'), await enqueueItem('scan')] as const;

    await getQueue().sendNow(items[1].id);
    await advanceTime();

    expect(items.map(getStatus)).toEqual(['waitingForWifi', 'sent']);
  });

  it('does not take Send now on Wi-Fi as consent to mobile data', async () => {
    const environment = createQueueEnvironment({ faults: [{ type: 'timeout' }] });
    const item = await environment.enqueueItem('scan');
    await environment.getQueue().sendNow(item.id);
    await advanceTime();

    await environment.setDeviceState({ connectionType: 'mobile', faults: [] });

    expect(environment.getStatus(item)).toBe('waitingForWifi');
  });

  it('finishes a scan on mobile data when its photo is already uploaded', async () => {
    const environment = createQueueEnvironment({ faults: [{ type: 'timeout', method: 'put' }] });
    const item = await environment.enqueueItem('scan');

    await environment.setDeviceState({ connectionType: 'mobile', faults: [] });
    await advanceTime(30_000);

    expect(environment.getStatus(item)).toBe('sent');
  });
});

describe('a story of a queued tree', () => {
  async function queueScanWithStory(environment: ReturnType<typeof createQueueEnvironment>) {
    const scan = await environment.enqueueItem('scan');
    return { scan, story: await environment.enqueueItem('story', { treeId: scan.id }) };
  }

  it('waits for the tree without an attempt', async () => {
    const environment = createQueueEnvironment({ connectionType: 'mobile' });

    const { story } = await queueScanWithStory(environment);

    expect(environment.getStatus(story)).toBe('waitingForTree');
    expect(environment.getItem(story)?.attempts).toBe(0);
  });

  it('is sent after the tree', async () => {
    const environment = createQueueEnvironment({ connectionType: 'offline' });
    const { scan, story } = await queueScanWithStory(environment);

    await environment.setDeviceState({ connectionType: 'wifi' });

    expect(environment.server.database.stories.get(story.id)?.treeId).toBe(scan.id);
  });

  it('is discarded with the scan', async () => {
    const environment = createQueueEnvironment({ connectionType: 'offline' });
    const { scan } = await queueScanWithStory(environment);

    await environment.getQueue().discard(scan.id);

    expect(environment.getQueue().getSnapshot().items).toEqual([]);
    expect(environment.fileSystem.files.size).toBe(0);
  });

  it('moves to the existing tree that an edit of the scan names', async () => {
    const environment = createQueueEnvironment({
      faults: [{ type: 'refuse', status: 422, code: 'INVALID_REQUEST', remainingCount: 1 }],
    });
    environment.server.database.trees.set('tree-oak', buildTree());
    const { scan, story } = await queueScanWithStory(environment);

    const payload = { ...SAMPLE_PAYLOADS.scan, existingTreeId: 'tree-oak' };
    await environment.getQueue().editItem(scan.id, { kind: 'scan', payload });
    await advanceTime();

    expect(environment.server.database.stories.get(story.id)?.treeId).toBe('tree-oak');
  });
});

describe('accounts', () => {
  function switchToOtherAccount({ getQueue, server }: ReturnType<typeof createQueueEnvironment>) {
    const otherUser = buildProfile({ id: 'user-other', email: 'other@example.org' });
    getQueue().setAccount({ userId: otherUser.id, token: server.createSession(otherUser) });
  }

  it('keeps an item after a 401 without an attempt, and stops sending', async () => {
    const { enqueueItem, countRequests, getItem, server } = createQueueEnvironment();
    server.database.emailByToken.clear();

    const item = await enqueueItem('report');
    await enqueueItem('report');
    await advanceTime(SENT_ITEM_RETENTION_MS);

    expect(getItem(item)).toMatchObject({ state: 'queued', attempts: 0 });
    expect(countRequests('post')).toBe(1);
  });

  it('neither lists nor sends the item of another account', async () => {
    const environment = createQueueEnvironment();
    environment.server.database.emailByToken.clear();
    const item = await environment.enqueueItem('report');

    switchToOtherAccount(environment);
    await environment.getQueue().sendNow(item.id);
    await advanceTime(SENT_ITEM_RETENTION_MS);

    expect(environment.getQueue().getSnapshot().items).toEqual([]);
    expect(environment.server.database.reports.size).toBe(0);
  });

  it('sends the item when its owner returns', async () => {
    const environment = createQueueEnvironment();
    const { getQueue, server, user } = environment;
    server.database.emailByToken.clear();
    const item = await environment.enqueueItem('report');
    switchToOtherAccount(environment);

    getQueue().setAccount({ userId: user.id, token: server.createSession(user) });
    await advanceTime();

    expect(server.database.reports.get(item.id)?.createdBy).toBe(user.id);
  });

  it('finishes an upload under its owner when the account changes between the stages', async () => {
    const environment = createQueueEnvironment({
      faults: [{ type: 'delay', delayMs: 1000, method: 'post' }],
    });
    const item = await environment.enqueueItem('report');

    switchToOtherAccount(environment);
    await advanceTime(1000);

    expect(environment.server.database.reports.get(item.id)?.createdBy).toBe(environment.user.id);
  });

  it('deletes the items and files of a deleted account only', async () => {
    const environment = createQueueEnvironment({ connectionType: 'offline' });
    await environment.enqueueItem('report');
    switchToOtherAccount(environment);
    const otherItem = await environment.enqueueItem('plant');

    await environment.getQueue().deleteAccountItems(environment.user.id);

    const { fileSystem, services } = environment;
    expect(await services.storage.getAllKeys()).toEqual([`queue/item/${otherItem.id}`]);
    expect([...fileSystem.files.keys()]).toEqual([fileSystem.resolveUri(otherItem.mediaPath)]);
  });
});
