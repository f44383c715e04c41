import type { ChatSummary, DiscoverChat } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChatCover } from '../../../shared/components/Cover';
import { Text } from '../../../shared/components/Text';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useJoinChat } from '../../chats';
import { ListingRow } from './ListingRow';

interface ChatRowProps {
  chat: ChatSummary & Pick<DiscoverChat, 'distanceKm' | 'isJoined'>;
  activityText: string | null;
}

export function ChatRow({ chat, activityText }: ChatRowProps): ReactElement {
  const { t } = useTranslation(['discover', 'common']);
  const navigation = useAppNavigation();
  const joinChat = useJoinChat();
  const openChat = (): void => navigation.navigate('Chat', { chatId: chat.id });

  return (
    <ListingRow
      listing={chat}
      renderCover={size => <ChatCover chat={chat} size={size} />}
      countText={t('common:memberCount', { count: chat.memberCount })}
      footer={
        <View className="flex-row flex-wrap gap-x-2">
          {chat.type === 'interview' && (
            <Text variant="meta" tone="muted">
              {t('row.interview')}
            </Text>
          )}
          {activityText !== null && (
            <View className="max-w-full flex-row gap-1.5">
              <View className="mt-[5px] h-2 w-2 rounded-full bg-live" />
              <Text variant="meta" tone="live" className="shrink">
                {activityText}
              </Text>
            </View>
          )}
        </View>
      }
      joinAction="join"
      isJoining={joinChat.isPending}
      onJoin={() => joinChat.mutate({ chatId: chat.id }, { onSuccess: openChat })}
      onOpen={openChat}
    />
  );
}
