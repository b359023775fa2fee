import { FriendsScreen } from '@/screens/friends/FriendsScreen';
import { EitHistoryScreen } from '@/screens/me/EitHistoryScreen';
import { FoundSpeciesScreen } from '@/screens/me/FoundSpeciesScreen';
import { MonthlyMissionsScreen } from '@/screens/me/MonthlyMissionsScreen';
import { BlockedUsersScreen } from '@/screens/settings/BlockedUsersScreen';
import { CreditsScreen } from '@/screens/settings/CreditsScreen';
import { HomeAreaScreen } from '@/screens/settings/HomeAreaScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { RouteDefinitions } from '../routeDefinitions';

export type AccountParamList = {
  EitHistory: undefined;
  FoundSpecies: undefined;
  MonthlyMissions: undefined;
  /** `inviteCode` opens the form with that code. */
  Friends: { inviteCode?: string } | undefined;
  Settings: undefined;
  HomeArea: undefined;
  BlockedUsers: undefined;
  Credits: undefined;
};

export const accountRoutes: RouteDefinitions<AccountParamList> = {
  EitHistory: { component: EitHistoryScreen, path: 'me/history' },
  FoundSpecies: { component: FoundSpeciesScreen, path: 'me/species' },
  MonthlyMissions: { component: MonthlyMissionsScreen, path: 'me/missions' },
  Friends: { component: FriendsScreen, path: 'i/:inviteCode?' },
  Settings: { component: SettingsScreen, path: 'settings' },
  HomeArea: { component: HomeAreaScreen, path: 'settings/home-area' },
  BlockedUsers: { component: BlockedUsersScreen, path: 'settings/blocked' },
  Credits: { component: CreditsScreen, path: 'settings/credits' },
};
