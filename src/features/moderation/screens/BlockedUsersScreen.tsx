import type { PublicUser } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../shared/components/Avatar';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListRow } from '../../../shared/components/ListRow';
import { PagedList } from '../../../shared/components/PagedList';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useBlockActions, useBlockedUsers } from '../hooks/useBlocks';

function UnblockButton({ user }: { user: PublicUser }): ReactElement {
  const { t } = useTranslation('moderation');
  const { unblockUser, isPending } = useBlockActions(user);
  return (
    <Button
      label={t('blockedUsers.unblock')}
      accessibilityLabel={t('blockedUsers.unblockUser', { username: user.username })}
      variant="secondary"
      size="small"
      isLoading={isPending}
      onPress={unblockUser}
    />
  );
}

function renderBlockedUser({ item: user }: { item: PublicUser }): ReactElement {
  return (
    <ListRow
      leading={<Avatar user={user} size={44} />}
      title={user.username}
      trailing={<UnblockButton user={user} />}
    />
  );
}

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const blockedUsers = useBlockedUsers();
  return (
    <Screen>
      <ScreenHeader title={t('blockedUsers.title')} />
      <PagedList
        query={blockedUsers}
        keyExtractor={user => user.id}
        renderItem={renderBlockedUser}
        ListEmptyComponent={
          <EmptyState
            icon="block"
            title={t('blockedUsers.emptyTitle')}
            message={t('blockedUsers.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
