import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useSession } from '@/hooks';
import { CommunityScreen } from '@/screens/community/CommunityScreen';
import { ValleyScreen } from '@/screens/games/ValleyScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { MeScreen } from '@/screens/me/MeScreen';
import { ModerationScreen } from '@/screens/moderation/ModerationScreen';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { user } = useSession();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Games" component={ValleyScreen} />
      <Tab.Screen name="Community" component={CommunityScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
      {user.role === 'moderator' && <Tab.Screen name="Moderation" component={ModerationScreen} />}
    </Tab.Navigator>
  );
}
