import { createContext, use, useEffect, useEffectEvent } from 'react';

/** Receives a `KeyboardEvent.key` value, such as `'1'`, `' '` or `'ArrowLeft'`. */
export type KeyListener = (key: string) => void;

/** Subscribes to the keyboard and returns the unsubscribe function. The guest page provides it. */
export const GameKeySource = createContext<((listener: KeyListener) => () => void) | null>(null);

export function useGameKeys(listener: KeyListener): void {
  const subscribe = use(GameKeySource);
  const onKey = useEffectEvent(listener);
  useEffect(() => subscribe?.((key) => onKey(key)), [subscribe]);
}
