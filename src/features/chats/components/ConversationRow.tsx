import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '../../../shared/components/Badge';
import { ChannelCover } from '../../../shared/components/Cover';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { useTimeFormatter } from '../../../shared/format/timeFormatter';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCurrentUser } from '../../../shared/session/useSession';
import { usePane } from '../../../shared/shell/PaneContext';
import { getActivityTime, isChannel, type Conversation } from '../services/conversations';
import { ChatPicture } from './ChatPicture';

function describeContent(
  t: TFunction<'chats'>,
  content: { text: string | null; hasImage: boolean },
): string {
  if (!content.text) return t('list.photo');
  const text = content.text.replace(/\s+/g, ' ');
  return content.hasImage ? t('list.captionedPhoto', { text }) : text;
}

function getPreviewText(t: TFunction<'chats'>, conversation: Conversation, userId: string): string {
  if (isChannel(conversation)) {
    return conversation.lastPost ? describeContent(t, conversation.lastPost) : t('list.noPosts');
  }
  const { lastMessage, kind } = conversation;
  if (!lastMessage) return t('list.noMessages');
  const content = describeContent(t, lastMessage);
  if (lastMessage.sender.id === userId) return t('list.preview', { name: t('you'), content });
  return kind === 'dm'
    ? content
    : t('list.preview', { name: lastMessage.sender.username, content });
}

function StatusIcon({ name, label }: { name: IconName; label: string }): ReactElement {
  return (
    <View collapsable={false} role="img" aria-label={label}>
      <Icon name={name} size={16} tone="muted" />
    </View>
  );
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  today,
}: {
  conversation: Conversation;
  today: Date;
}): ReactElement {
  const { t } = useTranslation('chats');
  const { formatListTime } = useTimeFormatter();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const { id, name, isMuted, unreadCount } = conversation;
  const isOpen = usePane().openConversationId === id;

  function openConversation(): void {
    if (isChannel(conversation)) navigation.navigate('Channel', { channelId: id });
    else navigation.navigate('Chat', { chatId: id });
  }

  return (
    <Pressable
      role="button"
      aria-current={isOpen}
      onPress={openConversation}
      className="flex-row items-center gap-3 px-5 py-3 active:bg-card"
    >
      {isChannel(conversation) ? (
        <ChannelCover channel={conversation} />
      ) : (
        <ChatPicture chat={conversation} />
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <Text variant="row" numberOfLines={1} className="shrink">
            {name}
          </Text>
          {isChannel(conversation) && <StatusIcon name="campaign" label={t('list.channel')} />}
          {isMuted && <StatusIcon name="notifications-off" label={t('list.muted')} />}
          <Text variant="meta" tone="muted" className="ml-auto pl-1.5">
            {formatListTime(getActivityTime(conversation), today)}
          </Text>
        </View>
        <View className="flex-row items-center gap-3">
          <Text tone="muted" numberOfLines={1} className="flex-1">
            {getPreviewText(t, conversation, user.id)}
          </Text>
          <Badge count={unreadCount} isMuted={isMuted} />
        </View>
      </View>
    </Pressable>
  );
});
