import type { Chat } from '@samesky/contract';
import { useQueryClient } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { AccountProvider } from '../../src/core/providers/AccountProvider';
import { useConnection } from '../../src/core/providers/useConnection';
import { MessagingProvider } from '../../src/features/messages/components/MessagingProvider';
import { useMessages } from '../../src/features/messages/hooks/useMessages';
import { useMessaging } from '../../src/features/messages/hooks/useMessaging';
import type { OutgoingMessage } from '../../src/features/messages/store/outboxEntry';
import type { Adapters } from '../../src/platform/adapters';
import { AdaptersContext } from '../../src/platform/AdaptersContext';
import { useAccountServices } from '../../src/shared/session/AccountContext';
import { createSessionStore } from '../../src/shared/session/sessionStore';
import type { TestUser } from '../factories/users';

/** The app's connection, outbox and message cache with one open chat, and no screens. */
export async function startMessagingClient(adapters: Adapters, user: TestUser, chat: Chat) {
  const sessionStore = createSessionStore(adapters);
  await sessionStore.getState().saveSession(user.session);
  const renderedRowCounts: number[] = [];

  function Providers({ children }: { children: ReactNode }) {
    return (
      <AdaptersContext value={adapters}>
        <AccountProvider userId={user.id} sessionStore={sessionStore}>
          <MessagingProvider>{children}</MessagingProvider>
        </AccountProvider>
      </AdaptersContext>
    );
  }

  function useOpenChat() {
    useConnection();
    const { history, messages } = useMessages(chat, null);
    renderedRowCounts.push(messages.length);
    return {
      ...useMessaging(),
      ...useAccountServices(),
      queryClient: useQueryClient(),
      // Spreading the result subscribes the hook to all of its fields.
      history: { ...history },
      messages,
    };
  }

  const { result, unmount } = renderHook(useOpenChat, { wrapper: Providers });
  const { addSubscription, cache, outbox, queryClient, socket } = result.current;

  function getRows() {
    return result.current.messages;
  }

  function waitUntilSynced() {
    return waitFor(() => {
      expect(socket.connected).toBe(true);
      expect(queryClient.isFetching()).toBe(0);
      expect(result.current.history.isSuccess).toBe(true);
    });
  }

  await waitUntilSynced();
  return {
    outbox,
    renderedRowCounts,
    sessionStore,
    socket,
    subscribeToChat: (id: string) =>
      addSubscription({ kind: 'chat', id, onAnswered: () => cache.refetchChat(id) }),
    unmount,
    waitUntilSynced,
    getRows,
    getHistory: () => result.current.history,
    getTexts: () => getRows().map(row => row.text),
    getStatuses: () => getRows().map(row => row.status),
    sendMessage: (text: string, fields: Partial<OutgoingMessage> = {}) =>
      outbox
        .getState()
        .enqueueMessage({ chatId: chat.id, parentId: null, image: null, text, ...fields }),
  };
}

export type MessagingClient = Awaited<ReturnType<typeof startMessagingClient>>;
