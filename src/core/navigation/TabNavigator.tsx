import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CameraScreen } from '../../features/capture';
import { ChatsScreen } from '../../features/chats';
import { DiscoverScreen } from '../../features/discover';
import { ProfileScreen } from '../../features/profile';
import { SelfieScreen } from '../../features/selfie';
import { useServerInfo } from '../../shared/api/useServerInfo';
import type { TabParamList } from '../../shared/navigation/routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(tabBarProps: BottomTabBarProps): ReactElement {
  return <TabBar {...tabBarProps} />;
}

export function TabNavigator(): ReactElement {
  const isSelfieChatEnabled = useServerInfo()?.isSelfieChatEnabled ?? true;
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="Camera" component={CameraScreen} />
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Chats" component={ChatsScreen} />
      {isSelfieChatEnabled && <Tab.Screen name="Selfie" component={SelfieScreen} />}
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
