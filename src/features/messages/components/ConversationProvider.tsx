import type { Chat, Message } from '@samesky/contract';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { useAdapters } from '../../../platform/AdaptersContext';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCurrentUser } from '../../../shared/session/useSession';
import { ConversationContext, type ConversationContextValue } from '../hooks/useConversation';
import { getRowKey } from '../layout/rows';
import { getConversationPermissions } from '../store/conversationPermissions';
import type { ListedMessage } from '../store/outboxEntry';
import { ImageViewer } from './ImageViewer';
import { MessageActionSheet } from './MessageActionSheet';

interface ConversationProviderProps {
  chat: Chat;
  messages: ListedMessage[];
  threadRoot: Message | undefined;
  children: ReactNode;
}

/** Gives the rows their context, and shows the action sheet and the photo viewer that they open. */
export function ConversationProvider({
  chat,
  messages,
  threadRoot,
  children,
}: ConversationProviderProps): ReactElement {
  const { haptics } = useAdapters();
  const navigation = useAppNavigation();
  const currentUserId = useCurrentUser().id;
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const [viewedImageUrl, setViewedImageUrl] = useState<string | null>(null);

  const { id: chatId, kind } = chat;
  const postAuthorId = chat.post?.authorId;
  const { canReact } = getConversationPermissions(chat);
  const conversation = useMemo<ConversationContextValue>(
    () => ({
      chatId,
      postAuthorId,
      canReact,
      showsSenders: kind === 'group' || kind === 'postDiscussion',
      openActions(message) {
        haptics.playEffect('impact');
        setSelectedKey(getRowKey(message, currentUserId));
      },
      openImage: setViewedImageUrl,
      openThread: messageId => navigation.navigate('Thread', { chatId, messageId }),
    }),
    [canReact, chatId, currentUserId, haptics, kind, navigation, postAuthorId],
  );

  /** Looked up on each render, so that the sheet follows a delivery and closes on a deletion. */
  function findSelectedMessage(): ListedMessage | undefined {
    if (selectedKey === null) return undefined;
    return (threadRoot ? [threadRoot, ...messages] : messages).find(
      message => getRowKey(message, currentUserId) === selectedKey && message.status !== 'deleted',
    );
  }
  const selectedMessage = findSelectedMessage();

  return (
    <ConversationContext value={conversation}>
      {children}
      {selectedMessage && (
        <MessageActionSheet
          chat={chat}
          message={selectedMessage}
          isInThread={threadRoot !== undefined}
          onClose={() => setSelectedKey(null)}
        />
      )}
      {viewedImageUrl !== null && (
        <ImageViewer url={viewedImageUrl} onClose={() => setViewedImageUrl(null)} />
      )}
    </ConversationContext>
  );
}
