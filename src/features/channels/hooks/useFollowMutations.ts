import type { Channel } from '@samesky/contract';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { queryKeys } from '../../../shared/api/queryKeys';
import { requestConfirmation } from '../../../shared/components/Dialog';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useHttp } from '../../../shared/session/AccountContext';
import { useNotificationPrompt } from '../../notifications';
import {
  evictChannel,
  invalidateChannel,
  invalidateChannelListings,
} from '../services/channelCache';
import { followChannel, setChannelMuted, unfollowChannel } from '../services/followService';

/** Updates `queryKeys.channel`, and invalidates every list that shows the channel. */
export function useFollowChannel(): UseMutationResult<
  Channel,
  Error,
  { channelId: string; inviteToken?: string }
> {
  const http = useHttp();
  const queryClient = useQueryClient();
  const promptForNotifications = useNotificationPrompt();

  return useMutation({
    mutationFn: ({ channelId, inviteToken }) => followChannel(http, channelId, inviteToken),
    onSuccess(channel) {
      queryClient.setQueryData(queryKeys.channel(channel.id), channel);
      // The user's role in each discussion changes with the follow.
      void invalidateChannel(queryClient, channel.id);
      invalidateChannelListings(queryClient);
      promptForNotifications();
    },
  });
}

/** Asks first if the channel is private, and then leaves its screens. */
export function useUnfollowChannel({ id, privacy }: Channel): {
  isPending: boolean;
  requestUnfollow(): Promise<void>;
} {
  const { t } = useTranslation('channels');
  const http = useHttp();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => unfollowChannel(http, id),
    async onSuccess() {
      invalidateChannelListings(queryClient);
      if (privacy === 'public') {
        await invalidateChannel(queryClient, id);
      } else {
        navigation.popToTop();
        evictChannel(queryClient, id);
      }
    },
  });

  async function requestUnfollow(): Promise<void> {
    const isConfirmed =
      privacy === 'public' ||
      (await requestConfirmation({
        title: t('unfollowPrivate.title'),
        message: t('unfollowPrivate.message'),
        confirmLabel: t('channel.unfollow'),
        isDestructive: true,
      }));
    if (isConfirmed) mutate();
  }

  return { isPending, requestUnfollow };
}

export function useMuteChannel(channelId: string): UseMutationResult<Channel, Error, boolean> {
  const http = useHttp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: isMuted => setChannelMuted(http, channelId, isMuted),
    scope: { id: `muteChannel:${channelId}` },
    onSuccess(channel) {
      queryClient.setQueryData(queryKeys.channel(channelId), channel);
    },
  });
}
