import type { SelfieQueueEntry } from '@samesky/contract';

import { getUserRoom } from '../../realtime/rooms';
import type { SocketServer } from '../../realtime/socketServer';
import { announceChatDeletion, announceJoin } from '../chats/chats.events';

// Call these after the commit of the change that they announce.

/** Tells the owner of `entry` about their match. Does nothing for a waiting entry. */
export function announceMatch(io: SocketServer, entry: SelfieQueueEntry): void {
  const { userId, matchedChatId: chatId, partner } = entry;
  if (!chatId || !partner) return;
  announceJoin(io, userId, chatId);
  io.to(getUserRoom(userId)).emit('selfie.matched', { chatId, partner });
}

export function announceMatchEnd(io: SocketServer, chatId: string, userIds: string[]): void {
  io.to(userIds.map(getUserRoom)).emit('selfie.ended', { chatId });
  announceChatDeletion(io, chatId);
}

export function announceExpiry(io: SocketServer, userId: string): void {
  io.to(getUserRoom(userId)).emit('selfie.expired', {});
}
