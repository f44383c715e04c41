import type { PublicUser } from '@samesky/contract';
import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '../../../shared/components/Avatar';
import { Text } from '../../../shared/components/Text';
import { openUserSheet } from '../../profile';
import { useConversation } from '../hooks/useConversation';
import type { RowLayout } from '../layout/rows';
import { isStoredMessage, type ListedMessage } from '../store/outboxEntry';
import { DayLabel } from './DayLabel';
import { MessageBubble } from './MessageBubble';
import { MessageChips } from './MessageChips';
import { SendFailure } from './SendFailure';

function UnreadSeparator(): ReactElement {
  const { t } = useTranslation('messages');
  return (
    <View className="mt-3 items-center rounded-full bg-primarySurface py-1">
      <Text role="heading" variant="metaStrong" tone="primary">
        {t('unreadDivider')}
      </Text>
    </View>
  );
}

function SenderAvatar({ sender }: { sender: PublicUser }): ReactElement {
  const { t } = useTranslation('messages');
  const { chatId } = useConversation();
  return (
    <Pressable
      role="button"
      aria-label={t('aboutUser', { username: sender.username })}
      onPress={() => openUserSheet(sender, chatId)}
      className="-m-1.5 h-11 w-11 items-center justify-center active:opacity-70"
    >
      <Avatar key={sender.id} user={sender} size={32} />
    </Pressable>
  );
}

/** Its props are a message and booleans, so it renders again only if one of them changes. */
export const MessageRow = memo(function MessageRow({
  message,
  isOwn,
  startsDay,
  startsUnread,
  startsGroup,
  endsGroup,
}: RowLayout & { message: ListedMessage }): ReactElement {
  const hasAvatarColumn = useConversation().showsSenders && !isOwn;
  const sender = message.status === 'sent' ? message.sender : null;

  return (
    <View className="px-3.5">
      {startsDay && <DayLabel timestamp={message.createdAt} />}
      {startsUnread && <UnreadSeparator />}
      <View className={clsx(startsGroup ? 'pt-2.5' : 'pt-[3px]', isOwn ? 'pl-[16%]' : 'pr-[8%]')}>
        <View className={clsx('flex-row items-end', isOwn && 'justify-end')}>
          {hasAvatarColumn && (
            <View className="w-10">{endsGroup && sender && <SenderAvatar sender={sender} />}</View>
          )}
          <MessageBubble message={message} isOwn={isOwn} startsGroup={startsGroup} />
        </View>
        <View className={hasAvatarColumn ? 'pl-10' : 'pl-0'}>
          {isStoredMessage(message) && <MessageChips message={message} isOwn={isOwn} />}
          {message.status === 'failed' && <SendFailure entry={message} />}
        </View>
      </View>
    </View>
  );
});
