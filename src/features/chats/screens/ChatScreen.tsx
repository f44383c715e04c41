import type { Chat } from '@samesky/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';

import { useSocketEvent } from '../../../shared/api/useSocketEvent';
import { QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ConversationSkeleton, ConversationView, useChat } from '../../messages';
import { DmHeader } from '../components/DmHeader';
import { GroupHeader } from '../components/GroupHeader';
import { JoinBar } from '../components/JoinBar';
import { NoMessages } from '../components/NoMessages';
import { findListedChat } from '../services/chatCache';

function ChatHeader({ chat }: { chat: Chat | undefined }): ReactElement {
  if (chat?.partner) return <DmHeader chat={chat} partner={chat.partner} />;
  return chat?.kind === 'group' ? <GroupHeader chat={chat} /> : <ScreenHeader />;
}

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>): ReactElement {
  const { chatId } = route.params;
  const chatQuery = useChat(chatId, findListedChat(useQueryClient(), chatId));
  const postId = chatQuery.data?.post?.id;
  const isSelfieRoom = chatQuery.data?.kind === 'selfie';

  useSocketEvent('block.updated', ({ userId }) => {
    if (userId === chatQuery.data?.partner?.id) void chatQuery.refetch();
  });

  // A link can name a chat of any kind, and these two have screens of their own.
  useEffect(() => {
    if (postId) navigation.replace('PostDiscussion', { postId });
    else if (isSelfieRoom) navigation.replace('SelfieRoom', { chatId });
  }, [chatId, isSelfieRoom, navigation, postId]);

  return (
    <Screen>
      <ChatHeader chat={chatQuery.data} />
      <QueryView query={chatQuery} skeleton={<ConversationSkeleton />}>
        {chat => (
          <ConversationView
            chat={chat}
            guestBar={<JoinBar chat={chat} />}
            emptyState={<NoMessages chat={chat} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
