import type { RouteDefinition } from '../routeDefinitions';
import type { RootParamList } from '../types';
import { accountRoutes } from './accountRoutes';
import { communityRoutes } from './communityRoutes';
import { fieldRoutes } from './fieldRoutes';
import { gameRoutes } from './gameRoutes';
import { treeRoutes } from './treeRoutes';

type RouteName = keyof RootParamList;

/** Every screen that opens above the tabs. `Object.entries` loses the type of each name. */
export const stackRoutes = Object.entries({
  ...accountRoutes,
  ...communityRoutes,
  ...fieldRoutes,
  ...gameRoutes,
  ...treeRoutes,
}) as [RouteName, RouteDefinition<RouteName>][];
