import type { Services } from '@/services';

import type { SimulatedDevice } from './simulatedDevice';

/** Returns the stand-ins that only read the simulated device or record an output on it. */
export function createSystemStandIns(device: SimulatedDevice) {
  const { getState, setState, subscribeToKey, recordOutput } = device;
  return {
    appIcon: {
      getSeason: () => getState().appIconSeason,
      setSeason: async (season) => setState({ appIconSeason: season }),
    },
    appState: {
      isForeground: () => getState().isForeground,
      subscribe: (listener) => subscribeToKey('isForeground', listener),
    },
    backgroundSending: {
      setEnabled: async (isEnabled) => recordOutput('backgroundSending', isEnabled),
    },
    clipboard: { copyText: async (text) => recordOutput('clipboard', text) },
    clock: { now: () => Date.now() + getState().clockOffsetMs },
    crashReporter: {
      reportError: (error) => recordOutput('crashReport', String(error)),
      reportServerError: (serverError) => recordOutput('serverErrorReport', serverError),
    },
    haptics: { play: (effect) => recordOutput('haptic', effect) },
    locale: { getLanguageCodes: () => [getState().languageCode] },
    network: {
      getConnectionType: async () => getState().connectionType,
      subscribe: (listener) => subscribeToKey('connectionType', listener),
    },
    pushGateway: {
      register: async () => 'simulated-push-token',
      onMessage: device.pushMessages.subscribe,
    },
    splashScreen: { hide: () => recordOutput('splashScreenHidden') },
    systemSettings: { openSettings: async () => recordOutput('systemSettings') },
  } satisfies Partial<Services>;
}
