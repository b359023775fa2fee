import type { ApiClient } from './client';
import type { Schemas } from './types';

export type Leaderboard = Schemas['Leaderboard'];
export type LeaderboardEntry = Schemas['LeaderboardEntry'];
export type AreaScope = Schemas['Scope'];

export const AREA_SCOPES = [
  'neighbourhood',
  'city',
  'country',
  'world',
] as const satisfies AreaScope[];

export async function fetchAreaLeaderboard(
  client: ApiClient,
  scope: AreaScope,
): Promise<Leaderboard> {
  return (await client.get<Leaderboard>(`/leaderboards/${scope}`)).data;
}
