import type { Channel, CreateChannelRequest } from '@samesky/contract';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { queryKeys } from '../../../shared/api/queryKeys';
import { useHttp } from '../../../shared/session/AccountContext';
import { evictChannel, invalidateChannelListings } from '../services/channelCache';
import { createChannel, deleteChannel, updateChannel } from '../services/channelService';

/** Creates a channel, or with `channelId` updates that channel. */
export function useSaveChannel(
  channelId?: string,
): UseMutationResult<Channel, Error, CreateChannelRequest> {
  const http = useHttp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: request =>
      channelId ? updateChannel(http, channelId, request) : createChannel(http, request),
    meta: { showsOwnError: true },
    onSuccess(channel) {
      queryClient.setQueryData(queryKeys.channel(channel.id), channel);
      invalidateChannelListings(queryClient);
    },
  });
}

/** `onDeleted` runs even if `channel.closed` arrives first and unmounts the caller. */
export function useDeleteChannel(onDeleted: () => void): UseMutationResult<void, Error, string> {
  const http = useHttp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: channelId => deleteChannel(http, channelId),
    onSuccess(_result, channelId) {
      onDeleted();
      evictChannel(queryClient, channelId);
      invalidateChannelListings(queryClient);
    },
  });
}
