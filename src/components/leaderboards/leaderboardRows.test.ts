import type { Leaderboard, LeaderboardEntry } from '@/api/leaderboards';

import { findEntryAbove, getListRows } from './leaderboardRows';

function buildEntry(position: number): LeaderboardEntry {
  return {
    position,
    user: { id: `user-${position}`, displayName: 'Ranger' },
    rank: 'seed',
    score: 1000 - position,
  };
}

function buildLeaderboard(ownPosition: number): Leaderboard {
  return {
    topEntries: [1, 2, 3, 4, 5].map(buildEntry),
    ownEntry: buildEntry(ownPosition),
    neighbourEntries: [ownPosition - 1, ownPosition, ownPosition + 1]
      .filter(Boolean)
      .map(buildEntry),
  };
}

it('lists a neighbour who is also in the top list once', () => {
  expect(getListRows(buildLeaderboard(5)).map((row) => row.entry.position)).toEqual([4, 5, 6]);
});

it('starts a new group for a user far below the top list', () => {
  const groupStarts = getListRows(buildLeaderboard(240)).filter((row) => row.startsGroup);
  expect(groupStarts.map((row) => row.entry.position)).toEqual([4, 239]);
});

it('finds the entry directly above the user', () => {
  expect(findEntryAbove(buildLeaderboard(240))?.position).toBe(239);
});

it('finds no entry above the leader', () => {
  expect(findEntryAbove(buildLeaderboard(1))).toBeUndefined();
});
