import { create } from 'axios';

import { createSimulatedDevice } from '../device/simulatedDevice';
import { buildProfile } from './factories';
import type { Fault } from './faults';
import { createFaultyTransport } from './faultyTransport';
import { createInMemoryServer } from './inMemoryServer';

const SCAN = { lat: 48.2, lng: 16.37, photoKey: 'photo', capturedAt: '2027-01-04T09:30:00Z' };

function createClient(...faults: Fault[]) {
  const device = createSimulatedDevice({ faults });
  const server = createInMemoryServer(device);
  const transport = createFaultyTransport(device, server);
  const user = buildProfile();
  server.database.media.set(SCAN.photoKey, 'content');
  const client = create({
    adapter: transport.httpAdapter,
    timeout: 15_000,
    headers: { Authorization: `Bearer ${server.createSession(user)}` },
  });
  return { client, device, server, transport, user };
}

afterEach(() => jest.useRealTimers());

it('refuses an unknown token with 401', async () => {
  const request = createClient().client.get('/me', { headers: { Authorization: 'Bearer other' } });
  await expect(request).rejects.toMatchObject({ response: { status: 401 } });
});

it('awards a repeated PUT once', async () => {
  const { client, user } = createClient();
  await client.put('/trees/first', SCAN);
  await client.put('/trees/first', SCAN);
  expect(user.eitBalance).toBe(5);
});

it('stores a tree whose response it drops', async () => {
  const { client, server } = createClient({ type: 'dropResponse' });
  await expect(client.put('/trees/first', SCAN)).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  expect(server.database.trees.has('first')).toBe(true);
});

it('never receives a request that it drops', async () => {
  const { client, server } = createClient({ type: 'dropRequest' });
  await expect(client.get('/me')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  expect(server.requests).toEqual([]);
});

it('refuses with the given status and code', async () => {
  const { client } = createClient({ type: 'refuse', status: 409, code: 'ALREADY_GUARDED' });
  await expect(client.get('/me')).rejects.toMatchObject({
    response: { status: 409, data: { code: 'ALREADY_GUARDED' } },
  });
});

it("turns a delay beyond the request's timeout into a timeout", async () => {
  jest.useFakeTimers();
  const { client } = createClient({ type: 'delay', delayMs: 60_000 });
  const failure = client.get('/me').catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await failure).toMatchObject({ code: 'ECONNABORTED' });
});

it('applies a fault only to matching paths', async () => {
  const { client } = createClient({ type: 'dropRequest', pathPattern: '^/trees' });
  expect((await client.get('/me')).status).toBe(200);
});

it('applies a fault only remainingCount times', async () => {
  const { client } = createClient({ type: 'timeout', remainingCount: 1 });
  const results = await Promise.allSettled([client.get('/me'), client.get('/me')]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

it('closes a socket when the device goes offline', () => {
  const { device, transport } = createClient();
  const onClose = jest.fn();
  transport.openSocket('/events', { onOpen: jest.fn(), onMessage: jest.fn(), onClose });
  device.setState({ connectionType: 'offline' });
  expect(onClose).toHaveBeenCalledTimes(1);
});
