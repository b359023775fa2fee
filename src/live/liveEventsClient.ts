import type { Schemas } from '@/api/types';
import type { BoundingBox } from '@/geo/viewport';
import type { Socket, Transport, Unsubscribe } from '@/services';

export type LiveEvent = Schemas['EventProtocol']['serverEvent'];
type ClientMessage = Schemas['EventProtocol']['clientMessage'];

export const RECONNECT_BASE_DELAY_MS = 1000;
export const RECONNECT_MAX_DELAY_MS = 30_000;

export interface LiveEventsClient {
  /** Opens a socket, replacing any open one, and reopens it whenever it closes. */
  connect(token: string): void;
  disconnect(): void;
  /** Selects the area whose pin events arrive. It is sent again after each reconnection. */
  setBoundingBox(boundingBox: BoundingBox): void;
  /** Events are not replayed: each `ready` event follows a gap in which some can be missed. */
  subscribe(listener: (event: LiveEvent) => void): Unsubscribe;
}

/** Between half of and the whole exponential delay, so that clients do not return in step. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(RECONNECT_MAX_DELAY_MS, RECONNECT_BASE_DELAY_MS * 2 ** failureCount);
  return (delayMs * (1 + Math.random())) / 2;
}

export function createLiveEventsClient(transport: Transport, apiUrl: string): LiveEventsClient {
  const url = `${apiUrl.replace(/^http/, 'ws')}/events`;
  const listeners = new Set<(event: LiveEvent) => void>();
  let socket: Socket | null = null;
  let isReady = false;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let boundingBox: BoundingBox | null = null;

  function sendMessage(message: ClientMessage): void {
    socket?.send(JSON.stringify(message));
  }

  function sendSubscription(): void {
    if (isReady && boundingBox) sendMessage({ type: 'subscribe', bbox: [...boundingBox] });
  }

  function forwardMessage(text: string): void {
    const event: LiveEvent = JSON.parse(text);
    if (event.type === 'ready') {
      isReady = true;
      failureCount = 0;
      sendSubscription();
    }
    listeners.forEach((listener) => listener(event));
  }

  function disconnect(): void {
    clearTimeout(reconnectTimer);
    socket?.close();
    socket = null;
    isReady = false;
  }

  function connect(token: string): void {
    disconnect();
    socket = transport.openSocket(url, {
      onOpen: () => sendMessage({ type: 'authenticate', token }),
      onMessage: forwardMessage,
      onClose: () => {
        socket = null;
        isReady = false;
        reconnectTimer = setTimeout(() => connect(token), getReconnectDelayMs(failureCount));
        failureCount += 1;
      },
    });
  }

  return {
    connect,
    disconnect,
    setBoundingBox(nextBoundingBox) {
      boundingBox = nextBoundingBox;
      sendSubscription();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
