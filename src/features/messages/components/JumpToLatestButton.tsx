import type { Message } from '@samesky/contract';
import { takeRightWhile } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Badge } from '../../../shared/components/Badge';
import { IconButton } from '../../../shared/components/IconButton';
import { useCurrentUser } from '../../../shared/session/useSession';

interface JumpToLatestButtonProps {
  /** Oldest first. */
  messages: Message[];
  onPress(): void;
}

/** Counts the messages that other users have sent since it appeared. */
export function JumpToLatestButton({ messages, onPress }: JumpToLatestButtonProps): ReactElement {
  const { t } = useTranslation('messages');
  const currentUserId = useCurrentUser().id;
  const [lastSeenSequence] = useState(messages.at(-1)?.sequence ?? 0);
  const newMessages = takeRightWhile(messages, message => message.sequence > lastSeenSequence);

  return (
    <View className="absolute bottom-2 right-3.5">
      <Animated.View entering={ZoomIn.duration(150)}>
        <View className="rounded-full border border-pressed bg-raised">
          <IconButton
            icon="keyboard-arrow-down"
            accessibilityLabel={t('jumpToLatest')}
            onPress={onPress}
          />
        </View>
        <View className="pointer-events-none absolute inset-x-0 -top-3 items-center">
          <Badge count={newMessages.filter(message => message.senderId !== currentUserId).length} />
        </View>
      </Animated.View>
    </View>
  );
}
