import { roleSchema, type ChatType, type Membership, type Role } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionRow } from '../../../shared/components/ActionRow';
import { OptionGroup } from '../../../shared/components/OptionGroup';
import { Sheet } from '../../../shared/components/Sheet';
import { useCurrentUser } from '../../../shared/session/useSession';
import { openUserSheet } from '../../profile';
import type { RemovalKind } from '../hooks/useMemberRemoval';
import { ROLE_ICONS } from './chatIcons';

interface MemberSheetProps {
  member: Membership;
  chatType: ChatType;
  onChangeRole(role: Role): void;
  onRemove(kind: RemovalKind): void;
  onClose(): void;
}

/** An admin's actions on one member. Each of them closes the sheet. */
export function MemberSheet({
  member,
  chatType,
  onChangeRole,
  onRemove,
  onClose,
}: MemberSheetProps): ReactElement {
  const { t } = useTranslation('chats');
  const isSelf = useCurrentUser().id === member.userId;

  function selectRole(role: Role): void {
    onClose();
    if (role !== member.role) onChangeRole(role);
  }

  function selectRemoval(kind: RemovalKind): void {
    onClose();
    onRemove(kind);
  }

  function openProfile(): void {
    onClose();
    openUserSheet(member.user, member.chatId);
  }

  return (
    <Sheet title={member.user.username} onClose={onClose}>
      <View className="px-3 pb-2">
        <OptionGroup
          label={t('role.label')}
          options={roleSchema.options.map(role => ({
            value: role,
            icon: ROLE_ICONS[role],
            title: t(`role.${role}`),
            description: t(`role.${chatType}.${role}`),
          }))}
          value={member.role}
          onChange={selectRole}
        />
      </View>
      {!isSelf && (
        <>
          <ActionRow icon="person" title={t('members.profile')} opensScreen onPress={openProfile} />
          <ActionRow
            icon="person-remove"
            title={t('removal.remove.action')}
            isDestructive
            onPress={() => selectRemoval('remove')}
          />
          <ActionRow
            icon="block"
            title={t('removal.ban.action')}
            isDestructive
            onPress={() => selectRemoval('ban')}
          />
        </>
      )}
    </Sheet>
  );
}
