import { gzipSync } from 'node:zlib';

import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

import type { SetupOf } from '@/games/frame/types';

import { collectErrors, createAccount, expect, runScenario, stack, test as base } from './support';
import { createChallenge, endGame, startGame } from './support/games';
import { chooseLeaf, startQuiz, waitForRound } from './support/quiz';

const MAX_GZIPPED_SCRIPT_BYTES = 450_000;

/** `openBrowser` opens a browser that has neither the app nor an account. */
const test = base.extend<{ openBrowser: (options?: BrowserContextOptions) => Promise<Page> }>({
  async openBrowser({ browser }, use) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await use(async (options) => {
      const context = await browser.newContext({
        baseURL: stack.apiUrl,
        locale: 'en-GB',
        ...options,
      });
      contexts.push(context);
      collectErrors(context, errors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'console errors').toEqual([]);
  },
});

async function openGuestGame(page: Page, game: Parameters<typeof createChallenge>[1]) {
  const { id } = await createChallenge(await createAccount({ displayName: 'Amira' }), game);
  await page.goto(`/c/${id}`);
  await page.getByRole('link', { name: 'Play now' }).click();
  await expect(page.getByRole('button', { name: 'Play' })).toBeVisible();
}

test('Acceptance check 9: a guest plays a shared challenge and sees the challenger’s score', async ({
  openPhone,
  openBrowser,
}) => {
  const account = await createAccount({ displayName: 'Amira' });
  const { page, getOutputs } = await openPhone({ account, path: '/games/leaf' });
  const { rounds } = await startQuiz(page, 'leaf');
  await chooseLeaf(page, rounds[0]!);
  await waitForRound(page, rounds[1]!);
  await endGame(page);
  await page.getByRole('button', { name: 'Challenge!' }).click();
  await expect.poll(() => getOutputs('share')).toHaveLength(1);
  const [{ url }] = (await getOutputs('share')) as [{ url: string }];

  const guest = await openBrowser();
  await guest.goto(url);
  await guest.getByRole('link', { name: 'Play now' }).click();
  await expect(guest.getByRole('heading', { name: 'Amira challenges you!' })).toBeVisible();
  await expect(guest.getByText('To beat: 1 point')).toBeVisible();
  await startGame(guest);
  for (const round of rounds.slice(0, 2)) await chooseLeaf(guest, round);
  await waitForRound(guest, rounds[2]!);
  await endGame(guest);

  await expect(guest.getByRole('heading', { name: 'You won!' })).toBeVisible();
  await expect(guest.getByRole('group', { name: 'You: 2' })).toBeVisible();
  await expect(guest.getByRole('group', { name: 'Amira: 1' })).toBeVisible();
  await page.goto('/games');
  await expect(page.getByText('Played once, with a score of 2')).toBeVisible();
});

const FLAP_INPUTS = {
  touch: (page: Page) => page.touchscreen.tap(640, 400),
  mouse: (page: Page) => page.mouse.click(640, 400),
  keyboard: (page: Page) => page.keyboard.press('Space'),
};

for (const [inputName, flap] of Object.entries(FLAP_INPUTS)) {
  test(`a guest flaps by ${inputName}`, async ({ openBrowser }) => {
    const guest = await openBrowser({ hasTouch: inputName === 'touch' });
    await openGuestGame(guest, 'flight');
    const submission = guest.waitForRequest(/\/result$/);
    await startGame(guest);

    await flap(guest);

    expect((await submission).postDataJSON().play.flapTicks).toHaveLength(1);
    await expect(guest.getByRole('group', { name: 'Amira: 0' })).toBeVisible();
  });
}

test('a guest sorts waste with the number keys', async ({ openBrowser }) => {
  const guest = await openBrowser();
  await openGuestGame(guest, 'waste');
  const submission = guest.waitForRequest(/\/result$/);
  await startGame(guest);

  await guest.keyboard.press('2');
  await endGame(guest);

  expect((await submission).postDataJSON().play.answers).toEqual(['glass']);
});

test('a guest moves the size slider with the arrow keys', async ({ openBrowser }) => {
  const guest = await openBrowser();
  await openGuestGame(guest, 'size');
  const submission = guest.waitForRequest(/\/result$/);
  const { slider } = ((await startGame(guest)).setup as SetupOf<'size'>).rounds[0]!;

  await guest.keyboard.press('ArrowRight');
  await guest.keyboard.press('Enter');
  await endGame(guest);

  expect((await submission).postDataJSON().play.answers[0]).toBeGreaterThan(slider.initialMm);
});

test('a guest can send the result again after a dropped connection', async ({ openBrowser }) => {
  const guest = await openBrowser();
  await openGuestGame(guest, 'waste');
  await startGame(guest);
  await guest.route(/\/result$/, (route) => route.abort(), { times: 1 });
  await endGame(guest);

  await guest.getByRole('button', { name: 'Try again' }).click();

  await expect(guest.getByRole('group', { name: 'Amira: 10' })).toBeVisible();
});

test('the guest page stays within its script budget and contacts no other host', async ({
  openBrowser,
}) => {
  const guest = await openBrowser();
  const origins = new Set<string>();
  const scripts: Promise<Buffer>[] = [];
  guest.on('request', (request) => origins.add(new URL(request.url()).origin));
  guest.on('response', (response) => {
    if (response.request().resourceType() === 'script') scripts.push(response.body());
  });

  await openGuestGame(guest, 'size');
  await startGame(guest);

  const sizes = (await Promise.all(scripts)).map((script) => gzipSync(script).length);
  expect(sizes).toHaveLength(1);
  expect(sizes[0]).toBeLessThanOrEqual(MAX_GZIPPED_SCRIPT_BYTES);
  expect([...origins]).toEqual([stack.apiUrl]);
});

test('a challenge link opens the game in the app', async ({ openPhone }) => {
  const { id } = await createChallenge(await createAccount({ displayName: 'Amira' }), 'waste');
  const { page, openLink } = await openPhone();

  await openLink(`treeward://c/${id}`);
  await startGame(page);
  await endGame(page);

  await expect(page.getByRole('group', { name: 'Amira: 10' })).toBeVisible();
  await expect(page.getByText(/earns no EIT and is not ranked/)).toBeVisible();
});

test('an expired link explains itself in the browser and in the app', async ({
  openPhone,
  openBrowser,
}) => {
  const { email } = await createAccount();
  const { path } = JSON.parse(await runScenario('expired-challenge', '--email', email));
  const guest = await openBrowser();
  await guest.goto(path);
  const { page } = await openPhone({ path });

  for (const viewer of [guest, page]) {
    await expect(viewer.getByText(/Challenges last seven days/)).toBeVisible();
  }
});
