import {
  createAccount,
  expect,
  runScenario,
  runServerCommand,
  signInAccount,
  test,
} from './support';
import { endGame, flyRoute, startGame, waitForStartedRun } from './support/games';

test('a flight from the valley ends on the Result screen with the acorns that the server counted', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ path: '/games', isMotionReduced: false });
  await page.getByRole('button', { name: /^Acorn Flight/ }).click();
  await expect(page.getByText('No EcoSchool pass yet today')).toBeVisible();

  await flyRoute(page, await startGame(page), 4);

  await expect(page.getByRole('heading', { name: 'Your best today!' })).toBeVisible();
  await expect(page.getByRole('button', { name: /players? today$/ })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(
    page.getByRole('button', { name: /^Acorn Flight, Best today: [1-9]/ }),
  ).toBeVisible();
});

test('Play again starts a new run that shows the best score so far', async ({ openPhone }) => {
  const { page } = await openPhone({ path: '/games/flight' });
  await flyRoute(page, await startGame(page), 3);
  await expect(page.getByRole('heading', { name: 'Your best today!' })).toBeVisible();

  await page.getByRole('button', { name: 'Play again' }).click();

  await expect(page.getByText(/^Your best: [1-9]/)).toBeVisible();
});

test('the position on the Result screen opens the daily leaderboard', async ({ openPhone }) => {
  const account = await createAccount({ displayName: 'Pilot Pia' });
  const { page } = await openPhone({ account, path: '/games/flight' });
  await startGame(page);
  await endGame(page);

  await page.getByRole('button', { name: /players? today$/ }).click();

  await expect(page.getByRole('tab', { name: 'Leaderboards', selected: true })).toBeVisible();
  await expect(page.getByText(/Pilot Pia/).first()).toBeAttached();
});

test('a result that is finished offline survives a restart and is sent later', async ({
  openPhone,
}) => {
  const { page, account, setDeviceState, restartApp } = await openPhone({ path: '/games/flight' });
  await startGame(page);
  await setDeviceState({ connectionType: 'offline' });
  await expect(page.getByText('Your result is safe')).toBeVisible();

  await restartApp();
  await setDeviceState({ connectionType: 'wifi' });

  await expect(page.getByText('Your Acorn Flight result was sent: 0 acorns.')).toBeVisible();
  expect((await account.api.get('/games/flight/leaderboard')).data.ownEntry.score).toBe(0);
});

test('Acceptance check 8: the third player has no pass, so the sixth moves up', async ({
  openPhone,
}) => {
  const winner = await createAccount();
  const scenario = JSON.parse(await runScenario('unpaid-day', '--email', winner.email));

  await runServerCommand('treeward', 'pay-daily-rewards', '--day', scenario.day);

  const players = await Promise.all((scenario.emailsByPosition as string[]).map(signInAccount));
  expect(players.map(({ user }) => user.eitBalance)).toEqual([20, 20, 0, 20, 20, 20, 0]);
  const { page } = await openPhone({ account: winner });
  await expect(page.getByText('+20 EIT')).toBeVisible();
});

test('Acceptance check 12: two accounts fly the same route on one UTC day', async ({
  openPhone,
}) => {
  const flights = [];
  for (const options of [
    { size: 'regular', timezoneId: 'Pacific/Kiritimati' },
    { size: 'small', timezoneId: 'Pacific/Pago_Pago' },
  ] as const) {
    const { page } = await openPhone({ ...options, path: '/games/flight' });
    const startedRun = waitForStartedRun(page);
    await page.getByRole('button', { name: 'Play' }).click();
    const sprites = page.getByTestId('flight-track').locator('> div');
    await expect(sprites.last()).toBeAttached();
    const spritePositions = await sprites.evaluateAll((elements) =>
      elements.map((element) => element.style.transform),
    );
    flights.push({ route: (await startedRun).setup, spritePositions });
  }

  expect(flights[0]?.spritePositions).toContain('translateX(645px) translateY(470px)');
  expect(flights[1]).toEqual(flights[0]);
});
