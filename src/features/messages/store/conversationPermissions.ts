import { getChatPermissions, type Chat, type ChatPermissions } from '@samesky/contract';

/** A DM that a block has ended can be read, as a guest reads a chat, and nothing more. */
export function getConversationPermissions(chat: Chat): ChatPermissions {
  return getChatPermissions(chat.isBlocked ? { ...chat, role: null } : chat);
}
