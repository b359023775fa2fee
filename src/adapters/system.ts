import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { AppStateMonitor, HapticEffect, LinkSource, Services } from '@/services';

const HAPTIC_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  capture: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  reward: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  refusal: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** iOS is `inactive` under a system prompt or the app switcher, which counts as not foreground. */
const appState: AppStateMonitor = {
  isForeground: () => !['background', 'inactive'].includes(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};

function createLinkSource(publicUrl: string): LinkSource {
  return {
    prefixes: [Linking.createURL('/'), publicUrl],
    getInitialURL: Linking.getInitialURL,
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}

/** Returns the services that are one library call each. */
export function createSystemServices(publicUrl: string) {
  void SplashScreen.preventAutoHideAsync();
  return {
    appState,
    clipboard: { copyText: async (text) => void (await setStringAsync(text)) },
    clock: { now: Date.now },
    // The call rejects on a device without a vibration motor.
    haptics: { play: (effect) => void HAPTIC_EFFECTS[effect]().catch(() => {}) },
    idGenerator: { createId: randomUUID },
    links: createLinkSource(publicUrl),
    locale: { getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []) },
    splashScreen: { hide: SplashScreen.hide },
    systemSettings: { openSettings: Linking.openSettings },
  } satisfies Partial<Services>;
}
