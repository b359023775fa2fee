import { expect, type Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import type { Account } from './accounts';

/** The server refuses a quiz run that took less than this per answer. */
const MIN_ANSWER_DURATION_MS = 500;

export async function waitForStartedRun(page: Page): Promise<Schemas['StartedRun']> {
  const response = await page.waitForResponse(
    (candidate) => /runs$/.test(candidate.url()) && candidate.request().method() === 'POST',
  );
  return response.json();
}

/** Presses the button that starts a run, and resolves with the run once the countdown is over. */
export async function startGame(page: Page, buttonName = 'Play'): Promise<Schemas['StartedRun']> {
  const startedRun = waitForStartedRun(page);
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await expect(page.getByTestId('game-running')).toBeVisible();
  return startedRun;
}

/** Steers the bird from acorn to acorn until it has passed `acornCount` of them. */
export async function flyRoute(
  page: Page,
  { setup }: Schemas['StartedRun'],
  acornCount: number,
): Promise<void> {
  if (setup.game !== 'flight') throw new Error(`Expected a flight, got game=${setup.game}`);
  await page.evaluate(
    async (acorns) => {
      const BIRD_VIEW_X = 104;
      const FLAP_OFFSET_Y = 26;
      const MIN_FLAP_DISTANCE = 26;
      const find = (testId: string) =>
        document.querySelector<HTMLElement>(`[data-testid=${testId}]`)!;
      const [bird, track, tapArea] = [find('flight-bird'), find('flight-track'), find('flap')];
      const pointer = {
        bubbles: true,
        pointerId: 1,
        pointerType: 'mouse',
        clientX: 200,
        clientY: 400,
      };

      let lastFlapX = -Infinity;
      while (bird.isConnected) {
        await new Promise(requestAnimationFrame);
        const x = BIRD_VIEW_X - new DOMMatrix(track.style.transform).e;
        const y = new DOMMatrix(bird.style.transform).f;
        const nextAcorn = acorns.find((acorn) => acorn.x + 20 > x);
        if (!nextAcorn) return;
        if (y > nextAcorn.y + FLAP_OFFSET_Y && x - lastFlapX > MIN_FLAP_DISTANCE) {
          lastFlapX = x;
          tapArea.dispatchEvent(new PointerEvent('pointerdown', { ...pointer, buttons: 1 }));
          tapArea.dispatchEvent(new PointerEvent('pointerup', pointer));
        }
      }
    },
    setup.acorns.slice(0, acornCount),
  );
}

/** Finishes a run through the API, with one correct answer in a quiz, and returns its challenge. */
export async function createChallenge(
  { api }: Account,
  game: Schemas['Game'],
): Promise<Schemas['PublicChallenge']> {
  const { id, setup } = (await api.post<Schemas['StartedRun']>('/games/runs', { game })).data;
  await new Promise((resolve) => setTimeout(resolve, MIN_ANSWER_DURATION_MS));
  await api.put(`/games/runs/${id}/result`, { play: createShortPlay(setup) });
  return (await api.put(`/games/runs/${id}/challenge`)).data;
}

function createShortPlay(setup: Schemas['StartedRun']['setup']): object {
  switch (setup.game) {
    case 'flight':
      return { game: 'flight', flapTicks: [], endTick: 0 };
    case 'waste':
      return { game: 'waste', answers: [setup.rounds[0]?.bin] };
    case 'leaf':
      return { game: 'leaf', answers: [setup.rounds[0]?.species] };
    case 'size':
      return { game: 'size', answers: [setup.rounds[0]?.sizeMm] };
  }
}

export async function endGame(
  page: Page,
  pauseName = 'Pause',
  endName = 'End game',
): Promise<void> {
  await page.getByRole('button', { name: pauseName }).click();
  await page.getByRole('button', { name: endName }).click();
}
