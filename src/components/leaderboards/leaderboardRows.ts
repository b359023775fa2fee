import type { Leaderboard, LeaderboardEntry } from '@/api/leaderboards';

const PODIUM_SIZE = 3;

export interface LeaderboardListRow {
  entry: LeaderboardEntry;
  /** True when the previous position is not listed, so that a new card begins here. */
  startsGroup: boolean;
  endsGroup: boolean;
}

/** The entries below the podium, followed by those around the user that the top list lacks. */
export function getListRows({ topEntries, neighbourEntries }: Leaderboard): LeaderboardListRow[] {
  const topUserIds = new Set(topEntries.map((entry) => entry.user.id));
  const entries = [
    ...topEntries.slice(PODIUM_SIZE),
    ...neighbourEntries.filter((entry) => !topUserIds.has(entry.user.id)),
  ];
  return entries.map((entry, index) => ({
    entry,
    startsGroup: entries[index - 1]?.position !== entry.position - 1,
    endsGroup: entries[index + 1]?.position !== entry.position + 1,
  }));
}

/** Returns the entry directly above the user's own. */
export function findEntryAbove({
  ownEntry,
  neighbourEntries,
}: Leaderboard): LeaderboardEntry | undefined {
  return ownEntry
    ? neighbourEntries.findLast((entry) => entry.position < ownEntry.position)
    : undefined;
}
