import type { RouteDefinitions } from '../routeDefinitions';

export type TreeParamList = Record<never, never>;

export const treeRoutes: RouteDefinitions<TreeParamList> = {};
