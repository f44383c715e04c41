import type { Chat, CreateChatRequest, UpdateChatRequest } from '@samesky/contract';
import {
  useMutation,
  useQueryClient,
  type MutationMeta,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { queryKeys } from '../../../shared/api/queryKeys';
import { useHttp } from '../../../shared/session/AccountContext';
import { invalidateChatListings } from '../services/chatCache';
import { createChat, joinChat, setChatMuted, updateChat } from '../services/chatService';

type ChatMutation<Variables> = UseMutationResult<Chat, Error, Variables>;

/** Caches the chat that `sendRequest` resolves to, and refreshes the lists that show it. */
function useChatMutation<Variables>(
  sendRequest: (http: AxiosInstance, variables: Variables) => Promise<Chat>,
  meta?: MutationMeta,
): ChatMutation<Variables> {
  const http = useHttp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => sendRequest(http, variables),
    onSuccess(chat) {
      queryClient.setQueryData(queryKeys.chat(chat.id), chat);
      invalidateChatListings(queryClient);
    },
    meta,
  });
}

export function useCreateChat(): ChatMutation<CreateChatRequest> {
  return useChatMutation(createChat, { showsOwnError: true });
}

export function useUpdateChat(chatId: string): ChatMutation<UpdateChatRequest> {
  return useChatMutation((http, changes) => updateChat(http, chatId, changes), {
    showsOwnError: true,
  });
}

export function useJoinChat(): ChatMutation<{ chatId: string; inviteToken?: string }> {
  return useChatMutation((http, { chatId, inviteToken }) => joinChat(http, chatId, inviteToken));
}

export function useMuteChat(chatId: string): ChatMutation<boolean> {
  return useChatMutation((http, isMuted) => setChatMuted(http, chatId, isMuted));
}
