import type { RouteDefinitions } from '../routeDefinitions';

export type FieldParamList = Record<never, never>;

export const fieldRoutes: RouteDefinitions<FieldParamList> = {};
