import type { PublicUser } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../shared/components/Avatar';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListRow } from '../../../shared/components/ListRow';
import { PagedList } from '../../../shared/components/PagedList';
import { showToast } from '../../../shared/components/Toast';
import { openUserSheet } from '../../profile';
import { useBannedUsers, useLiftBan } from '../hooks/useFollowers';

export function BannedUserList({ channelId }: { channelId: string }): ReactElement {
  const { t } = useTranslation('channels');
  const bannedUsersQuery = useBannedUsers(channelId);
  const banLifting = useLiftBan(channelId);

  function liftBan({ id, username }: PublicUser): void {
    banLifting.mutate(id, { onSuccess: () => showToast(t('followers.banLifted', { username })) });
  }

  return (
    <PagedList
      query={bannedUsersQuery}
      keyExtractor={user => user.id}
      renderItem={({ item: user }) => (
        <ListRow
          leading={<Avatar user={user} size={44} />}
          title={user.username}
          onPress={() => openUserSheet(user)}
          trailing={
            <Button
              label={t('followers.liftBan')}
              accessibilityLabel={t('followers.liftBanLabel', { username: user.username })}
              variant="secondary"
              size="small"
              isLoading={banLifting.isPending && banLifting.variables === user.id}
              onPress={() => liftBan(user)}
            />
          }
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="block"
          title={t('followers.noBansTitle')}
          message={t('followers.noBansMessage')}
        />
      }
    />
  );
}
