import type { Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import { type Account, createAccount, expect, test } from './support';
import {
  answerLessonQuestions,
  chooseLeaf,
  dragSlider,
  fetchLessonSolutions,
  readLessonCards,
  sortWaste,
  startQuiz,
  translateToEnglish,
  waitForRound,
} from './support/quiz';

async function fetchBalance(account: Account): Promise<number> {
  return (await account.api.get('/me')).data.eitBalance;
}

async function endGame(page: Page) {
  await page.getByRole('button', { name: 'Pause' }).click();
  await page.getByRole('button', { name: 'End game' }).click();
}

test('Acceptance check 6: a correct sort enters the atlas and earns 1 EIT, a wrong one nothing', async ({
  openPhone,
}) => {
  const { page, account } = await openPhone({ path: '/games' });
  await page.getByRole('button', { name: /Hedgehog Sort/ }).click();
  const [firstRound, secondRound] = (await startQuiz(page, 'waste')).rounds;

  await sortWaste(page, firstRound!);
  await sortWaste(page, secondRound!, { isCorrect: false });
  await endGame(page);

  await expect(page.getByText('1 of 20 sorted correctly')).toBeVisible();
  expect(await fetchBalance(account)).toBe(1);
  const { kinds }: Schemas['WasteAtlas'] = (await account.api.get('/atlas')).data;
  expect(kinds.filter((kind) => kind.firstAt).map((kind) => kind.id)).toEqual([firstRound!.kindId]);

  await page.getByRole('button', { name: /New in your atlas/ }).click();
  const kindKey = `quiz:waste.kinds.${firstRound!.slug}`;
  await page.getByRole('button', { name: translateToEnglish(`${kindKey}.name`) }).click();
  await expect(page.getByText(translateToEnglish(`${kindKey}.tip`))).toBeVisible();
  await expect(page.getByRole('button', { name: 'Not found' })).toHaveCount(39);
});

test('Hedgehog Sort is played to its result, and a timeout counts as wrong', async ({
  openPhone,
}) => {
  test.slow();
  const { page, account } = await openPhone({ path: '/games/waste', isMotionReduced: false });
  const { rounds } = await startQuiz(page, 'waste');

  for (const round of rounds.slice(0, -1)) await sortWaste(page, round);
  await waitForRound(page, rounds.at(-1)!);

  await expect(page.getByText('19 of 20 sorted correctly')).toBeVisible();
  expect(await fetchBalance(account)).toBe(19);
});

test('Find the Leaf is played to its result', async ({ openPhone }) => {
  test.slow();
  const { page, account } = await openPhone({ path: '/games/leaf' });
  const { rounds } = await startQuiz(page, 'leaf');

  for (const [index, round] of rounds.entries()) {
    await chooseLeaf(page, round, { isCorrect: index !== 4 });
  }

  await expect(page.getByText('9 of 10 leaves found')).toBeVisible();
  expect(await fetchBalance(account)).toBe(9);
});

test('Guess the Size is played to its result by dragging the slider', async ({ openPhone }) => {
  test.slow();
  const { page, account } = await openPhone({ path: '/games/size' });
  const { rounds } = await startQuiz(page, 'size');

  for (const [index, round] of rounds.entries()) {
    await waitForRound(page, round);
    await dragSlider(page, round, index === 0 ? round.sizeMm / 2 : round.sizeMm);
    await page.getByRole('button', { name: 'Check' }).click();
    await page.getByRole('button', { name: /^(Next|See result)$/ }).click();
  }

  await expect(page.getByText('9 of 10 guessed correctly')).toBeVisible();
  expect(await fetchBalance(account)).toBe(9);
});

test('an EcoSchool lesson is failed, retaken and passed', async ({ openPhone }) => {
  const solutions = await fetchLessonSolutions(await createAccount());
  const { page } = await openPhone({ path: '/games' });
  await page.getByRole('button', { name: /EcoSchool/ }).click();
  await readLessonCards(page);

  await answerLessonQuestions(page, solutions, 3);
  await expect(page.getByRole('heading', { name: 'Not yet passed' })).toBeVisible();
  await expect(page.getByText(solutions[4]!.explanation.en)).toBeVisible();

  await page.getByRole('button', { name: 'Try again' }).click();
  await answerLessonQuestions(page, solutions, 4);
  await expect(page.getByRole('heading', { name: 'Lesson passed!' })).toBeVisible();

  await page.getByRole('button', { name: 'Play Acorn Flight' }).click();
  await expect(page.getByText('EcoSchool passed')).toBeVisible();
});

test('Back in the EcoSchool questions opens the previous question with its answer', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ path: '/school' });
  await readLessonCards(page);
  await page.getByRole('radio').last().click();
  await page.getByRole('button', { name: 'Next' }).click();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Question 1 of 5')).toBeVisible();
  await expect(page.getByRole('radio').last()).toBeChecked();
});

test('EcoSchool keeps the answers when their submission fails', async ({ openPhone }) => {
  const solutions = await fetchLessonSolutions(await createAccount());
  const { page, setDeviceState } = await openPhone({ path: '/school' });
  await readLessonCards(page);
  const fault = { type: 'refuse', status: 500, code: 'INTERNAL_ERROR' } as const;
  await setDeviceState({ faults: [{ ...fault, pathPattern: '^/school/attempts' }] });

  await answerLessonQuestions(page, solutions, 5);
  await expect(page.getByRole('alert')).toBeVisible();
  await setDeviceState({ faults: [] });
  await page.getByRole('button', { name: 'Check my answers' }).click();

  await expect(page.getByText('5 of 5 correct')).toBeVisible();
});
