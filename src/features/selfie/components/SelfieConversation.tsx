import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryView } from '../../../shared/components/QueryView';
import { ConversationView, useChat } from '../../messages';

export function SelfieConversation({ chatId }: { chatId: string }): ReactElement {
  const { t } = useTranslation('selfie');
  const chatQuery = useChat(chatId);
  const greeting = (
    <EmptyState icon="waving-hand" title={t('room.greeting')} message={t('room.greetingMessage')} />
  );
  return (
    <QueryView query={chatQuery}>
      {chat => <ConversationView chat={chat} emptyState={greeting} />}
    </QueryView>
  );
}
