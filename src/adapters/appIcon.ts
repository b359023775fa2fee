import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';

import type { AppIcon, AppStateMonitor, Season } from '@/services';

/** The names that app.config.ts gives the icons. */
const ICON_NAMES = {
  spring: 'Spring',
  summer: 'Summer',
  autumn: 'Autumn',
  winter: 'Winter',
} as const;

export interface DeviceAppIcon extends AppIcon {
  /**
   * Wraps a call that opens a system screen, such as a picker or a prompt. Android reports that as
   * leaving the app, and switching the icon then would close the app under that screen.
   */
  keepAppOpenDuring<Args extends unknown[], Result>(
    openSystemScreen: (...args: Args) => Result,
  ): (...args: Args) => Result;
}

function getSeason(): Season | null {
  const seasons = Object.keys(ICON_NAMES) as Season[];
  return seasons.find((season) => ICON_NAMES[season] === getAppIconName()) ?? null;
}

export function createAppIcon(
  appState: AppStateMonitor,
  onError: (error: unknown) => void,
): DeviceAppIcon {
  let pendingSeason: Season | null = null;
  // Never reset: one call can open several screens, and the next launch requests the icon again.
  let hasOpenedSystemScreen = false;

  appState.subscribe((isForeground) => {
    if (isForeground || !pendingSeason || hasOpenedSystemScreen) return;
    setAlternateAppIcon(ICON_NAMES[pendingSeason]).catch(onError);
    pendingSeason = null;
  });

  return {
    getSeason,
    async setSeason(season) {
      if (Platform.OS === 'android') pendingSeason = season;
      else await setAlternateAppIcon(ICON_NAMES[season]);
    },
    keepAppOpenDuring:
      (openSystemScreen) =>
      (...args) => {
        hasOpenedSystemScreen = true;
        return openSystemScreen(...args);
      },
  };
}
