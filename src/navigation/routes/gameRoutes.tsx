import type { GameId } from '@/games/frame/types';
import { ChallengeScreen } from '@/screens/games/ChallengeScreen';
import { EcoSchoolScreen } from '@/screens/games/EcoSchoolScreen';
import { GameScreen } from '@/screens/games/GameScreen';
import { WasteAtlasScreen } from '@/screens/games/WasteAtlasScreen';

import type { RouteDefinitions } from '../routeDefinitions';

export type GameParamList = {
  Game: { game: GameId };
  Challenge: { challengeId: string };
  EcoSchool: undefined;
  WasteAtlas: undefined;
};

/** A tap or a slider drag near the screen's edge must not start the swipe back. */
const GAME_SCREEN_OPTIONS = { animation: 'fade', gestureEnabled: false } as const;

export const gameRoutes: RouteDefinitions<GameParamList> = {
  Game: { component: GameScreen, path: 'games/:game', options: GAME_SCREEN_OPTIONS },
  Challenge: { component: ChallengeScreen, path: 'c/:challengeId', options: GAME_SCREEN_OPTIONS },
  EcoSchool: { component: EcoSchoolScreen, path: 'school' },
  WasteAtlas: { component: WasteAtlasScreen, path: 'atlas' },
};
