import type { RouteDefinitions } from '../routeDefinitions';

export type AccountParamList = Record<never, never>;

export const accountRoutes: RouteDefinitions<AccountParamList> = {};
