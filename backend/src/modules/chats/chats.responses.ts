import type { Chat, ChatListItem, ChatSummary } from '@samesky/contract';

import { toPublicUser } from '../accounts/accounts.responses';
import { getVisibleInviteToken } from '../invites/inviteRules';
import type { ChatAccess } from './chatAccess.repository';
import type { ChatListRecord } from './chatList.repository';
import type { ChatRecord, ChatView } from './chats.repository';

export function toChatSummary({
  id,
  name,
  type,
  topicLabels,
  memberCount,
}: ChatRecord): ChatSummary {
  return { id, name, type, topicLabels, memberCount };
}

export function toChat(
  chat: ChatView,
  { role, isBlocked, post }: Pick<ChatAccess, 'role' | 'isBlocked' | 'post'>,
): Chat {
  return {
    ...toChatSummary(chat),
    name: chat.partner?.username ?? chat.name,
    kind: chat.kind,
    privacy: chat.privacy,
    inviteToken: getVisibleInviteToken(chat, role === 'admin'),
    lat: chat.lat,
    lng: chat.lng,
    lastActivityAt: chat.lastActivityAt.toISOString(),
    messages24h: chat.messages24h,
    createdBy: chat.createdBy,
    role,
    lastReadSequence: chat.lastReadSequence,
    isMuted: chat.isMuted,
    partner: chat.partner && toPublicUser(chat.partner),
    isBlocked,
    speakers: chat.speakers.map(toPublicUser),
    post,
  };
}

export function toChatListItem(chat: ChatListRecord): ChatListItem {
  const { role, isBlocked, lastMessage } = chat;
  return {
    ...toChat(chat, { role, isBlocked, post: null }),
    joinedAt: chat.joinedAt.toISOString(),
    lastSequence: chat.lastSequence,
    unreadCount: chat.unreadCount,
    lastMessage: lastMessage && {
      id: lastMessage.id,
      sequence: lastMessage.sequence,
      sender: toPublicUser(lastMessage.sender),
      text: lastMessage.text,
      hasImage: lastMessage.hasImage,
      createdAt: new Date(lastMessage.createdAt).toISOString(),
    },
  };
}
