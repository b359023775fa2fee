import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList } from './routes/accountRoutes';
import type { CommunityParamList } from './routes/communityRoutes';
import type { FieldParamList } from './routes/fieldRoutes';
import type { GameParamList } from './routes/gameRoutes';
import type { TreeParamList } from './routes/treeRoutes';

export type SignInParamList = { Email: undefined; Code: { email: string } };

export type SignInScreenProps<Name extends keyof SignInParamList> = NativeStackScreenProps<
  SignInParamList,
  Name
>;

export type CommunitySegment = 'treeOfTheDay' | 'posts' | 'leaderboards' | 'rainforest';

export type TabParamList = {
  Map: { lat?: number; lng?: number } | undefined;
  Games: undefined;
  /** `board` is an area level or a game. */
  Community: { segment?: CommunitySegment; board?: string } | undefined;
  Me: undefined;
  Moderation: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  CommunityParamList &
  FieldParamList &
  GameParamList &
  TreeParamList;

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation()`.
    interface RootParamList extends AppParamList {}
  }
}
