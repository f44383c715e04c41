import type { PublicUser } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../shared/components/Avatar';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListRow } from '../../../shared/components/ListRow';
import { PagedList } from '../../../shared/components/PagedList';
import { useBannedUsers, useLiftBan } from '../hooks/useBans';
import type { BanScope } from '../services/banService';

interface BanListProps {
  scope: BanScope;
  onSelect(user: PublicUser): void;
}

export function BanList({ scope, onSelect }: BanListProps): ReactElement {
  const { t } = useTranslation('moderation');
  const bannedUsersQuery = useBannedUsers(scope);
  const mutation = useLiftBan(scope);
  return (
    <PagedList
      query={bannedUsersQuery}
      keyExtractor={user => user.id}
      renderItem={({ item: user }) => (
        <ListRow
          leading={<Avatar user={user} size={44} />}
          title={user.username}
          onPress={() => onSelect(user)}
          trailing={
            <Button
              label={t('bans.lift')}
              accessibilityLabel={t('bans.liftLabel', { username: user.username })}
              variant="secondary"
              size="small"
              isLoading={mutation.isPending && mutation.variables.id === user.id}
              onPress={() => mutation.mutate(user)}
            />
          }
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="verified-user"
          title={t('bans.empty.title')}
          message={t('bans.empty.message')}
        />
      }
    />
  );
}
