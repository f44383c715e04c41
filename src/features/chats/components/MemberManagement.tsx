import type { Chat, Membership } from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '../../../shared/components/FilterChips';
import { BanList } from '../../moderation';
import { openUserSheet } from '../../profile';
import { useMemberRemoval } from '../hooks/useMemberRemoval';
import { useRoleChange } from '../hooks/useRoleChange';
import { MemberList } from './MemberList';
import { MemberSheet } from './MemberSheet';

/** An admin's view of the members, and of the users who are banned. */
export function MemberManagement({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('chats');
  const [section, setSection] = useState<'members' | 'bans'>('members');
  const [selectedMember, setSelectedMember] = useState<Membership | null>(null);
  const requestRoleChange = useRoleChange(chat.id);
  const requestRemoval = useMemberRemoval(chat);
  return (
    <>
      <FilterChips
        options={[
          { value: 'members', label: t('members.title') },
          { value: 'bans', label: t('members.banned') },
        ]}
        value={section}
        onChange={setSection}
      />
      {section === 'members' ? (
        <MemberList chatId={chat.id} canSelectSelf onSelect={setSelectedMember} />
      ) : (
        <BanList
          scope={{ kind: 'chat', id: chat.id }}
          onSelect={user => openUserSheet(user, chat.id)}
        />
      )}
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          chatType={chat.type}
          onChangeRole={role => requestRoleChange({ user: selectedMember.user, role })}
          onRemove={kind => requestRemoval({ user: selectedMember.user, kind })}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </>
  );
}
