import type { GameId } from '@/games/frame/types';

export const gameQueryKeys = {
  /** Everything that a finished run or lesson can change. */
  all: ['games'],
  atlas: ['games', 'atlas'],
  summary: ['games', 'summary'],
  getLeaderboardKey: (game: GameId) => ['games', 'leaderboard', game],
  getChallengeKey: (challengeId: string) => ['challenges', challengeId],
};
