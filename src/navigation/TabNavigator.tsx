import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CommunityScreen } from '@/screens/community/CommunityScreen';
import { ValleyScreen } from '@/screens/games/ValleyScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { MeScreen } from '@/screens/me/MeScreen';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Games" component={ValleyScreen} />
      <Tab.Screen name="Community" component={CommunityScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
