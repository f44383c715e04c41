import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { queryKeys } from '../../../shared/api/queryKeys';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useHttp } from '../../../shared/session/AccountContext';
import { useNotificationPrompt } from '../../notifications';
import { acceptDmRequest, declineDmRequest } from '../services/dmRequestService';

/** Takes a request's id, and opens the DM. */
export function useAcceptDmRequest(): UseMutationResult<string, Error, string> {
  const http = useHttp();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const promptForNotifications = useNotificationPrompt();
  return useMutation({
    mutationFn: requestId => acceptDmRequest(http, requestId),
    onSuccess(chatId) {
      if (navigation.isFocused()) navigation.navigate('Chat', { chatId });
      promptForNotifications();
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.dmRequests() }),
  });
}

export function useDeclineDmRequest(): UseMutationResult<void, Error, string> {
  const http = useHttp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: requestId => declineDmRequest(http, requestId),
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.dmRequests() }),
  });
}
