import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.treeward.mobile';
const URL_SCHEME = 'treeward';
/** Trees, reports, plantings, posts, challenges and invites. */
const LINK_PATH_PREFIXES = ['/t/', '/r/', '/p/', '/n/', '/c/', '/i/'];
const SEASONS = ['Spring', 'Summer', 'Autumn', 'Winter'];

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Treeward uses the camera to photograph trees and what you report.',
    NSLocationWhenInUseUsageDescription:
      'Treeward uses your location to show the trees around you and to place your pins.',
    NSMicrophoneUsageDescription: 'Treeward uses the microphone to record your tree stories.',
    NSPhotoLibraryUsageDescription: 'Treeward uses the photo that you choose for a report or post.',
    NSPhotoLibraryAddUsageDescription: 'Treeward saves the picture that you share to your photos.',
  },
  de: {
    NSCameraUsageDescription: 'Treeward nutzt die Kamera, um Bäume und Meldungen zu fotografieren.',
    NSLocationWhenInUseUsageDescription:
      'Treeward nutzt deinen Standort, um Bäume in deiner Nähe zu zeigen und deine Pins zu setzen.',
    NSMicrophoneUsageDescription: 'Treeward nutzt das Mikrofon für deine Baumgeschichten.',
    NSPhotoLibraryUsageDescription:
      'Treeward nutzt das Foto, das du für eine Meldung oder einen Beitrag auswählst.',
    NSPhotoLibraryAddUsageDescription: 'Treeward speichert das geteilte Bild in deinen Fotos.',
  },
};

const apiUrl = process.env.API_URL || 'http://localhost:8000';
const publicUrl = process.env.PUBLIC_URL || apiUrl;

const isReleaseBuild = ['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE ?? '');
if (isReleaseBuild && ![apiUrl, publicUrl].every((url) => url.startsWith('https://'))) {
  throw new Error(`API_URL and PUBLIC_URL must use HTTPS, but are ${apiUrl} and ${publicUrl}`);
}

/** Universal Links and App Links exist only for an HTTPS origin. */
const linkHosts = publicUrl.startsWith('https://') ? [new URL(publicUrl).hostname] : [];

function getAdaptiveIcon(baseName: string) {
  return {
    foregroundImage: `./assets/icons/${baseName}-foreground.png`,
    backgroundImage: `./assets/icons/${baseName}-background.png`,
    monochromeImage: './assets/icons/icon-monochrome.png',
  };
}

const seasonalIcons = SEASONS.map((name) => {
  const baseName = `icon-${name.toLowerCase()}`;
  return { name, ios: `./assets/icons/${baseName}.png`, android: getAdaptiveIcon(baseName) };
});

const linkIntent = { action: 'VIEW', category: ['BROWSABLE', 'DEFAULT'] };

const config: ExpoConfig = {
  name: 'Treeward',
  slug: 'treeward',
  version,
  scheme: URL_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: { de: { ios: PERMISSION_TEXTS.de } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: PERMISSION_TEXTS.en,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: getAdaptiveIcon('icon'),
    // A restored upload queue would come without its account's token.
    allowBackup: false,
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    // Each seasonal icon is an activity alias, which receives only the filters listed here.
    intentFilters: [
      { ...linkIntent, data: [{ scheme: URL_SCHEME }] },
      ...linkHosts.map((host) => ({
        ...linkIntent,
        autoVerify: true,
        data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
      })),
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    ['expo-alternate-app-icons', seasonalIcons],
    ['expo-audio', { enableBackgroundPlayback: false }],
    'expo-background-task',
    'expo-image-picker',
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 160,
        backgroundColor: '#F5F7F5',
        dark: { backgroundColor: '#0F1611' },
      },
    ],
    [
      'react-native-share',
      {
        ios: ['instagram-stories', 'whatsapp'],
        android: ['com.instagram.android', 'com.whatsapp'],
      },
    ],
    // The plugin only uploads source maps, and fails the build without Sentry's credentials.
    ...(process.env.SENTRY_PROJECT ? ['@sentry/react-native/expo'] : []),
  ],
  extra: {
    apiUrl,
    publicUrl,
    mapboxToken: process.env.MAPBOX_TOKEN,
    sentryDsn: process.env.SENTRY_DSN,
    metaAppId: process.env.META_APP_ID,
    eas: { projectId: process.env.EAS_PROJECT_ID },
  },
};

export default config;
