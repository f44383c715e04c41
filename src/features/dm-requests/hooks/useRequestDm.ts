import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import type { PublicUser } from '@samesky/contract';
import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../shared/components/Toast';
import { useHttp } from '../../../shared/session/AccountContext';
import { useNotificationPrompt } from '../../notifications';
import { sendDmRequest } from '../services/dmRequestService';

/**
 * The returned function sends a request and shows a toast, or opens the DM if it exists. It
 * survives the caller's unmounting.
 */
export function useRequestDm(): (user: PublicUser) => void {
  const { t } = useTranslation('dmRequests');
  const http = useHttp();
  const rootNavigation = useContext(NavigationContainerRefContext);
  const promptForNotifications = useNotificationPrompt();

  /** `navigate` would replace an open group chat, and going back would then skip it. */
  function openDm(chatId: string): void {
    const currentRoute = rootNavigation?.getCurrentRoute();
    if (currentRoute?.name === 'Chat' && isEqual(currentRoute.params, { chatId })) return;
    rootNavigation?.dispatch(StackActions.push('Chat', { chatId }));
  }

  const { mutate } = useMutation({
    mutationFn: (user: PublicUser) => sendDmRequest(http, user.id),
    onSuccess({ chatId }, { username }) {
      if (chatId) {
        openDm(chatId);
        return;
      }
      showToast(t('sent', { username }));
      promptForNotifications();
    },
  });
  return mutate;
}
