import { getChatPermissions, type Chat } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useChat } from '../../messages';
import { openUserSheet } from '../../profile';
import { MemberList } from '../components/MemberList';
import { MemberManagement } from '../components/MemberManagement';
import { SuccessorPicker } from '../components/SuccessorPicker';

export function MembersScreen({ route }: ScreenProps<'Members'>): ReactElement {
  const { t } = useTranslation('chats');
  const { chatId, handover } = route.params;
  const chatQuery = useChat(chatId);

  function renderMembers(chat: Chat): ReactElement {
    if (handover) return <SuccessorPicker chatId={chatId} handover={handover} />;
    if (getChatPermissions(chat).canManageChat) return <MemberManagement chat={chat} />;
    return (
      <MemberList
        chatId={chatId}
        canSelectSelf={false}
        onSelect={member => openUserSheet(member.user, chatId)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(handover ? 'handover.title' : 'members.title')}
        subtitle={chatQuery.data?.name}
      />
      <QueryView query={chatQuery}>{renderMembers}</QueryView>
    </Screen>
  );
}
