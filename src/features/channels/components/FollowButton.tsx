import type { Channel } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { useFollowChannel, useUnfollowChannel } from '../hooks/useFollowMutations';

export function FollowButton({ channel }: { channel: Channel }): ReactElement {
  const { t } = useTranslation('channels');
  const follow = useFollowChannel();
  const unfollow = useUnfollowChannel(channel);
  const isFollowing = channel.role === 'follower';

  return (
    <Button
      label={t(isFollowing ? 'channel.unfollow' : 'channel.follow')}
      variant={isFollowing ? 'secondary' : 'primary'}
      size="medium"
      isLoading={follow.isPending || unfollow.isPending}
      onPress={
        isFollowing ? unfollow.requestUnfollow : () => follow.mutate({ channelId: channel.id })
      }
      className="min-w-32"
    />
  );
}
