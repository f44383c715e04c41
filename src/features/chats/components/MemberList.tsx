import { SEARCH_QUERY_MAX_LENGTH, type Membership } from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../shared/components/Avatar';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { PagedList } from '../../../shared/components/PagedList';
import { SearchField } from '../../../shared/components/SearchField';
import { Text } from '../../../shared/components/Text';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { useCurrentUser } from '../../../shared/session/useSession';
import { useMembers } from '../hooks/useMembers';
import { ROLE_ICONS } from './chatIcons';

function MemberRow({ member, onPress }: { member: Membership; onPress?(): void }): ReactElement {
  const { t } = useTranslation('chats');
  const isSelf = useCurrentUser().id === member.userId;
  const role = t(`role.${member.role}`);
  const tone = member.role === 'admin' ? 'primary' : 'muted';
  return (
    <ListRow
      leading={<Avatar user={member.user} size={44} />}
      title={member.user.username}
      footer={
        <View className="flex-row items-center gap-1">
          <Icon name={ROLE_ICONS[member.role]} size={14} tone={tone} />
          <Text variant="meta" tone={tone}>
            {isSelf ? t('members.self', { role }) : role}
          </Text>
        </View>
      }
      onPress={onPress}
    />
  );
}

interface MemberListProps {
  chatId: string;
  canSelectSelf: boolean;
  onSelect(member: Membership): void;
}

/** A search field above the paged members of a chat. */
export function MemberList({ chatId, canSelectSelf, onSelect }: MemberListProps): ReactElement {
  const { t } = useTranslation('chats');
  const user = useCurrentUser();
  const [searchText, setSearchText] = useState('');
  const membersQuery = useMembers(chatId, useDebouncedValue(searchText.trim()));
  return (
    <>
      <View className="px-5 pb-2">
        <SearchField
          value={searchText}
          placeholder={t('members.search')}
          maxLength={SEARCH_QUERY_MAX_LENGTH}
          onChangeText={setSearchText}
        />
      </View>
      <PagedList
        query={membersQuery}
        keyExtractor={member => member.userId}
        renderItem={({ item: member }) => (
          <MemberRow
            member={member}
            onPress={
              canSelectSelf || member.userId !== user.id ? () => onSelect(member) : undefined
            }
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-off"
            title={t('members.noMatches.title')}
            message={t('members.noMatches.message')}
          />
        }
      />
    </>
  );
}
