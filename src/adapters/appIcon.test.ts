import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';

import { createSimulatedDevice } from '../../dev/device/simulatedDevice';
import { createSystemStandIns } from '../../dev/device/systemStandIns';
import { createAppIcon } from './appIcon';

jest.mock('expo-alternate-app-icons', () => ({
  getAppIconName: jest.fn(),
  setAlternateAppIcon: jest.fn(async () => null),
}));

function createIconOn(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const device = createSimulatedDevice();
  const appIcon = createAppIcon(createSystemStandIns(device).appState, jest.fn());
  return { appIcon, leaveApp: () => device.setState({ isForeground: false }) };
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['Winter', 'winter'],
  [null, null],
])('reads the icon %s as the season %s', (iconName, expectedSeason) => {
  jest.mocked(getAppIconName).mockReturnValue(iconName);
  expect(createIconOn('ios').appIcon.getSeason()).toBe(expectedSeason);
});

it('switches at once on iOS', async () => {
  await createIconOn('ios').appIcon.setSeason('spring');
  expect(setAlternateAppIcon).toHaveBeenCalledWith('Spring');
});

it('does not switch on Android while the app is open', async () => {
  await createIconOn('android').appIcon.setSeason('spring');
  expect(setAlternateAppIcon).not.toHaveBeenCalled();
});

it('switches on Android when the user leaves the app', async () => {
  const { appIcon, leaveApp } = createIconOn('android');
  await appIcon.setSeason('spring');
  leaveApp();
  expect(setAlternateAppIcon).toHaveBeenCalledWith('Spring');
});

it('does not switch on Android under a picker', async () => {
  const { appIcon, leaveApp } = createIconOn('android');
  await appIcon.setSeason('spring');
  appIcon.keepAppOpenDuring(leaveApp)();
  expect(setAlternateAppIcon).not.toHaveBeenCalled();
});
