import type { InvitePreview } from '@samesky/contract';

import { toChannelSummary } from '../channels/channels.responses';
import { toChatSummary } from '../chats/chats.responses';
import type { InvitedChannel, InvitedChat } from './invites.repository';

export function toChatInvitePreview(chat: InvitedChat): InvitePreview {
  return { ...toChatSummary(chat), kind: 'chat', privacy: chat.privacy, isJoined: chat.isJoined };
}

export function toChannelInvitePreview(channel: InvitedChannel): InvitePreview {
  return {
    ...toChannelSummary(channel),
    kind: 'channel',
    memberCount: channel.followerCount,
    privacy: channel.privacy,
    isJoined: channel.isJoined,
  };
}
