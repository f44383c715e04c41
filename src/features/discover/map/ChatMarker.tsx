import type { DiscoverChat } from '@samesky/contract';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ChatCover } from '../../../shared/components/Cover';
import { Text } from '../../../shared/components/Text';

export const MARKER_SIZE = 44;
const COVER_SIZE = 36;

interface ChatMarkerProps {
  chats: [DiscoverChat, ...DiscoverChat[]];
  /** The marker's centre within its parent. */
  x: number;
  y: number;
  isSelected: boolean;
  onPress(): void;
}

export function ChatMarker({ chats, x, y, isSelected, onPress }: ChatMarkerProps): ReactElement {
  const { t } = useTranslation('discover');
  const [firstChat] = chats;

  return (
    <Pressable
      role="button"
      aria-label={t('map.marker', { name: firstChat.name, count: chats.length - 1 })}
      onPress={() => onPress()}
      className={clsx(
        'absolute h-11 w-11 items-center justify-center rounded-[15px] border-2 active:opacity-60',
        isSelected ? 'border-white' : 'border-transparent',
      )}
      style={{ left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 }}
    >
      <ChatCover chat={firstChat} size={COVER_SIZE} />
      {chats.length > 1 && (
        <View className="absolute -right-1 -top-1 min-w-[19px] items-center rounded-full bg-primary px-1 py-0.5">
          <Text variant="captionStrong" tone="onPrimary" allowFontScaling={false}>
            {chats.length}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
