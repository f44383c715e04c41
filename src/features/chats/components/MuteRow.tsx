import type { Chat } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../../shared/components/SwitchRow';
import { useMuteChat } from '../hooks/useChatMutations';

export function MuteRow({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('chats');
  const mutation = useMuteChat(chat.id);
  return (
    <SwitchRow
      icon="notifications-off"
      title={t('mute.title')}
      description={t('mute.description')}
      value={mutation.isPending ? mutation.variables : chat.isMuted}
      onChange={mutation.mutate}
    />
  );
}
