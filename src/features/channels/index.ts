// Scaffold: the agreed exports of this feature. Replace each with a re-export of its implementation.
import type { Channel, ChannelListItem } from '@samesky/contract';
import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

/** All owned and followed channels, kept live and cached offline. */
export function useChannelList(): UseQueryResult<ChannelListItem[]> {
  return useQuery({ queryKey: ['channelList'], queryFn: () => [] });
}
/** Updates queryKeys.channel and invalidates channelList, discover, suggestions and profiles. */
export function useFollowChannel(): UseMutationResult<
  Channel,
  Error,
  { channelId: string; inviteToken?: string }
> {
  return useMutation({});
}
export function ChannelEditorScreen(): null {
  return null;
}
export function ChannelScreen(): null {
  return null;
}
export function ChannelSettingsScreen(): null {
  return null;
}
export function FollowersScreen(): null {
  return null;
}
export function PostDiscussionScreen(): null {
  return null;
}
export function PostEditorScreen(): null {
  return null;
}
export function useChannelEvents(): void {}
