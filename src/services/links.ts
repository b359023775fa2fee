import type { Unsubscribe } from './subscription';

/** Has the shape of React Navigation's `linking` options. */
export interface LinkSource {
  prefixes: string[];
  /** Resolves with the link that launched the app. */
  getInitialURL(): Promise<string | null>;
  /** Reports links that arrive while the app runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}
