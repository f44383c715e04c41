import type { Message } from '@samesky/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../../shared/components/Dialog';
import { useHttp } from '../../../shared/session/AccountContext';
import { deleteMessage } from '../services/messageService';
import { isStoredMessage, type ListedMessage } from '../store/outboxEntry';
import { useMessaging } from './useMessaging';

/** The returned function asks first, then deletes a stored message or discards an unsent one. */
export function useDeleteMessage(): (message: ListedMessage) => Promise<void> {
  const { t } = useTranslation(['messages', 'common']);
  const http = useHttp();
  const { cache, outbox } = useMessaging();
  const { mutate: deleteStoredMessage } = useMutation({
    mutationFn: (message: Message) => deleteMessage(http, message.id),
    onSuccess: (_response, message) => cache.markMessageDeleted(message.chatId, message.id),
  });

  return async function confirmDeletion(message) {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: t(isStoredMessage(message) ? 'deletion.storedMessage' : 'deletion.unsentMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (isStoredMessage(message)) deleteStoredMessage(message);
    else await outbox.getState().removeEntry(message.clientMessageId);
  };
}
