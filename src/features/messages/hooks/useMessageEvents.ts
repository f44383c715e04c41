import { t } from 'i18next';

import { useSocketEvent } from '../../../shared/api/useSocketEvent';
import { showToast } from '../../../shared/components/Toast';
import { useAccountServices } from '../../../shared/session/AccountContext';
import { useCurrentUser } from '../../../shared/session/useSession';
import { deleteChatDrafts } from '../store/draftStorage';
import { messageKeys } from '../store/messageKeys';
import { applyReactionEvent, applyThreadCount } from '../store/messageUpdates';
import type { Messaging } from './useMessaging';

export function useMessageEvents({ cache, outbox }: Messaging): void {
  const { accountStorage } = useAccountServices();
  const userId = useCurrentUser().id;
  const { findEntry, removeEntry } = outbox.getState();

  function discardUnsentContent(chatId: string): void {
    void deleteChatDrafts(accountStorage, chatId);
    for (const entry of outbox.getState().entries) {
      if (entry.chatId === chatId) void removeEntry(entry.clientMessageId);
    }
  }

  // `useConnection` refetches every open query after this, which is the catch-up.
  useSocketEvent('connect', () => {
    cache.dropOlderPages({ queryKey: messageKeys.allHistories() });
  });

  useSocketEvent('message.new', ({ chatId, messages }) => {
    cache.addMessages(chatId, messages);
    for (const { senderId, clientMessageId } of messages) {
      if (senderId === userId) void removeEntry(clientMessageId);
    }
  });
  useSocketEvent('message.deleted', event =>
    cache.markMessageDeleted(event.chatId, event.messageId),
  );
  useSocketEvent('thread.count', event =>
    cache.changeMessage(event.chatId, event.messageId, message => applyThreadCount(message, event)),
  );
  useSocketEvent('reaction.updated', event =>
    cache.changeMessage(event.chatId, event.messageId, message =>
      applyReactionEvent(message, event, userId),
    ),
  );
  useSocketEvent('history.changed', ({ chatId }) => cache.refetchChat(chatId));
  useSocketEvent('block.updated', () => cache.refetchAllChats());

  useSocketEvent('chat.closed', ({ chatId, reason }) => {
    cache.clearChat(chatId);
    if (reason === 'deleted') discardUnsentContent(chatId);
  });

  // A device that was offline gets no `chat.closed`, and no screen can show this failure.
  // The failed entry stays, because a user who was removed from a private chat can join it again.
  useSocketEvent('message.status', event => {
    if (event.status !== 'failed' || event.error.code !== 'CHAT_NOT_FOUND') return;
    const entry = findEntry(event.clientMessageId);
    if (!entry) return;
    cache.clearChat(entry.chatId);
    showToast(t('status.chatUnavailable', { ns: 'messages' }), 'error');
  });
}
