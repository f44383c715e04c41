import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CameraScreen } from '../../features/capture';
import { ChatsScreen } from '../../features/chats';
import { DiscoverScreen } from '../../features/discover';
import { ProfileScreen } from '../../features/profile';
import { SelfieScreen } from '../../features/selfie';
import { useServerInfo } from '../../shared/api/useServerInfo';
import type { TabParamList } from '../../shared/navigation/routes';
import { usePane } from '../../shared/shell/PaneContext';
import { useShell } from '../../shared/shell/ShellContext';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const isSelfieChatEnabled = useServerInfo()?.isSelfieChatEnabled ?? true;
  const { tabBackBehavior } = useShell();
  const { hasTabBar } = usePane();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      backBehavior={tabBackBehavior}
      tabBar={tabBarProps => hasTabBar && <TabBar {...tabBarProps} />}
    >
      <Tab.Screen name="Camera" component={CameraScreen} />
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Chats" component={ChatsScreen} />
      {isSelfieChatEnabled && <Tab.Screen name="Selfie" component={SelfieScreen} />}
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
