/** Runs `expo prebuild` on a copy of the configuration, and checks the generated projects. */
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after, before, test } = require('node:test');

const { default: plist } = require('@expo/plist');
const { AndroidConfig } = require('expo/config-plugins');

const { EXPO_CLI_ENVIRONMENT, REPOSITORY_ROOT } = require('../stacks');

const LINK_HOST = 'treeward.example';
const SEASONS = ['Spring', 'Summer', 'Autumn', 'Winter'];

const projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'treeward-prebuild-'));
let manifest;

const readFile = (filePath) => fs.readFileSync(path.join(projectRoot, filePath), 'utf8');
const readInfoPlist = () => plist.parse(readFile('ios/Treeward/Info.plist'));
const getName = (element) => element.$['android:name'];

/** Returns the main activity and its seasonal aliases. */
function getLaunchers() {
  const [application] = manifest.application;
  const mainActivity = application.activity.find((item) => getName(item) === '.MainActivity');
  return [mainActivity, ...application['activity-alias']];
}

function getLinkData(intentFilters) {
  return intentFilters.flatMap((filter) => filter.data ?? []).map((data) => data.$);
}

before(async () => {
  // Prebuild edits package.json, so it must not run in the repository.
  for (const name of ['package.json', 'app.config.ts', 'assets/icons']) {
    fs.cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectRoot, name), { recursive: true });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectRoot, 'node_modules'),
  );
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectRoot,
    env: { ...process.env, ...EXPO_CLI_ENVIRONMENT, PUBLIC_URL: `https://${LINK_HOST}` },
  });
  const manifestPath = path.join(projectRoot, 'android/app/src/main/AndroidManifest.xml');
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
});

after(() => fs.rmSync(projectRoot, { recursive: true }));

test('iOS describes exactly the permissions that the app uses', () => {
  const keys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(keys.sort(), [
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test("iOS shows the app's own permission texts, not a plugin's default", () => {
  assert.doesNotMatch(readFile('ios/Treeward/Info.plist'), /Allow \$\(PRODUCT_NAME\)/);
});

test('iOS has German permission texts', () => {
  assert.match(readFile('ios/Treeward/Supporting/de.lproj/InfoPlist.strings'), /nutzt die Kamera/);
});

test('iOS runs in the background only to send the queue', () => {
  const modes = readInfoPlist().UIBackgroundModes;
  assert.deepEqual(modes.sort(), ['fetch', 'processing']);
});

test('iOS opens the custom scheme', () => {
  const schemes = readInfoPlist().CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
  assert.ok(schemes.includes('treeward'));
});

test('iOS opens Universal Links on the public origin', () => {
  const entitlements = plist.parse(readFile('ios/Treeward/Treeward.entitlements'));
  assert.deepEqual(entitlements['com.apple.developer.associated-domains'], [
    `applinks:${LINK_HOST}`,
  ]);
});

test('iOS may look for Instagram and WhatsApp', () => {
  assert.deepEqual(readInfoPlist().LSApplicationQueriesSchemes, ['instagram-stories', 'whatsapp']);
});

test('iOS has an icon for each season', () => {
  for (const season of SEASONS) {
    assert.match(
      readFile(`ios/Treeward/Images.xcassets/${season}.appiconset/Contents.json`),
      /png/,
    );
  }
});

test('Android requests exactly the permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => getName(permission).replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
    // The system camera needs it up to Android 9.
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android has a launcher alias for each season', () => {
  const expectedNames = ['', ...SEASONS].map((season) => `.MainActivity${season}`);
  assert.deepEqual(getLaunchers().map(getName), expectedNames);
});

test('Android opens the custom scheme under every icon', () => {
  for (const launcher of getLaunchers()) {
    const schemes = getLinkData(launcher['intent-filter']).map((data) => data['android:scheme']);
    assert.ok(schemes.includes('treeward'), getName(launcher));
  }
});

test('Android verifies each kind of App Link under every icon', () => {
  for (const launcher of getLaunchers()) {
    const filters = launcher['intent-filter'].filter((filter) => filter.$?.['android:autoVerify']);
    assert.deepEqual(
      getLinkData(filters).map((data) => data['android:host'] + data['android:pathPrefix']),
      ['/t/', '/r/', '/p/', '/n/', '/c/', '/i/'].map((prefix) => LINK_HOST + prefix),
    );
  }
});
