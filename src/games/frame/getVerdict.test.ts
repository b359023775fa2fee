import { getVerdict } from './getVerdict';

function buildRun(score: number, isBestToday = false) {
  return {
    id: 'run',
    game: 'leaf',
    score,
    correctCount: score,
    roundCount: 10,
    isBestToday,
  } as const;
}

describe('getVerdict', () => {
  it.each([
    [6, 'won'],
    [5, 'draw'],
    [4, 'lost'],
  ])('compares a score of %i with the challenger’s 5 as %s', (score, titleKey) => {
    expect(getVerdict(buildRun(score, true), { challengerScore: 5 }).titleKey).toBe(titleKey);
  });

  it('does not celebrate a first run that scored 0', () => {
    expect(getVerdict(buildRun(0, true))).toEqual({ titleKey: 'zero', isCelebrating: false });
  });

  it('celebrates a perfect run that is not the best of the day', () => {
    expect(getVerdict(buildRun(10))).toEqual({ titleKey: 'perfect', isCelebrating: true });
  });
});
