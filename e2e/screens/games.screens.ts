import { randomUUID } from 'node:crypto';

import { createAccount, expect, RANGER_EMAIL, runScenario, signInAccount, stack } from '../support';
import { createChallenge, endGame, flyRoute, startGame } from '../support/games';
import { sortWaste, startQuiz } from '../support/quiz';
import { defineQueryStateScenes, defineScene } from '../support/scenes';

const SUMMARY_PATTERN = '^/games/summary';

defineScene('games/valley', async ({ openPhone, t }) => {
  const { page } = await openPhone({ account: await signInAccount(RANGER_EMAIL), path: '/games' });
  await expect(page.getByText(t('games:valley.notPlayed')).first()).toBeVisible();
  return { page };
});

defineScene('games/valley-challenges', async ({ openPhone, t }) => {
  const account = await createAccount();
  await createChallenge(account, 'waste');
  const { page } = await openPhone({ account, path: '/games' });
  await page.getByText(t('games:challenge.notPlayed')).scrollIntoViewIfNeeded();
  return { page };
});

defineScene('games/valley-offline', async ({ openPhone, t }) => {
  const { page } = await openPhone({ path: '/games', device: { connectionType: 'offline' } });
  await expect(page.getByText(t('games:valley.offline'))).toBeVisible();
  return { page };
});

defineScene('games/valley-error', async ({ openPhone, t }) => {
  const fault = { type: 'refuse', status: 500, code: 'INTERNAL_ERROR' } as const;
  const faults = [{ ...fault, pathPattern: SUMMARY_PATTERN }];
  const { page } = await openPhone({ path: '/games', device: { faults } });
  await page.getByRole('button', { name: t('retry') }).scrollIntoViewIfNeeded();
  return { page };
});

for (const game of ['flight', 'waste', 'leaf', 'size']) {
  defineScene(`games/how-to-${game}`, async ({ openPhone, t }) => {
    const { page } = await openPhone({ path: `/games/${game}` });
    await expect(page.getByText(t(`games:howTo.${game}.goal`))).toBeVisible();
    return { page };
  });
}

defineScene('games/flight', async ({ openPhone, t }) => {
  const account = await signInAccount(RANGER_EMAIL);
  const { page } = await openPhone({ account, path: '/games/flight' });
  await startGame(page, t('games:play'));
  // Stopping the animation frames freezes the flight for the screenshots.
  await page.evaluate(async () => {
    await new Promise((resolve) => setTimeout(resolve, 2500));
    window.requestAnimationFrame = () => 0;
  });
  return { page };
});

defineScene('games/paused', async ({ openPhone, t }) => {
  const { page } = await openPhone({ path: '/games/flight' });
  await startGame(page, t('games:play'));
  await page.getByRole('button', { name: t('games:pause.pause') }).click();
  return { page };
});

defineScene('games/result-flight', async ({ openPhone, t }) => {
  const { page } = await openPhone({ path: '/games/flight' });
  await flyRoute(page, await startGame(page, t('games:play')), 4);
  await expect(page.getByRole('heading', { name: t('games:result.title.best') })).toBeVisible();
  return { page };
});

defineScene('games/result-waste', async ({ openPhone, t }) => {
  const { page } = await openPhone({ path: '/games/waste' });
  const { rounds } = await startQuiz(page, 'waste', t);
  for (const round of rounds.slice(0, 3)) await sortWaste(page, round, { t });
  await endGame(page, t('games:pause.pause'), t('games:pause.end'));
  await expect(page.getByText(t('games:result.newInAtlas'))).toBeVisible();
  return { page };
});

defineScene('games/result-unsent', async ({ openPhone, t }) => {
  const { page, setDeviceState } = await openPhone({ path: '/games/leaf' });
  await startGame(page, t('games:play'));
  await setDeviceState({ connectionType: 'offline' });
  await endGame(page, t('games:pause.pause'), t('games:pause.end'));
  await expect(page.getByText(t('games:result.keptTitle'))).toBeVisible();
  return { page };
});

defineScene('games/challenge', async ({ openPhone, t }) => {
  const { id } = await createChallenge(await createAccount({ displayName: 'Amira' }), 'waste');
  const { page } = await openPhone({ path: `/c/${id}` });
  await expect(page.getByText(t('games:challenge.title', { name: 'Amira' }))).toBeVisible();
  return { page };
});

defineScene('games/challenge-result', async ({ openPhone, t }) => {
  const { id } = await createChallenge(await createAccount({ displayName: 'Amira' }), 'size');
  const { page } = await openPhone({ path: `/c/${id}` });
  await startGame(page, t('games:play'));
  await endGame(page, t('games:pause.pause'), t('games:pause.end'));
  await expect(page.getByText(t('games:result.title.lost'))).toBeVisible();
  return { page };
});

defineScene('games/challenge-expired', async ({ openPhone, t }) => {
  const { email } = await createAccount();
  const { path } = JSON.parse(await runScenario('expired-challenge', '--email', email));
  const { page } = await openPhone({ path });
  await expect(page.getByText(t('games:challenge.overTitle'))).toBeVisible();
  return { page };
});

defineQueryStateScenes('games/challenge', '^/challenges', () => ({ path: `/c/${randomUUID()}` }));

defineScene('games/guest', async ({ openPhone, t }) => {
  const { id } = await createChallenge(await createAccount({ displayName: 'Amira' }), 'leaf');
  const { page } = await openPhone({ account: null });
  await page.goto(`${stack.apiUrl}/play/?challenge=${id}`);
  await startGame(page, t('games:play'));
  await endGame(page, t('games:pause.pause'), t('games:pause.end'));
  await expect(page.getByText(t('games:result.title.lost'))).toBeVisible();
  return { page };
});

defineScene('games/challenge-page', async ({ openPhone }) => {
  const { id } = await createChallenge(await createAccount({ displayName: 'Amira' }), 'waste');
  const { page } = await openPhone({ account: null });
  await page.goto(`${stack.apiUrl}/c/${id}`);
  return { page };
});
