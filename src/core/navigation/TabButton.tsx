import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '../../shared/components/Badge';
import { Icon, type IconName } from '../../shared/components/Icon';
import { Text } from '../../shared/components/Text';
import type { TabName } from '../../shared/navigation/routes';

const TAB_ICONS: Record<TabName, IconName> = {
  Camera: 'photo-camera',
  Discover: 'explore',
  Chats: 'forum',
  Selfie: 'face',
  Profile: 'person',
};

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  unreadCount: number;
  onPress(): void;
}

export function TabButton({
  name,
  isSelected,
  unreadCount,
  onPress,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const tone = isSelected ? 'primary' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-label={t(`tabs.${name}`)}
      aria-selected={isSelected}
      accessibilityHint={unreadCount > 0 ? t('unreadCount', { count: unreadCount }) : undefined}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-0.5 active:opacity-60"
    >
      <View
        className={clsx(
          'h-[30px] w-12 items-center justify-center rounded-full',
          isSelected ? 'bg-primarySurface' : 'bg-transparent',
        )}
      >
        <Icon name={TAB_ICONS[name]} tone={tone} />
        <View className="absolute -top-1.5 left-7 w-10 flex-row">
          <Badge count={unreadCount} />
        </View>
      </View>
      <Text variant="captionStrong" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {t(`tabs.${name}`)}
      </Text>
    </Pressable>
  );
}
