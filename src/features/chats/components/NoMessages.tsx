import { getChatPermissions, type Chat } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';

export function NoMessages({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useAppNavigation();
  if (chat.partner) {
    const message = chat.isBlocked
      ? undefined
      : t('chat.emptyDirect', { username: chat.partner.username });
    return <EmptyState icon="waving-hand" title={t('chat.emptyTitle')} message={message} />;
  }

  const { canPostMessage } = getChatPermissions(chat);
  return (
    <EmptyState
      icon={chat.type === 'interview' ? 'mic' : 'forum'}
      title={t('chat.emptyTitle')}
      message={t(canPostMessage ? 'chat.emptyGroup' : 'chat.emptyReadOnly')}
    >
      {chat.role !== null && chat.inviteToken !== null && (
        <Button
          label={t('chat.invite')}
          icon="person-add"
          variant="secondary"
          size="medium"
          onPress={() => navigation.navigate('ChatSettings', { chatId: chat.id })}
        />
      )}
    </EmptyState>
  );
}
