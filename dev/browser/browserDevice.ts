import type { PushMessage } from '@/services';

import { DEVICE_STATE_STORAGE_KEY, type DeviceState } from '../device/deviceState';
import {
  createSimulatedDevice,
  type DeviceOutput,
  type SimulatedDevice,
} from '../device/simulatedDevice';

declare global {
  interface Window {
    /** The end-to-end tests drive the preview through this. */
    simulatedDevice: SimulatedDevice;
  }
}

export type DeviceMessage =
  | { type: 'link'; url: string }
  | { type: 'push'; message: PushMessage }
  | { type: 'restart' }
  | { type: 'output'; output: DeviceOutput };

/** Connects the app's page and the control panel's page. A page does not hear its own messages. */
const channel = new BroadcastChannel(DEVICE_STATE_STORAGE_KEY);

export function postDeviceMessage(message: DeviceMessage): void {
  channel.postMessage(message);
}

export function subscribeToDeviceMessages(listener: (message: DeviceMessage) => void): () => void {
  const forwardMessage = (event: MessageEvent<DeviceMessage>) => listener(event.data);
  channel.addEventListener('message', forwardMessage);
  return () => channel.removeEventListener('message', forwardMessage);
}

function readStoredState(): Partial<DeviceState> {
  return JSON.parse(localStorage.getItem(DEVICE_STATE_STORAGE_KEY) ?? '{}');
}

/** Returns a device whose state survives a reload and is shared by the pages of one browser. */
export function createBrowserDevice(): SimulatedDevice {
  const device = createSimulatedDevice({
    languageCode: new Intl.Locale(navigator.language).language,
    ...readStoredState(),
  });
  device.subscribe((state) =>
    localStorage.setItem(DEVICE_STATE_STORAGE_KEY, JSON.stringify(state)),
  );
  window.addEventListener('storage', (event) => {
    if (event.key === DEVICE_STATE_STORAGE_KEY) device.setState(readStoredState());
  });
  window.simulatedDevice = device;
  return device;
}

/** Makes the app's page obey the control panel and report its outputs to it. */
export function connectToControlPanel(device: SimulatedDevice): void {
  device.outputs.subscribe((output) => postDeviceMessage({ type: 'output', output }));
  subscribeToDeviceMessages((message) => {
    if (message.type === 'link') device.links.emit(message.url);
    if (message.type === 'push') device.pushMessages.emit(message.message);
    if (message.type === 'restart') window.location.reload();
  });
}
