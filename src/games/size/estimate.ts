import type { Schemas } from '@/api/types';

export type SizeRound = Schemas['SizeRound'];
export type SliderRange = SizeRound['slider'];
export type Verdict = 'exact' | 'close' | 'tooSmall' | 'tooLarge';

const EXACT_TOLERANCE = 0.05;

export function isEstimateCorrect(round: SizeRound, estimateMm: number): boolean {
  return estimateMm >= round.minCorrectMm && estimateMm <= round.maxCorrectMm;
}

/** `exact` and `close` are both correct and score the same. */
export function getVerdict(round: SizeRound, estimateMm: number): Verdict {
  if (!isEstimateCorrect(round, estimateMm)) {
    return estimateMm < round.sizeMm ? 'tooSmall' : 'tooLarge';
  }
  return Math.abs(estimateMm / round.sizeMm - 1) <= EXACT_TOLERANCE ? 'exact' : 'close';
}

/** Returns the slider's nearest step. */
export function snapToStep({ stepMm, maxMm }: SliderRange, sizeMm: number): number {
  return Math.min(maxMm, Math.max(stepMm, Math.round(sizeMm / stepMm) * stepMm));
}
