import type { SocketListeners, Transport } from '@/services';

export interface SocketHub {
  openSocket: Transport['openSocket'];
  /** Sends a live event, such as `{ type: 'pinRemoved', id }`, to every open socket. */
  publishEvent(event: { type: string } & Record<string, unknown>): void;
}

/** The in-memory counterpart of `WS /events`. It does not filter by user or bounding box. */
export function createSocketHub(): SocketHub {
  const sockets = new Set<SocketListeners>();

  return {
    openSocket(_url, listeners) {
      sockets.add(listeners);
      const runIfOpen = (callback: () => void) =>
        void Promise.resolve().then(() => sockets.has(listeners) && callback());
      runIfOpen(listeners.onOpen);
      return {
        send(text) {
          if (JSON.parse(text).type !== 'authenticate') return;
          runIfOpen(() => listeners.onMessage(JSON.stringify({ type: 'ready' })));
        },
        close: () => void sockets.delete(listeners),
      };
    },
    publishEvent: (event) => sockets.forEach(({ onMessage }) => onMessage(JSON.stringify(event))),
  };
}
