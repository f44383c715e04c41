import type { Chat, Message } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useMessages } from '../hooks/useMessages';
import { ConversationLayout } from './ConversationLayout';

/** Leads a guest to the conversation around the thread, where they can join or follow. */
function ThreadGuestBar({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('messages');
  const navigation = useAppNavigation();

  function openConversation(): void {
    if (chat.post) navigation.popTo('PostDiscussion', { postId: chat.post.id });
    else navigation.popTo('Chat', { chatId: chat.id });
  }

  return (
    <Button
      label={t(chat.post ? 'thread.followToReply' : 'thread.joinToReply')}
      variant="secondary"
      className="mx-3.5 mt-3"
      onPress={openConversation}
    />
  );
}

export function ThreadView({ chat, root }: { chat: Chat; root: Message }): ReactElement {
  const { t } = useTranslation('messages');
  const { history, messages } = useMessages(chat, root.id);
  return (
    <ConversationLayout
      chat={chat}
      history={history}
      messages={messages}
      threadRoot={root}
      placeholder={t('composer.reply')}
      guestBar={<ThreadGuestBar chat={chat} />}
      emptyState={
        <EmptyState
          icon="forum"
          title={t('thread.emptyTitle')}
          message={t('thread.emptyMessage')}
        />
      }
    />
  );
}
