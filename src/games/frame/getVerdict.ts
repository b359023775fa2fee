import type { Challenge, RunScore } from './types';

export interface Verdict {
  /** A key under `result.title` in the games namespace. */
  titleKey: 'won' | 'draw' | 'lost' | 'perfect' | 'best' | 'good' | 'zero';
  isCelebrating: boolean;
}

export function getVerdict(
  run: RunScore & { isBestToday?: boolean },
  challenge?: Pick<Challenge, 'challengerScore'>,
): Verdict {
  if (challenge) {
    if (run.score > challenge.challengerScore) return { titleKey: 'won', isCelebrating: true };
    const titleKey = run.score === challenge.challengerScore ? 'draw' : 'lost';
    return { titleKey, isCelebrating: false };
  }
  if (run.score === 0) return { titleKey: 'zero', isCelebrating: false };
  if (run.correctCount === run.roundCount) return { titleKey: 'perfect', isCelebrating: true };
  if (run.isBestToday) return { titleKey: 'best', isCelebrating: true };
  return { titleKey: 'good', isCelebrating: false };
}
