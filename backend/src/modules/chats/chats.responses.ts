import type { Chat, ChatSummary } from '@samesky/contract';

import { toPublicUser } from '../accounts/accounts.responses';
import type { ChatAccess } from './chatAccess.repository';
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

export function toChat(chat: ChatView, { role, post }: Pick<ChatAccess, 'role' | 'post'>): Chat {
  return {
    ...toChatSummary(chat),
    name: chat.partner?.username ?? chat.name,
    kind: chat.kind,
    privacy: chat.privacy,
    inviteToken: chat.privacy === 'public' || role === 'admin' ? chat.inviteToken : null,
    lat: chat.lat,
    lng: chat.lng,
    lastActivityAt: chat.lastActivityAt.toISOString(),
    messages24h: chat.messages24h,
    createdBy: chat.createdBy,
    role,
    lastReadSequence: chat.lastReadSequence,
    isMuted: chat.isMuted,
    partner: chat.partner && toPublicUser(chat.partner),
    post,
  };
}
