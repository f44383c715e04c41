import type { Chat } from '@samesky/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../shared/components/EmptyState';
import { useMessages } from '../hooks/useMessages';
import { useReadCursor } from '../hooks/useReadCursor';
import { useUnreadDivider } from '../hooks/useUnreadDivider';
import { getConversationPermissions } from '../store/conversationPermissions';
import { ConversationLayout } from './ConversationLayout';

interface ConversationViewProps {
  /** Must keep its `id` while the view is mounted. */
  chat: Chat;
  placeholder?: string;
  /** Replaces the composer while `chat.role` is null. */
  guestBar?: ReactNode;
  emptyState?: ReactNode;
}

/**
 * The list and composer of any chat kind. It fills the `Screen` below its header, follows the
 * keyboard, subscribes when needed and marks messages read. The screen handles `chat.closed`.
 */
export function ConversationView({
  chat,
  placeholder,
  guestBar,
  emptyState,
}: ConversationViewProps): ReactElement {
  const { t } = useTranslation('messages');
  const { history, messages } = useMessages(chat, null);
  const unreadDivider = useUnreadDivider(chat, history);
  useReadCursor(chat, history.data?.at(-1));
  const { canPostMessage } = getConversationPermissions(chat);

  return (
    <ConversationLayout
      chat={chat}
      history={history}
      messages={messages}
      unreadDivider={unreadDivider}
      placeholder={placeholder ?? t('composer.message')}
      guestBar={guestBar}
      emptyState={
        emptyState ?? (
          <EmptyState
            icon="waving-hand"
            title={t('empty.title')}
            message={t(canPostMessage ? 'empty.writerMessage' : 'empty.readerMessage')}
          />
        )
      }
    />
  );
}
