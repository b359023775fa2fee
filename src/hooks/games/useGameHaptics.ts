import { useCallback } from 'react';

import type { GameHaptic } from '@/games/frame/types';
import { type HapticEffect, useServices } from '@/services';

const EFFECTS: Record<GameHaptic, HapticEffect> = {
  tap: 'selection',
  success: 'reward',
  failure: 'refusal',
};

export function useGameHaptics(): (haptic: GameHaptic) => void {
  const { haptics } = useServices();
  return useCallback((haptic) => haptics.play(EFFECTS[haptic]), [haptics]);
}
