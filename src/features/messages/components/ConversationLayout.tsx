import type { Chat, Message } from '@samesky/contract';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { isTransientError } from '../../../shared/api/apiError';
import { KeyboardAvoider } from '../../../shared/components/KeyboardAvoider';
import { QueryView } from '../../../shared/components/QueryView';
import { useNotificationPrompt } from '../../notifications';
import type { ConversationMessages } from '../hooks/useMessages';
import { useMessaging } from '../hooks/useMessaging';
import type { UnreadDivider } from '../hooks/useUnreadDivider';
import { getConversationPermissions } from '../store/conversationPermissions';
import { getDraftKey } from '../store/draftStorage';
import type { MessageContent } from '../store/outboxEntry';
import { Composer } from './Composer';
import { ConversationProvider } from './ConversationProvider';
import { ConversationSkeleton } from './ConversationSkeleton';
import { MessageList, type MessageListHandle } from './MessageList';
import { ReadOnlyBar } from './ReadOnlyBar';
import { ThreadRootCard } from './ThreadRootCard';

const NO_DIVIDER: UnreadDivider = { firstUnreadId: null, opensAtDivider: false };

interface ConversationLayoutProps extends ConversationMessages {
  chat: Chat;
  /** Set if `messages` are the replies to this message. */
  threadRoot?: Message;
  unreadDivider?: UnreadDivider;
  placeholder: string;
  guestBar: ReactNode;
  emptyState: ReactNode;
}

/** The list and the composer, as a chat and a thread share them. */
export function ConversationLayout({
  chat,
  history,
  messages,
  threadRoot,
  unreadDivider = NO_DIVIDER,
  placeholder,
  guestBar,
  emptyState,
}: ConversationLayoutProps): ReactElement {
  const { outbox } = useMessaging();
  const promptForNotifications = useNotificationPrompt();
  const listRef = useRef<MessageListHandle>(null);
  const parentId = threadRoot?.id ?? null;

  const { canPostMessage, canReplyInThread } = getConversationPermissions(chat);
  const canWrite = threadRoot ? canReplyInThread : canPostMessage;
  const isRefused = history.error !== null && !isTransientError(history.error);

  function sendContent(content: MessageContent): void {
    void outbox.getState().enqueueMessage({ ...content, chatId: chat.id, parentId });
    listRef.current?.scrollToLatest();
    promptForNotifications();
  }

  return (
    <ConversationProvider chat={chat} messages={messages} threadRoot={threadRoot}>
      <KeyboardAvoider>
        {threadRoot && <ThreadRootCard message={threadRoot} />}
        {messages.length > 0 && !isRefused ? (
          <MessageList
            // The first response can add unread messages to a cached list, which then opens anew.
            key={unreadDivider.opensAtDivider ? 'atDivider' : 'atLatest'}
            ref={listRef}
            history={history}
            messages={messages}
            alignment={threadRoot || chat.post ? 'top' : 'bottom'}
            {...unreadDivider}
          />
        ) : (
          <ScrollView
            className="flex-1"
            contentContainerClassName="grow"
            keyboardShouldPersistTaps="handled"
          >
            <QueryView query={history} skeleton={<ConversationSkeleton />}>
              {() => emptyState}
            </QueryView>
          </ScrollView>
        )}
        {canWrite && (
          <Composer
            draftKey={getDraftKey(chat.id, parentId)}
            placeholder={placeholder}
            onSend={sendContent}
          />
        )}
        {!canWrite && (chat.role === null ? guestBar : <ReadOnlyBar chat={chat} />)}
      </KeyboardAvoider>
    </ConversationProvider>
  );
}
