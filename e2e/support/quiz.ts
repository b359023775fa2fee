import type { Page } from '@playwright/test';

import type { Schemas } from '@/api/types';
import type { SetupOf } from '@/games/frame/types';
import { createI18n } from '@/i18n/createI18n';

import type { Account } from './accounts';
import { startGame } from './games';

export type Translate = (key: string, options?: Record<string, unknown>) => string;

export const translateToEnglish = createI18n('en').t as Translate;

/** Presses Play on the how-to page, and resolves with the run's setup after the countdown. */
export async function startQuiz<Game extends 'waste' | 'leaf' | 'size'>(
  page: Page,
  game: Game,
  t = translateToEnglish,
): Promise<SetupOf<Game>> {
  const { setup } = await startGame(page, t('games:play'));
  if (setup.game === 'flight' || setup.game !== game) {
    throw new Error(`Expected a run of ${game}, but the server started ${setup.game}`);
  }
  await waitForRound(page, setup.rounds[0]!, t);
  return setup as SetupOf<Game>;
}

type QuizRound = Schemas['WasteRound' | 'LeafRound' | 'SizeRound'];

function getHeadingKey(round: QuizRound): string {
  if ('bin' in round) return `quiz:waste.kinds.${round.slug}.name`;
  if ('species' in round) return `quiz:leaf.species.${round.species}.name`;
  return `quiz:size.subjects.${round.subject}.question`;
}

export async function waitForRound(page: Page, round: QuizRound, t = translateToEnglish) {
  await page.getByRole('heading', { name: t(getHeadingKey(round)), exact: true }).waitFor();
}

export async function sortWaste(
  page: Page,
  round: Schemas['WasteRound'],
  { isCorrect = true, t = translateToEnglish } = {},
) {
  const wrongBin = round.bin === 'paper' ? 'glass' : 'paper';
  const name = t(`quiz:waste.bins.${isCorrect ? round.bin : wrongBin}`);
  await waitForRound(page, round, t);
  await page.getByRole('button', { name, exact: true }).click();
}

export async function chooseLeaf(
  page: Page,
  round: Schemas['LeafRound'],
  { isCorrect = true, t = translateToEnglish } = {},
) {
  const species = round.choices.find((choice) => (choice === round.species) === isCorrect);
  await waitForRound(page, round, t);
  await page.getByRole('button', { name: t(`quiz:leaf.species.${species}.clue`) }).click();
}

/** Drags the slider from its left end to `sizeMm`. */
export async function dragSlider(page: Page, round: Schemas['SizeRound'], sizeMm: number) {
  const box = await page.getByRole('slider').boundingBox();
  if (!box) throw new Error('the slider is not visible');
  const rulerInset = 16;
  const rulerWidth = box.width - 2 * rulerInset;
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + rulerInset, y);
  await page.mouse.down();
  const targetX = box.x + rulerInset + (rulerWidth * sizeMm) / round.slider.maxMm;
  await page.mouse.move(targetX, y, { steps: 3 });
  await page.mouse.up();
}

/** Learns today's solutions from a graded attempt. The attempt is recorded for `account`. */
export async function fetchLessonSolutions(account: Account) {
  const lesson: Schemas['DailyLesson'] = (await account.api.get('/school/lesson')).data;
  const attempt = { lessonSlug: lesson.slug, optionIndices: lesson.questions.map(() => 0) };
  const result: Schemas['LessonResult'] = (await account.api.post('/school/attempts', attempt))
    .data;
  return result.answers;
}

export async function readLessonCards(page: Page, t = translateToEnglish) {
  for (const number of [2, 3, 4, 5]) {
    await page.getByRole('button', { name: t('school:next') }).click();
    await page.getByText(t('school:cardOf', { number, total: 5 })).waitFor();
  }
  await page.getByRole('button', { name: t('school:startQuestions') }).click();
}

/** Answers the first `correctCount` questions correctly and the others wrongly. */
export async function answerLessonQuestions(
  page: Page,
  solutions: Schemas['GradedAnswer'][],
  correctCount: number,
  t = translateToEnglish,
) {
  for (const [index, { correctOptionIndex }] of solutions.entries()) {
    const optionIndex = index < correctCount ? correctOptionIndex : (correctOptionIndex + 1) % 3;
    const isLast = index === solutions.length - 1;
    await page.getByRole('radio').nth(optionIndex).click();
    await page.getByRole('button', { name: t(isLast ? 'school:submit' : 'school:next') }).click();
  }
}
