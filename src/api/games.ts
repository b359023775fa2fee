import type { ApiClient } from './client';
import type { Schemas } from './types';

export type GamesSummary = Schemas['GamesSummary'];
export type RunResult = Schemas['RunResult'];

export async function fetchGamesSummary(client: ApiClient): Promise<GamesSummary> {
  return (await client.get<GamesSummary>('/games/summary')).data;
}

export async function fetchDailyLeaderboard(
  client: ApiClient,
  game: Schemas['Game'],
): Promise<Schemas['Leaderboard']> {
  return (await client.get<Schemas['Leaderboard']>(`/games/${game}/leaderboard`)).data;
}

export async function startRun(
  client: ApiClient,
  game: Schemas['Game'],
): Promise<Schemas['StartedRun']> {
  return (await client.post<Schemas['StartedRun']>('/games/runs', { game })).data;
}

export async function submitRun(
  client: ApiClient,
  runId: string,
  submission: Schemas['RunSubmission'],
): Promise<RunResult> {
  return (await client.put<RunResult>(`/games/runs/${runId}/result`, submission)).data;
}

export async function createChallenge(
  client: ApiClient,
  runId: string,
): Promise<Schemas['PublicChallenge']> {
  return (await client.put<Schemas['PublicChallenge']>(`/games/runs/${runId}/challenge`)).data;
}

export async function fetchChallenge(
  client: ApiClient,
  challengeId: string,
): Promise<Schemas['PublicChallenge']> {
  const path = `/challenges/${encodeURIComponent(challengeId)}`;
  return (await client.get<Schemas['PublicChallenge']>(path)).data;
}

export async function startChallengeRun(
  client: ApiClient,
  challengeId: string,
): Promise<Schemas['StartedRun']> {
  return (await client.post<Schemas['StartedRun']>(`/challenges/${challengeId}/runs`)).data;
}
