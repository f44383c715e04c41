import type { Chat } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../shared/components/Text';
import { JoinButton } from './JoinButton';

export function JoinBar({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('chats');
  return (
    <View className="mx-3.5 mt-3 gap-2">
      <Text variant="meta" tone="muted" className="text-center">
        {t(chat.type === 'interview' ? 'chat.joinToReact' : 'chat.joinToWrite')}
      </Text>
      <JoinButton chatId={chat.id} />
    </View>
  );
}
