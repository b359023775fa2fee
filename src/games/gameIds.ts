import type { GameId } from './frame/types';

export const GAME_IDS = ['flight', 'waste', 'leaf', 'size'] as const satisfies GameId[];

export function isGameId(value: unknown): value is GameId {
  return GAME_IDS.some((game) => game === value);
}
