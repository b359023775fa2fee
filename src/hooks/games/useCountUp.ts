import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const STEP_COUNT = 20;
const STEP_MS = 45;

/** Counts from 0 to `target` after mounting. With reduced motion, it returns `target` at once. */
export function useCountUp(target: number): number {
  const isMotionReduced = useReducedMotion();
  const [stepIndex, setStepIndex] = useState(isMotionReduced ? STEP_COUNT : 0);
  useEffect(() => {
    if (stepIndex === STEP_COUNT) return;
    const timerId = setTimeout(() => setStepIndex(stepIndex + 1), STEP_MS);
    return () => clearTimeout(timerId);
  }, [stepIndex]);
  return Math.round((target * stepIndex) / STEP_COUNT);
}
