import type { Season, Services } from '@/services';

const ANNOUNCED_SEASON_KEY = 'announcedSeason';

/** Seasons begin on 1 March, 1 June, 1 September and 1 December, in the device's time zone. */
export function getSeason(date: Date): Season {
  const month = date.getMonth() + 1;
  if (month < 3 || month === 12) return 'winter';
  if (month < 6) return 'spring';
  return month < 9 ? 'summer' : 'autumn';
}

/**
 * Requests the icon of `season`. Resolves with true once per change, as soon as that icon is in
 * use, which on Android is at the next launch. The first icon after installation is no change.
 */
export async function applySeasonalIcon(
  { appIcon, storage }: Pick<Services, 'appIcon' | 'storage'>,
  season: Season,
): Promise<boolean> {
  if (appIcon.getSeason() !== season) await appIcon.setSeason(season);

  const announcedSeason = await storage.getItem(ANNOUNCED_SEASON_KEY);
  const isChanged =
    announcedSeason !== null && announcedSeason !== season && appIcon.getSeason() === season;
  if (isChanged || announcedSeason === null) await storage.setItem(ANNOUNCED_SEASON_KEY, season);
  return isChanged;
}
