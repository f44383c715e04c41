import type { Channel, PublicUser } from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../shared/components/ActionRow';
import { Avatar } from '../../../shared/components/Avatar';
import { Button } from '../../../shared/components/Button';
import { requestConfirmation } from '../../../shared/components/Dialog';
import { EmptyState } from '../../../shared/components/EmptyState';
import { IconButton } from '../../../shared/components/IconButton';
import { ListRow } from '../../../shared/components/ListRow';
import { PagedList } from '../../../shared/components/PagedList';
import { Sheet } from '../../../shared/components/Sheet';
import { showToast } from '../../../shared/components/Toast';
import { useTimeFormatter } from '../../../shared/format/timeFormatter';
import { useOfferNewInviteLink } from '../../invites';
import { openUserSheet } from '../../profile';
import { useChannelSharing } from '../hooks/useChannelSharing';
import { useFollowers, useRemoveFollower } from '../hooks/useFollowers';

const REMOVAL_OPTIONS = [
  { action: 'remove', icon: 'person-remove' },
  { action: 'ban', icon: 'block' },
] as const;

export function FollowerList({ channel }: { channel: Channel }): ReactElement {
  const { t } = useTranslation('channels');
  const { formatDate } = useTimeFormatter();
  const followersQuery = useFollowers(channel.id);
  const removal = useRemoveFollower(channel.id);
  const shareChannel = useChannelSharing(channel);
  const offerNewInviteLink = useOfferNewInviteLink({ kind: 'channel', id: channel.id });
  const [selectedUser, setSelectedUser] = useState<PublicUser | null>(null);

  async function confirmRemoval(
    { id, username }: PublicUser,
    action: 'remove' | 'ban',
  ): Promise<void> {
    setSelectedUser(null);
    const isConfirmed = await requestConfirmation({
      title: t(`followers.${action}.title`, { username }),
      message: t(`followers.${action}.message`),
      confirmLabel: t(`followers.${action}.action`),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    removal.mutate(
      { userId: id, shouldBan: action === 'ban' },
      {
        onSuccess() {
          showToast(t(`followers.${action}.done`, { username }));
          if (channel.privacy === 'private') void offerNewInviteLink();
        },
      },
    );
  }

  return (
    <>
      <PagedList
        query={followersQuery}
        keyExtractor={follower => follower.userId}
        renderItem={({ item: { user, createdAt } }) => (
          <ListRow
            leading={<Avatar user={user} size={44} />}
            title={user.username}
            subtitle={t('followers.since', { date: formatDate(createdAt) })}
            onPress={() => openUserSheet(user)}
            trailing={
              <IconButton
                icon="more-horiz"
                tone="muted"
                accessibilityLabel={t('followers.manage', { username: user.username })}
                onPress={() => setSelectedUser(user)}
              />
            }
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="group"
            title={t('followers.emptyTitle')}
            message={t('followers.emptyMessage')}
          >
            {shareChannel && (
              <Button
                label={t('channel.share')}
                icon="ios-share"
                size="medium"
                onPress={shareChannel}
              />
            )}
          </EmptyState>
        }
      />
      {selectedUser && (
        <Sheet title={selectedUser.username} onClose={() => setSelectedUser(null)}>
          {REMOVAL_OPTIONS.map(({ action, icon }) => (
            <ActionRow
              key={action}
              icon={icon}
              title={t(`followers.${action}.action`)}
              description={t(`followers.${action}.description`)}
              isDestructive
              onPress={() => confirmRemoval(selectedUser, action)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
