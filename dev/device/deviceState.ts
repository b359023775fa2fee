import type { Coordinate } from '@/geo/coordinate';
import type { ConnectionType, PermissionStatus, Season } from '@/services';

import type { Fault } from '../server/faults';

export type PermissionKey = 'cameraPermission' | 'locationPermission' | 'microphonePermission';

/** Everything that the control panel and the tests can change. Serialisable as JSON. */
export interface DeviceState extends Record<PermissionKey, PermissionStatus> {
  connectionType: ConnectionType;
  /** What the simulated user answers to a permission prompt. */
  promptAnswer: 'granted' | 'denied';
  /** Added to the real time. The server keeps its own clock. */
  clockOffsetMs: number;
  /** Null: the device moves to a position clear of other trees whenever the camera opens. */
  position: Coordinate | null;
  accuracyMetres: number;
  hasLocationSignal: boolean;
  /** Null: the sample leaf, with different bytes in each capture. */
  cameraPhotoUri: string | null;
  isForeground: boolean;
  appIconSeason: Season | null;
  /** The first fault that matches a request applies to it. */
  faults: Fault[];
  /** These three are read when the browser preview starts. */
  server: 'real' | 'inMemory';
  languageCode: string;
  fontScale: number;
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
  connectionType: 'wifi',
  cameraPermission: 'undetermined',
  locationPermission: 'undetermined',
  microphonePermission: 'undetermined',
  promptAnswer: 'granted',
  clockOffsetMs: 0,
  position: null,
  accuracyMetres: 6,
  hasLocationSignal: true,
  cameraPhotoUri: null,
  isForeground: true,
  appIconSeason: null,
  faults: [],
  server: 'real',
  languageCode: 'en',
  fontScale: 1,
};

export const GRANTED_PERMISSIONS = {
  cameraPermission: 'granted',
  locationPermission: 'granted',
  microphonePermission: 'granted',
} satisfies Partial<DeviceState>;

export const DEVICE_STATE_STORAGE_KEY = 'simulatedDevice';
export const TOKEN_STORAGE_KEY = 'simulatedKeychain';
