import type { RouteDefinitions } from '../routeDefinitions';

export type CommunityParamList = Record<never, never>;

export const communityRoutes: RouteDefinitions<CommunityParamList> = {};
