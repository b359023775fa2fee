import { createMemoryStorage } from '@test/memoryStandIns';

import type { Season } from '@/services';

import { applySeasonalIcon, getSeason } from './seasonalIcon';

/** With `isDeferred`, as on Android, a requested icon applies only at `relaunch`. */
function createDevice({ isDeferred = false } = {}) {
  let currentSeason: Season | null = null;
  let requestedSeason: Season | null = null;
  const relaunch = () => void (currentSeason = requestedSeason);
  const setSeason = jest.fn(async (season: Season) => {
    requestedSeason = season;
    if (!isDeferred) relaunch();
  });
  return {
    appIcon: { getSeason: () => currentSeason, setSeason },
    storage: createMemoryStorage(),
    relaunch,
  };
}

it.each([
  ['03', 'winter', 'spring'],
  ['06', 'spring', 'summer'],
  ['09', 'summer', 'autumn'],
  ['12', 'autumn', 'winter'],
])('changes at local midnight on the first of month %s from %s to %s', (month, before, after) => {
  const midnight = new Date(`2027-${month}-01T00:00:00`);
  expect([getSeason(new Date(midnight.getTime() - 1)), getSeason(midnight)]).toEqual([
    before,
    after,
  ]);
});

it('sets the first icon after installation without a notice', async () => {
  const device = createDevice();
  expect(await applySeasonalIcon(device, 'winter')).toBe(false);
  expect(device.appIcon.getSeason()).toBe('winter');
});

it('does not request the icon that is already in use', async () => {
  const device = createDevice();
  await applySeasonalIcon(device, 'winter');
  await applySeasonalIcon(device, 'winter');
  expect(device.appIcon.setSeason).toHaveBeenCalledTimes(1);
});

it('reports a change once', async () => {
  const device = createDevice();
  await applySeasonalIcon(device, 'winter');
  expect([
    await applySeasonalIcon(device, 'spring'),
    await applySeasonalIcon(device, 'spring'),
  ]).toEqual([true, false]);
});

it('reports a deferred change only when the new icon is in use', async () => {
  const device = createDevice({ isDeferred: true });
  await applySeasonalIcon(device, 'winter');
  expect(await applySeasonalIcon(device, 'spring')).toBe(false);
  device.relaunch();
  expect(await applySeasonalIcon(device, 'spring')).toBe(true);
});
