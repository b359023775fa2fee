import { readFile } from 'node:fs/promises';

import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

import {
  DEVICE_STATE_STORAGE_KEY,
  GRANTED_PERMISSIONS,
  TOKEN_STORAGE_KEY,
  type DeviceState,
} from '../../dev/device/deviceState';
import type { Account } from './accounts';
import { stack } from './stack';

export const SCREEN_SIZES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

export interface PhoneOptions {
  /** Default: a new account. Null: signed out. */
  account?: Account | null;
  /** The link that launches the app, such as `/settings`. */
  path?: string;
  /** Default: Wi-Fi, English and every permission granted. */
  device?: Partial<DeviceState>;
  size?: keyof typeof SCREEN_SIZES;
  colorScheme?: 'light' | 'dark';
  timezoneId?: string;
  /** Default: true, so that no test waits for an animation. */
  isMotionReduced?: boolean;
}

/** One browser context that runs the dev entry, with its own storage and simulated device. */
export interface Phone {
  page: Page;
  setDeviceState(changes: Partial<DeviceState>): Promise<void>;
  /** Makes the camera and the photo picker return this file. */
  setCameraPhoto(photoPath: string): Promise<void>;
  /** Returns what left the app since its launch, such as `clipboard` or `systemSettings`. */
  getOutputs(type: string): Promise<unknown[]>;
  /** Opens a link while the app runs. */
  openLink(url: string): Promise<void>;
  /** Kills and relaunches the app. Its storage and files remain. */
  restartApp(): Promise<void>;
}

export function getContextOptions(options: PhoneOptions): BrowserContextOptions {
  const { account, device, size = 'regular', isMotionReduced = true } = options;
  const storedValues = {
    [DEVICE_STATE_STORAGE_KEY]: JSON.stringify({ ...GRANTED_PERMISSIONS, ...device }),
    ...(account && {
      [TOKEN_STORAGE_KEY]: account.token,
      'app:currentUser': JSON.stringify(account.user),
    }),
  };
  const localStorage = Object.entries(storedValues).map(([name, value]) => ({ name, value }));
  return {
    baseURL: stack.previewUrl,
    viewport: SCREEN_SIZES[size].viewport,
    hasTouch: true,
    isMobile: true,
    locale: device?.languageCode === 'de' ? 'de-DE' : 'en-GB',
    colorScheme: options.colorScheme ?? 'light',
    timezoneId: options.timezoneId ?? 'Europe/Vienna',
    reducedMotion: isMotionReduced ? 'reduce' : 'no-preference',
    storageState: { cookies: [], origins: [{ origin: stack.previewUrl, localStorage }] },
  };
}

export async function launchApp(context: BrowserContext, options: PhoneOptions): Promise<Phone> {
  // Metro's Fast Refresh would reload the page whenever a source file is saved.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});

  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  const { insets } = SCREEN_SIZES[options.size ?? 'regular'];
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  async function openPath(path: string) {
    await page.goto(path);
    await page.waitForFunction(
      () => window.simulatedDevice?.getOutputs('splashScreenHidden').length,
    );
  }
  const setDeviceState = (changes: Partial<DeviceState>) =>
    page.evaluate((state) => window.simulatedDevice.setState(state), changes);

  await openPath(options.path ?? '/');
  return {
    page,
    setDeviceState,
    setCameraPhoto: async (photoPath) =>
      setDeviceState({
        cameraPhotoUri: `data:image/jpeg;base64,${await readFile(photoPath, 'base64')}`,
      }),
    getOutputs: (type) => page.evaluate((name) => window.simulatedDevice.getOutputs(name), type),
    openLink: (url) => page.evaluate((link) => window.simulatedDevice.links.emit(link), url),
    restartApp: () => openPath('/'),
  };
}
