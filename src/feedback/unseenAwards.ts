import type { LedgerEntry } from '@/api/progress';
import type { KeyValueStorage } from '@/services';

const FIRST_LAUNCH_LOOKBACK_MS = 7 * 24 * 60 * 60 * 1000;

export function getLastSeenAwardKey(userId: string): string {
  return `lastSeenAward:${userId}`;
}

/** A game's Result screen shows its own award. */
function needsNotice({ amount, reason }: LedgerEntry): boolean {
  return amount > 0 && reason !== 'game';
}

/**
 * Resolves with the awards in `entries` (newest first) that this device has not announced, and
 * marks them as seen. On an account's first launch here, only a recent daily reward counts.
 */
export async function takeUnseenAwards(
  storage: KeyValueStorage,
  userId: string,
  entries: readonly LedgerEntry[],
  now: number,
): Promise<LedgerEntry[]> {
  const key = getLastSeenAwardKey(userId);
  const lastSeenId = await storage.getItem(key);
  await storage.setItem(key, entries[0]?.id ?? 'none');

  if (lastSeenId === null) {
    return entries.filter(
      ({ reason, createdAt }) =>
        reason === 'dailyTop5' && Date.parse(createdAt) > now - FIRST_LAUNCH_LOOKBACK_MS,
    );
  }
  const lastSeenIndex = entries.findIndex((entry) => entry.id === lastSeenId);
  return (lastSeenIndex === -1 ? entries : entries.slice(0, lastSeenIndex)).filter(needsNotice);
}
