import type { ClosureReason } from '@samesky/contract';

import {
  addUserToRoom,
  clearRooms,
  getChatMemberRoom,
  getChatRooms,
  getUserRoom,
  removeUserFromRooms,
} from '../../realtime/rooms';
import type { SocketServer } from '../../realtime/socketServer';

// Call these after the commit of the change that they announce.

/** Starts the delivery of a chat's events to a new member. */
export function announceJoin(io: SocketServer, userId: string, chatId: string): void {
  addUserToRoom(io, userId, getChatMemberRoom(chatId));
  io.to(getUserRoom(userId)).emit('chat.joined', { chatId });
}

/** Ends the delivery of a chat's events to one user. */
export function announceDeparture(
  io: SocketServer,
  userId: string,
  chatId: string,
  reason: ClosureReason,
): void {
  removeUserFromRooms(io, userId, getChatRooms(chatId));
  io.to(getUserRoom(userId)).emit('chat.closed', { chatId, reason });
}

export function announceChatDeletion(io: SocketServer, chatId: string): void {
  io.to(getChatRooms(chatId)).emit('chat.closed', { chatId, reason: 'deleted' });
  clearRooms(io, getChatRooms(chatId));
}
