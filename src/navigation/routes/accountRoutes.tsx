import { HomeAreaScreen } from '@/screens/settings/HomeAreaScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { RouteDefinitions } from '../routeDefinitions';

export type AccountParamList = {
  Settings: undefined;
  HomeArea: undefined;
};

export const accountRoutes: RouteDefinitions<AccountParamList> = {
  Settings: { component: SettingsScreen, path: 'settings' },
  HomeArea: { component: HomeAreaScreen, path: 'settings/home-area' },
};
