import type { SocketListeners, Transport } from '@/services';

import {
  createLiveEventsClient,
  RECONNECT_BASE_DELAY_MS,
  RECONNECT_MAX_DELAY_MS,
} from './liveEventsClient';

const AUTHENTICATION = { type: 'authenticate', token: 'secret' };

function connectClient() {
  const sockets: (SocketListeners & { url: string; messages: unknown[]; close: jest.Mock })[] = [];
  const transport: Transport = {
    httpAdapter: jest.fn(),
    openSocket(url, listeners) {
      const socket = { ...listeners, url, messages: [] as unknown[], close: jest.fn() };
      sockets.push(socket);
      return { send: (text) => socket.messages.push(JSON.parse(text)), close: socket.close };
    },
  };
  const client = createLiveEventsClient(transport, 'https://api.example');
  client.connect('secret');
  const getSocket = () => sockets.at(-1)!;
  const acceptSocket = () => {
    getSocket().onOpen();
    getSocket().onMessage('{"type":"ready"}');
  };
  return { client, sockets, getSocket, acceptSocket };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends the token in a message and not in the URL', () => {
  const { getSocket } = connectClient();

  getSocket().onOpen();

  expect(getSocket()).toMatchObject({
    url: 'wss://api.example/events',
    messages: [AUTHENTICATION],
  });
});

it('subscribes to the latest bounding box only once the server is ready', () => {
  const { client, getSocket, acceptSocket } = connectClient();

  client.setBoundingBox([0, 0, 1, 1]);
  client.setBoundingBox([1, 2, 3, 4]);
  acceptSocket();

  expect(getSocket().messages).toEqual([AUTHENTICATION, { type: 'subscribe', bbox: [1, 2, 3, 4] }]);
});

it('restores the subscription after a reconnection', () => {
  const { client, sockets, getSocket, acceptSocket } = connectClient();
  acceptSocket();
  client.setBoundingBox([1, 2, 3, 4]);

  getSocket().onClose();
  jest.advanceTimersByTime(RECONNECT_BASE_DELAY_MS);
  acceptSocket();

  expect(sockets[1]?.messages).toContainEqual({ type: 'subscribe', bbox: [1, 2, 3, 4] });
});

it('backs off to the maximum delay after repeated failures', () => {
  const { sockets, getSocket } = connectClient();
  for (let failureIndex = 0; failureIndex < 10; failureIndex += 1) {
    getSocket().onClose();
    jest.advanceTimersByTime(RECONNECT_MAX_DELAY_MS);
  }

  getSocket().onClose();
  jest.advanceTimersByTime(RECONNECT_MAX_DELAY_MS / 2 - 1);

  expect(sockets).toHaveLength(11);
});

it('cancels a scheduled reconnection on disconnect', () => {
  const { client, sockets, getSocket } = connectClient();
  getSocket().onClose();

  client.disconnect();
  jest.advanceTimersByTime(RECONNECT_MAX_DELAY_MS);

  expect(sockets).toHaveLength(1);
});

it('delivers events until the listener unsubscribes', () => {
  const { client, getSocket } = connectClient();
  const listener = jest.fn();
  const unsubscribe = client.subscribe(listener);

  getSocket().onMessage('{"type":"mapChanged"}');
  unsubscribe();
  getSocket().onMessage('{"type":"ready"}');

  expect(listener.mock.calls).toEqual([[{ type: 'mapChanged' }]]);
});
