/** The browser's counterparts of the device capabilities that a game needs. */
import { useSyncExternalStore } from 'react';

import type { KeyListener } from '@/games/frame/GameKeys';
import type { GameHaptic } from '@/games/frame/types';

const VIBRATION_MS: Record<GameHaptic, number> = { tap: 8, success: 25, failure: 90 };

export function playHaptic(haptic: GameHaptic): void {
  // Safari has no Vibration API.
  navigator.vibrate?.(VIBRATION_MS[haptic]);
}

export function subscribeToKeys(listener: KeyListener): () => void {
  function handleKeyDown({ key, repeat, altKey, ctrlKey, metaKey }: KeyboardEvent) {
    // Holding an arrow key keeps moving the size game's slider; every other key acts once.
    const isIgnoredRepeat = repeat && key !== 'ArrowLeft' && key !== 'ArrowRight';
    if (!isIgnoredRepeat && !altKey && !ctrlKey && !metaKey) listener(key);
  }
  window.addEventListener('keydown', handleKeyDown);
  return () => window.removeEventListener('keydown', handleKeyDown);
}

function subscribeToVisibility(listener: () => void): () => void {
  document.addEventListener('visibilitychange', listener);
  return () => document.removeEventListener('visibilitychange', listener);
}

export function useIsPageVisible(): boolean {
  return useSyncExternalStore(subscribeToVisibility, () => !document.hidden);
}

export function hasPointingDevice(): boolean {
  return window.matchMedia('(pointer: fine)').matches;
}

/** The page at `/c/:challengeId` links here with the ID as the `challenge` parameter. */
export function getChallengeId(): string {
  return new URLSearchParams(window.location.search).get('challenge') ?? '';
}
