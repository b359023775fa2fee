import type { Unsubscribe } from './subscription';

export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
}

export interface IdGenerator {
  /** Returns a random UUID. */
  createId(): string;
}

export type HapticEffect = 'selection' | 'capture' | 'reward' | 'refusal';

export interface Haptics {
  play(effect: HapticEffect): void;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface SystemSettings {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

export interface AppStateMonitor {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface LocaleProvider {
  /** Returns the device's ISO 639 language codes, most preferred first. */
  getLanguageCodes(): string[];
}

export interface SplashScreen {
  /** Call once the first screen can be drawn. */
  hide(): void;
}
