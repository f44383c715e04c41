import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { useJoinChat } from '../hooks/useChatMutations';

export function JoinButton({ chatId }: { chatId: string }): ReactElement {
  const { t } = useTranslation('chats');
  const mutation = useJoinChat();
  return (
    <Button
      label={t('chat.join')}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate({ chatId })}
    />
  );
}
