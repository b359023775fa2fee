import type { PushMessage, Unsubscribe } from '@/services';

import { DEFAULT_DEVICE_STATE, type DeviceState } from './deviceState';
import { createEmitter, type Emitter } from './emitter';

/** An effect that would leave the app on a phone, such as a haptic or a copied text. */
export interface DeviceOutput {
  type: string;
  detail?: unknown;
}

export interface SimulatedDevice {
  getState(): DeviceState;
  setState(changes: Partial<DeviceState>): void;
  subscribe(listener: (state: DeviceState) => void): Unsubscribe;
  /** Calls `listener` when the value under `key` changes. */
  subscribeToKey<Key extends keyof DeviceState>(
    key: Key,
    listener: (value: DeviceState[Key]) => void,
  ): Unsubscribe;
  links: Emitter<string>;
  pushMessages: Emitter<PushMessage>;
  recordOutput(type: string, detail?: unknown): void;
  /** Returns the details of the outputs of `type`, oldest first. */
  getOutputs(type: string): unknown[];
  outputs: Emitter<DeviceOutput>;
}

/** The state behind every stand-in, shared by the browser preview and Jest. */
export function createSimulatedDevice(initialState: Partial<DeviceState> = {}): SimulatedDevice {
  let state: DeviceState = { ...DEFAULT_DEVICE_STATE, ...initialState };
  const stateChanges = createEmitter<DeviceState>();
  const outputs = createEmitter<DeviceOutput>();
  const outputHistory: DeviceOutput[] = [];
  outputs.subscribe((output) => outputHistory.push(output));

  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      stateChanges.emit(state);
    },
    subscribe: stateChanges.subscribe,
    subscribeToKey(key, listener) {
      let previousValue = state[key];
      return stateChanges.subscribe(() => {
        if (state[key] === previousValue) return;
        previousValue = state[key];
        listener(previousValue);
      });
    },
    links: createEmitter(),
    pushMessages: createEmitter(),
    recordOutput: (type, detail) => outputs.emit({ type, detail }),
    getOutputs: (type) =>
      outputHistory.filter((output) => output.type === type).map((output) => output.detail),
    outputs,
  };
}
