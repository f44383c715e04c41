import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TabButton } from '../../src/core/navigation/TabButton';
import { useUnreadTotal } from '../../src/features/chats';
import { useServerInfo } from '../../src/shared/api/useServerInfo';
import { Mark } from '../../src/shared/illustrations/Wordmark';
import type { TabName } from '../../src/shared/navigation/routes';

const TAB_NAMES: TabName[] = ['Camera', 'Discover', 'Chats', 'Selfie', 'Profile'];

interface NavigationRailProps {
  selectedTab: string;
  onSelect(tabName: TabName): void;
}

export function NavigationRail({ selectedTab, onSelect }: NavigationRailProps): ReactElement {
  const { t } = useTranslation('web');
  const unreadTotal = useUnreadTotal();
  const isSelfieChatEnabled = useServerInfo()?.isSelfieChatEnabled ?? true;

  return (
    <nav
      aria-label={t('navigation')}
      className="flex w-[84px] flex-col items-center gap-4 overflow-y-auto bg-backdrop py-7 [grid-area:rail]"
    >
      <Mark size={30} />
      <View role="tablist" aria-orientation="vertical" className="self-stretch px-1.5">
        {TAB_NAMES.filter(name => name !== 'Selfie' || isSelfieChatEnabled).map(name => (
          <View key={name} className="h-[68px]">
            <TabButton
              name={name}
              isSelected={name === selectedTab}
              unreadCount={name === 'Chats' ? unreadTotal : 0}
              onPress={() => onSelect(name)}
            />
          </View>
        ))}
      </View>
    </nav>
  );
}
