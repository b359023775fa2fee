import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { type LocationFix, ServicesProvider } from '@/services';
import { createTestEnvironment } from '@test/createTestEnvironment';

import { FIX_TIMEOUT_MS, useItemLocation } from './useItemLocation';

const HERE = { lat: 48.2, lng: 16.37 };
const ELSEWHERE = { lat: 48.21, lng: 16.38 };

async function renderLocation(
  isTracking = false,
  deviceState: Parameters<typeof createTestEnvironment>[0] = {},
) {
  const { services, device } = createTestEnvironment(deviceState);
  const listeners = new Set<(fix: LocationFix) => void>();
  services.location.watchFixes = (onFix) => {
    listeners.add(onFix);
    return () => listeners.delete(onFix);
  };
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesProvider services={services}>{children}</ServicesProvider>
  );
  const hook = renderHook(useItemLocation, { wrapper, initialProps: { isTracking } });
  await act(async () => {});

  const reportFix = (fields: Partial<LocationFix> = {}) =>
    act(() =>
      listeners.forEach((listener) =>
        listener({ ...HERE, accuracyMetres: 5, timestamp: Date.now(), ...fields }),
      ),
    );
  return { ...hook, device, listeners, reportFix };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('ignores the cached position of the previous scan', async () => {
  const { result, reportFix } = await renderLocation();

  reportFix({ ...ELSEWHERE, timestamp: Date.now() - 30_000 });
  reportFix();

  expect(result.current).toMatchObject({
    status: 'ready',
    location: { ...HERE, accuracyMetres: 5 },
  });
});

it('ignores a fix at exactly 0,0', async () => {
  const { result, reportFix } = await renderLocation();

  reportFix({ lat: 0, lng: 0 });

  expect(result.current.status).toBe('locating');
});

it('never overwrites a pin that was placed by hand', async () => {
  const { result, reportFix } = await renderLocation(true);

  act(() => result.current.setManualLocation(ELSEWHERE));
  reportFix();

  expect(result.current.location).toEqual({ ...ELSEWHERE, accuracyMetres: null });
});

it.each([
  [25, 'ready'],
  [25.1, 'imprecise'],
  [2000, 'imprecise'],
])('reports an accuracy of %d m as %s', async (accuracyMetres, expectedStatus) => {
  const { result, reportFix } = await renderLocation();

  reportFix({ accuracyMetres });

  expect(result.current.status).toBe(expectedStatus);
});

it('replaces an imprecise fix with a later precise one', async () => {
  const { result, reportFix } = await renderLocation();

  reportFix({ ...ELSEWHERE, accuracyMetres: 80 });
  reportFix();

  expect(result.current).toMatchObject({ status: 'ready', location: HERE });
});

it('is unavailable after 10 s without a fix', async () => {
  const { result } = await renderLocation();

  act(() => jest.advanceTimersByTime(FIX_TIMEOUT_MS));

  expect(result.current.status).toBe('unavailable');
});

it('expires a tracked fix when the signal is lost', async () => {
  const { result, reportFix } = await renderLocation(true);
  reportFix();

  act(() => jest.advanceTimersByTime(FIX_TIMEOUT_MS));

  expect(result.current.status).toBe('unavailable');
});

it('keeps the fix and stops the receiver when tracking ends', async () => {
  const { result, rerender, reportFix, listeners } = await renderLocation(true);
  reportFix(ELSEWHERE);
  reportFix();

  rerender({ isTracking: false });
  act(() => jest.advanceTimersByTime(FIX_TIMEOUT_MS));

  expect(result.current).toMatchObject({ status: 'ready', location: HERE });
  expect(listeners.size).toBe(0);
});

it('needs a new fix when tracking resumes', async () => {
  const { result, rerender, reportFix } = await renderLocation();
  reportFix();

  rerender({ isTracking: true });

  expect(result.current.status).toBe('locating');
});

it('needs a new fix after the app was in the background', async () => {
  const { result, device, reportFix } = await renderLocation(true);
  reportFix();

  await act(async () => device.setState({ isForeground: false }));
  await act(async () => device.setState({ isForeground: true }));

  expect(result.current.status).toBe('locating');
});

it('is denied when the user refuses the prompt', async () => {
  const { result } = await renderLocation(false, {
    locationPermission: 'undetermined',
    promptAnswer: 'denied',
  });

  expect(result.current.status).toBe('denied');
});
