import { ScanScreen } from '@/screens/scan/ScanScreen';
import { MyTreesScreen } from '@/screens/trees/MyTreesScreen';
import { TreeDetailScreen } from '@/screens/trees/TreeDetailScreen';

import { FORM_SCREEN_OPTIONS, type RouteDefinitions } from '../routeDefinitions';

export type TreeParamList = {
  /** `queueItemId` edits a refused scan. `existingTreeId` takes that tree's first photo. */
  Scan: { queueItemId?: string; existingTreeId?: string } | undefined;
  TreeDetail: { treeId: string };
  MyTrees: undefined;
};

export const treeRoutes: RouteDefinitions<TreeParamList> = {
  Scan: { component: ScanScreen, path: 'scan', options: FORM_SCREEN_OPTIONS },
  TreeDetail: { component: TreeDetailScreen, path: 't/:treeId' },
  MyTrees: { component: MyTreesScreen, path: 'my-trees' },
};
