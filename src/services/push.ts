import type { Unsubscribe } from './subscription';

export interface PushMessage {
  title: string;
  body: string;
}

export interface PushGateway {
  /** Resolves with the device's push token, or with null when push is unavailable. */
  register(): Promise<string | null>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
