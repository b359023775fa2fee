import * as Location from 'expo-location';

import { createLocationProvider } from './location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const subscription = { remove: jest.fn() };
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

function buildLocation(accuracy: number | null) {
  const coords = { latitude: 48.2, longitude: 16.37, accuracy };
  return { coords, timestamp: 1000 } as Location.LocationObject;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true);
  jest.mocked(Location.watchPositionAsync).mockResolvedValue(subscription);
});

it('reports a fix with its accuracy and time', async () => {
  const onFix = jest.fn();
  createLocationProvider().watchFixes(onFix);
  await flushPromises();
  jest.mocked(Location.watchPositionAsync).mock.lastCall![1](buildLocation(7));
  expect(onFix).toHaveBeenCalledWith({ lat: 48.2, lng: 16.37, accuracyMetres: 7, timestamp: 1000 });
});

it.each([null, 0, -1])('treats an accuracy of %s as very poor', async (accuracy) => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(buildLocation(accuracy));
  const fix = await createLocationProvider().getLastKnownFix();
  expect(fix?.accuracyMetres).toBe(10_000);
});

it('has no last known fix without the permission', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockRejectedValue(new Error('Unauthorised'));
  expect(await createLocationProvider().getLastKnownFix()).toBeNull();
});

it('removes a watch that was cancelled before it started', async () => {
  createLocationProvider().watchFixes(jest.fn())();
  await flushPromises();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

it('reports that location services are off', async () => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false);
  const onError = jest.fn();
  createLocationProvider().watchFixes(jest.fn(), onError);
  await flushPromises();
  expect(onError).toHaveBeenCalledWith(new Error('Location services are off'));
});

it('reports a watch that cannot start', async () => {
  const error = new Error('Unauthorised');
  jest.mocked(Location.watchPositionAsync).mockRejectedValue(error);
  const onError = jest.fn();
  createLocationProvider().watchFixes(jest.fn(), onError);
  await flushPromises();
  expect(onError).toHaveBeenCalledWith(error);
});
