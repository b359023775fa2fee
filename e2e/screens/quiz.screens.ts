import { setTimeout as delay } from 'node:timers/promises';

import type { Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import { type Account, createAccount, expect } from '../support';
import {
  answerLessonQuestions,
  chooseLeaf,
  dragSlider,
  fetchLessonSolutions,
  readLessonCards,
  sortWaste,
  startQuiz,
  waitForRound,
} from '../support/quiz';
import { defineQueryStateScenes, defineScene } from '../support/scenes';

/** Longer than a countdown step and the feedback on a correct sort; shorter than other phases. */
const LONG_TIMER_MS = 1100;
const MIN_ANSWER_DURATION_MS = 500;

/** Keeps the game in its current phase while the scene is captured. */
async function suppressLongTimers(page: Page) {
  await page.evaluate((minDelayMs) => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs = 0) =>
        delayMs >= minDelayMs ? 0 : setTimeout(callback, delayMs),
    });
  }, LONG_TIMER_MS);
}

async function createAccountWithAtlas(kindCount: number): Promise<Account> {
  const account = await createAccount();
  const { id, setup } = (await account.api.post('/games/runs', { game: 'waste' })).data;
  const answers = setup.rounds.slice(0, kindCount).map(({ bin }: Schemas['WasteRound']) => bin);
  await delay(kindCount * MIN_ANSWER_DURATION_MS);
  await account.api.put(`/games/runs/${id}/result`, { play: { game: 'waste', answers } });
  return account;
}

for (const state of ['question', 'mistake']) {
  defineScene(`quiz/waste-${state}`, async ({ openPhone, t }) => {
    const { page } = await openPhone({ path: '/games/waste' });
    await suppressLongTimers(page);
    const { rounds } = await startQuiz(page, 'waste', t);
    for (const round of rounds.slice(0, 3)) await sortWaste(page, round, { t });
    await waitForRound(page, rounds[3]!, t);
    if (state === 'mistake') await sortWaste(page, rounds[3]!, { isCorrect: false, t });
    return { page };
  });
}

for (const state of ['question', 'correct', 'mistake']) {
  defineScene(`quiz/leaf-${state}`, async ({ openPhone, t }) => {
    const { page } = await openPhone({ path: '/games/leaf' });
    await suppressLongTimers(page);
    const { rounds } = await startQuiz(page, 'leaf', t);
    const isCorrect = state === 'correct';
    if (state !== 'question') await chooseLeaf(page, rounds[0]!, { isCorrect, t });
    return { page };
  });

  defineScene(`quiz/size-${state}`, async ({ openPhone, t }) => {
    const { page } = await openPhone({ path: '/games/size' });
    await suppressLongTimers(page);
    const round = (await startQuiz(page, 'size', t)).rounds[0]!;
    await dragSlider(page, round, round.sizeMm * (state === 'mistake' ? 0.6 : 1.1));
    if (state !== 'question')
      await page.getByRole('button', { name: t('quiz:size.check') }).click();
    return { page };
  });
}

defineScene('atlas/empty', async ({ openPhone, t }) => {
  const { page } = await openPhone({ path: '/atlas' });
  await expect(page.getByText(t('quiz:atlas.emptyHint'))).toBeVisible();
  return { page };
});

let atlasAccount: Account | undefined;

defineScene('atlas/filled', async ({ openPhone, t }) => {
  atlasAccount ??= await createAccountWithAtlas(20);
  const { page } = await openPhone({ account: atlasAccount, path: '/atlas' });
  const tiles = page.getByRole('button', { expanded: false }).and(page.locator('[aria-expanded]'));
  await tiles
    .filter({ hasNotText: t('quiz:atlas.locked') })
    .first()
    .click();
  return { page };
});

defineQueryStateScenes('atlas/kinds', '^/atlas', () => ({ path: '/atlas' }));

defineScene('school/card', async ({ openPhone, t }) => {
  const { page } = await openPhone({ path: '/school' });
  await expect(page.getByRole('button', { name: t('school:next') })).toBeVisible();
  return { page };
});

defineScene('school/question', async ({ openPhone, t }) => {
  const { page } = await openPhone({ path: '/school' });
  await readLessonCards(page, t);
  await page.getByRole('radio').first().click();
  return { page };
});

for (const [state, correctCount] of [
  ['passed', 4],
  ['failed', 0],
] as const) {
  defineScene(`school/${state}`, async ({ openPhone, t }) => {
    const solutions = await fetchLessonSolutions(await createAccount());
    const { page } = await openPhone({ path: '/school' });
    await readLessonCards(page, t);
    await answerLessonQuestions(page, solutions, correctCount, t);
    await expect(page.getByRole('heading', { name: t(`school:result.${state}`) })).toBeVisible();
    return { page };
  });
}

defineQueryStateScenes('school/lesson', '^/school', () => ({ path: '/school' }));
