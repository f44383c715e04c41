import type { Chat, Message } from '@samesky/contract';
import {
  useInfiniteQuery,
  type QueryState,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { isTransientError } from '../../../shared/api/apiError';
import { cursorPagination } from '../../../shared/api/pagination';
import { useAccountServices } from '../../../shared/session/AccountContext';
import { fetchMessagePage } from '../services/messageService';
import { HISTORY_PAGE_SIZE, listVisibleMessages } from '../store/history';
import { messageKeys } from '../store/messageKeys';
import { useGapCatchUp } from './useGapCatchUp';
import { useMessaging } from './useMessaging';

const CATCH_UP_RETRY_MS = 5000;

export type HistoryQuery = UseInfiniteQueryResult<Message[]>;

/** `fetchMeta` is set for an older page, which has its own retry button. */
function hasFailedCatchUp({ data, error, fetchMeta }: QueryState): boolean {
  return data !== undefined && !fetchMeta && isTransientError(error);
}

/** The live messages of a chat, or of the thread under `parentId`, oldest first. */
export function useHistory(
  { id: chatId, kind, role }: Chat,
  parentId: string | null,
): HistoryQuery {
  const { addSubscription, http } = useAccountServices();
  const { cache } = useMessaging();

  // Members receive a chat's events unasked. A discussion has no members.
  useEffect(() => {
    if (role !== null && kind !== 'postDiscussion') return;
    return addSubscription({
      kind: 'chat',
      id: chatId,
      onAnswered: () => cache.refetchChat(chatId),
    });
  }, [addSubscription, cache, chatId, kind, role]);

  const history = useInfiniteQuery({
    ...cursorPagination,
    queryKey: messageKeys.history(chatId, parentId),
    queryFn: ({ pageParam: cursor, signal }) =>
      fetchMessagePage(http, chatId, { parentId, cursor, limit: HISTORY_PAGE_SIZE }, signal),
    select: listVisibleMessages,
    // Structural sharing compares by index, so one insertion would copy every later message.
    structuralSharing: false,
    refetchOnMount: 'always',
    refetchOnWindowFocus: false,
    refetchInterval: ({ state }) => (hasFailedCatchUp(state) ? CATCH_UP_RETRY_MS : false),
    // A selfie room must leave nothing on the device.
    meta: { offlineCache: kind === 'selfie' ? undefined : 'recent' },
  });
  useGapCatchUp(chatId, history.data?.at(-1));

  // Declared after the query, so that the query has lost this observer when the cleanup runs.
  useEffect(() => {
    const queryKey = messageKeys.history(chatId, parentId);
    return () => cache.dropOlderPages({ queryKey, type: 'inactive' });
  }, [cache, chatId, parentId]);

  return history;
}
