import type { Chat } from '@samesky/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../../shared/api/apiError';
import { requestConfirmation } from '../../../shared/components/Dialog';
import { showErrorToast } from '../../../shared/components/Toast';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useHttp } from '../../../shared/session/AccountContext';
import { useCurrentUser } from '../../../shared/session/useSession';
import { deleteChat } from '../services/chatService';
import { removeMember } from '../services/memberService';
import { useChatClosure } from './useChatClosure';

interface ChatExit {
  /** The last admin is offered the picker for a successor, or deletion if nobody else is left. */
  confirmLeave(): Promise<void>;
  confirmDeletion(): Promise<void>;
}

export function useChatExit(chat: Chat): ChatExit {
  const { t } = useTranslation('chats');
  const http = useHttp();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const closeChat = useChatClosure();
  const { id: chatId, name } = chat;

  const deletion = useMutation({
    mutationFn: () => deleteChat(http, chatId),
    onSuccess: () => closeChat(chatId, 'deleted'),
  });
  const departure = useMutation({
    mutationFn: () => removeMember(http, chatId, user.id),
    onSuccess: () => closeChat(chatId, 'left'),
    onError(error) {
      if (hasErrorCode(error, 'LAST_ADMIN'))
        navigation.push('Members', { chatId, handover: 'leave' });
      else showErrorToast(error);
    },
    meta: { showsOwnError: true },
  });

  async function confirmDeletion(message: string = t('deletion.message')): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title', { name }),
      message,
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  async function confirmLeave(): Promise<void> {
    if (chat.memberCount === 1) return confirmDeletion(t('deletion.onlyMember'));
    const isConfirmed = await requestConfirmation({
      title: t('leave.title', { name }),
      message: t(`leave.${chat.privacy}`),
      confirmLabel: t('leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) departure.mutate();
  }

  return { confirmLeave, confirmDeletion };
}
