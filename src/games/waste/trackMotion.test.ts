import { getTrackDistance } from './trackMotion';

const ROUND_START = {
  roundIndex: 2,
  questionProgress: 0,
  feedbackProgress: 0,
  feedbackDurationMs: 2000,
  approachLength: 160,
  itemSpacing: 390,
};

it('reaches the item at the time limit', () => {
  const distance = getTrackDistance({ ...ROUND_START, questionProgress: 1 });

  expect(distance - getTrackDistance(ROUND_START)).toBe(160);
});

it('stands still during the first part of a long feedback', () => {
  const answered = { ...ROUND_START, questionProgress: 0.5 };

  expect(getTrackDistance({ ...answered, feedbackProgress: 0.6 })).toBe(getTrackDistance(answered));
});

it.each([0, 0.3, 1])(
  'ends where the next round starts for questionProgress=%d',
  (questionProgress) => {
    const roundEnd = getTrackDistance({ ...ROUND_START, questionProgress, feedbackProgress: 1 });

    expect(roundEnd).toBeCloseTo(getTrackDistance({ ...ROUND_START, roundIndex: 3 }));
  },
);
