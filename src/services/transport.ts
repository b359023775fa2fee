import type { AxiosAdapter } from 'axios';

export interface SocketListeners {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Called once, also when the connection cannot be opened, but not after `close()`. */
  onClose: () => void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** Carries the app's traffic to the API. */
export interface Transport {
  /** The `adapter` option of every axios instance. */
  httpAdapter: AxiosAdapter;
  openSocket(url: string, listeners: SocketListeners): Socket;
}
