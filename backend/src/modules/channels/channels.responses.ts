import {
  getPostPreview,
  type Channel,
  type ChannelListItem,
  type ChannelSummary,
} from '@samesky/contract';

import { toPublicUser } from '../accounts/accounts.responses';
import { getThumbnailUrl } from '../images/images.responses';
import { getVisibleInviteToken } from '../invites/inviteRules';
import type { ChannelListView, ChannelRecord, ChannelView } from './channels.repository';

export function toChannelSummary(channel: ChannelRecord): ChannelSummary {
  return {
    id: channel.id,
    name: channel.name,
    description: channel.description,
    tag: channel.tag,
    imageUrl: channel.imageId && getThumbnailUrl(channel.imageId),
    followerCount: channel.followerCount,
  };
}

export function toChannel(channel: ChannelView): Channel {
  return {
    ...toChannelSummary(channel),
    ownerId: channel.ownerId,
    owner: toPublicUser(channel.owner),
    privacy: channel.privacy,
    inviteToken: getVisibleInviteToken(channel, channel.role === 'owner'),
    lat: channel.lat,
    lng: channel.lng,
    createdAt: channel.createdAt.toISOString(),
    role: channel.role,
    isMuted: channel.isMuted,
    pinnedPostId: channel.pinnedPostId,
  };
}

export function toChannelListItem(channel: ChannelListView): ChannelListItem {
  const { lastPost } = channel;
  return {
    ...toChannel(channel),
    unreadCount: channel.unreadCount,
    lastActivityAt: channel.lastActivityAt.toISOString(),
    lastPost: lastPost && { ...lastPost, text: getPostPreview(lastPost.text) },
  };
}
