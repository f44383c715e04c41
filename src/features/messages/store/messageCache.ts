import type { Message } from '@samesky/contract';
import type { QueryClient, QueryFilters, QueryKey } from '@tanstack/react-query';

import { restartQueries, updateLiveQueries } from '../../../shared/api/liveQueries';
import { flattenPages } from '../../../shared/api/pagination';
import {
  EMPTY_HISTORY,
  insertMessage,
  keepNewestPages,
  updateMessage,
  type History,
} from './history';
import { messageKeys } from './messageKeys';
import { applyDeletion } from './messageUpdates';

/** A refetch requests each loaded page again, so its size is limited. */
const REFETCH_MAX_PAGES = 5;

/** Every write to the cached histories and thread roots. */
export interface MessageCache {
  findTopLevelMessage(chatId: string, messageId: string): Message | undefined;
  addMessages(chatId: string, messages: Message[]): void;
  changeMessage(chatId: string, messageId: string, update: (message: Message) => Message): void;
  markMessageDeleted(chatId: string, messageId: string): void;
  /** Keeps one page of each matching history. An open one must be refetched afterwards. */
  dropOlderPages(filters: QueryFilters): void;
  refetchChat(chatId: string): void;
  refetchAllChats(): void;
  /** Removes the chat's messages from the device. An open conversation asks the server again. */
  clearChat(chatId: string): void;
}

export function createMessageCache(queryClient: QueryClient): MessageCache {
  // A late or repeated `message.new` must not restore a deleted message.
  const deletedMessageIds = new Set<string>();

  function changeMessage(
    chatId: string,
    messageId: string,
    update: (message: Message) => Message,
  ): void {
    updateLiveQueries<History>(
      queryClient,
      { queryKey: messageKeys.chatHistories(chatId) },
      history => updateMessage(history, messageId, update),
    );
    updateLiveQueries(queryClient, { queryKey: messageKeys.threadRoot(chatId, messageId) }, update);
  }

  function dropOlderPages(filters: QueryFilters, keptPageCount = 1): void {
    updateLiveQueries<History>(queryClient, filters, history =>
      keepNewestPages(history, keptPageCount),
    );
  }

  function insertReceivedMessage(history: History, message: Message): History {
    return insertMessage(
      history,
      deletedMessageIds.has(message.id) ? applyDeletion(message) : message,
    );
  }

  function refetchHistories(queryKey: QueryKey): void {
    dropOlderPages({ queryKey }, REFETCH_MAX_PAGES);
    void restartQueries(queryClient, { queryKey });
  }

  return {
    changeMessage,
    dropOlderPages,

    findTopLevelMessage(chatId, messageId) {
      const history = queryClient.getQueryData<History>(messageKeys.history(chatId, null));
      return history && flattenPages(history).find(message => message.id === messageId);
    },

    addMessages(chatId, messages) {
      for (const parentId of new Set(messages.map(message => message.parentId))) {
        const siblings = messages.filter(message => message.parentId === parentId);
        const queryKey = messageKeys.history(chatId, parentId);
        updateLiveQueries<History>(queryClient, { queryKey }, history =>
          siblings.reduce(insertReceivedMessage, history),
        );
        dropOlderPages({ queryKey, type: 'inactive' });
      }
    },

    markMessageDeleted(chatId, messageId) {
      deletedMessageIds.add(messageId);
      changeMessage(chatId, messageId, applyDeletion);
    },

    refetchChat(chatId) {
      refetchHistories(messageKeys.chatHistories(chatId));
      void restartQueries(queryClient, { queryKey: messageKeys.chatThreadRoots(chatId) });
    },

    refetchAllChats() {
      refetchHistories(messageKeys.allHistories());
      void restartQueries(queryClient, { queryKey: messageKeys.allThreadRoots() });
    },

    clearChat(chatId) {
      updateLiveQueries(
        queryClient,
        { queryKey: messageKeys.chatHistories(chatId) },
        () => EMPTY_HISTORY,
      );
      for (const queryKey of [
        messageKeys.chatHistories(chatId),
        messageKeys.chatThreadRoots(chatId),
      ]) {
        queryClient.removeQueries({ queryKey, type: 'inactive' });
        void restartQueries(queryClient, { queryKey });
      }
    },
  };
}
