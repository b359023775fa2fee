/** The app's API client needs axios and zod, which do not fit the page's size budget. */
import type { Schemas } from '@/api/types';
import type { Challenge, GamePlay, RunScore, StartedRun } from '@/games/frame/types';

const REQUEST_TIMEOUT_MS = 15_000;

export class GuestApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`The API answered with status ${status} and code ${code}`);
  }
}

async function request<Body>(method: string, path: string, body?: object): Promise<Body> {
  const response = await fetch(path, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.ok) return response.json();
  const { code }: Schemas['ErrorResponse'] = await response.json();
  throw new GuestApiError(response.status, code);
}

export function fetchChallenge(challengeId: string): Promise<Challenge> {
  return request('GET', `/challenges/${encodeURIComponent(challengeId)}`);
}

export function startGuestRun(challengeId: string): Promise<StartedRun> {
  return request('POST', `/challenges/${challengeId}/guest-runs`);
}

export function submitGuestRun(runId: string, play: GamePlay): Promise<RunScore> {
  return request('PUT', `/games/guest-runs/${runId}/result`, { play });
}
