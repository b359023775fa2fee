import type { RouteDefinitions } from '../routeDefinitions';

export type GameParamList = Record<never, never>;

export const gameRoutes: RouteDefinitions<GameParamList> = {};
