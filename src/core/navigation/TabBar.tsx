import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useUnreadTotal } from '../../features/chats';
import { Gradient } from '../../shared/components/Gradient';
import { TAB_BAR_HEIGHT, useBottomInset } from '../../shared/navigation/insets';
import type { TabName } from '../../shared/navigation/routes';
import { colors } from '../../shared/theme/tokens';
import { TabButton } from './TabButton';

/** Scrolled content fades out behind the bar, starting this far above it. */
const FADE_OVERHANG = 14;
const FADE_COLORS = [colors.backgroundEnd, colors.backgroundEnd] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const bottomInset = useBottomInset();
  const unreadTotal = useUnreadTotal();

  function openTab(route: (typeof state.routes)[number]): void {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <>
      <View className="pointer-events-none absolute inset-x-0 bottom-0">
        <View style={{ height: TAB_BAR_HEIGHT }}>
          <Gradient colors={FADE_COLORS} opacities={[0, 1]} />
        </View>
        <View className="bg-backgroundEnd" style={{ height: bottomInset + FADE_OVERHANG }} />
      </View>
      <View
        role="tablist"
        className="absolute inset-x-5 flex-row rounded-full bg-raised px-2 shadow-lg shadow-backdrop"
        style={{ bottom: bottomInset, height: TAB_BAR_HEIGHT }}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            unreadCount={route.name === 'Chats' ? unreadTotal : 0}
            onPress={() => openTab(route)}
          />
        ))}
      </View>
    </>
  );
}
