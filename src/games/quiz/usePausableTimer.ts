import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import {
  cancelAnimation,
  clamp,
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

export interface RoundTimer {
  roundIndex: number;
  durationMs: number;
  /**
   * Runs from `roundIndex` to `roundIndex + 1`. It is never reset, so the first frame of a round
   * cannot show the progress of the previous one.
   */
  position: SharedValue<number>;
}

interface TimerOptions {
  /** The timer restarts when this changes. */
  roundIndex: number;
  durationMs: number;
  isRunning: boolean;
  onElapsed: () => void;
}

/** From 0 to 1. */
export function getTimerProgress({ position, roundIndex }: RoundTimer): number {
  'worklet';
  return clamp(position.get() - roundIndex, 0, 1);
}

export function usePausableTimer(options: TimerOptions): RoundTimer {
  const { roundIndex, durationMs, isRunning, onElapsed } = options;
  const position = useSharedValue(0);
  const elapsedMs = useRef(0);
  const notifyElapsed = useEffectEvent(onElapsed);

  useEffect(() => {
    elapsedMs.current = 0;
    position.set(roundIndex);
  }, [position, roundIndex]);

  useEffect(() => {
    if (!isRunning) return;
    const startedAt = performance.now();
    const remainingMs = Math.max(0, durationMs - elapsedMs.current);
    const timeout = setTimeout(() => notifyElapsed(), remainingMs);
    position.set(
      withTiming(roundIndex + 1, {
        duration: remainingMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => {
      clearTimeout(timeout);
      cancelAnimation(position);
      elapsedMs.current += performance.now() - startedAt;
    };
  }, [durationMs, isRunning, position, roundIndex]);

  return useMemo(() => ({ roundIndex, durationMs, position }), [durationMs, position, roundIndex]);
}
