import type { Message } from '@samesky/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useHttp } from '../../../shared/session/AccountContext';
import { fetchMessage } from '../services/messageService';
import { messageKeys } from '../store/messageKeys';
import { useMessaging } from './useMessaging';

export function useThreadRoot(chatId: string, messageId: string): UseQueryResult<Message> {
  const http = useHttp();
  const { cache } = useMessaging();
  return useQuery({
    queryKey: messageKeys.threadRoot(chatId, messageId),
    queryFn: ({ signal }) => fetchMessage(http, messageId, signal),
    initialData: () => cache.findTopLevelMessage(chatId, messageId),
    refetchOnMount: 'always',
    meta: { offlineCache: 'recent' },
  });
}
