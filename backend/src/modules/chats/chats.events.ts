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
import type { ChatRecord } from './chats.repository';

const MEMBER_COUNT_STEP = 100;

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

export function announceChatUpdate(io: SocketServer, chatId: string): void {
  io.to(getChatRooms(chatId)).emit('chat.updated', { chatId });
}

/**
 * Above `MEMBER_COUNT_STEP` members, only its multiples are announced: telling every member of
 * every join would cost a number of frames that is quadratic in the member count.
 */
export function announceMemberCount(io: SocketServer, chatId: string, memberCount: number): void {
  if (memberCount > MEMBER_COUNT_STEP && memberCount % MEMBER_COUNT_STEP !== 0) return;
  io.to(getChatRooms(chatId)).emit('members.changed', { chatId, memberCount });
}

export function announceRoleChange(io: SocketServer, chat: ChatRecord, userId: string): void {
  const { id: chatId, memberCount } = chat;
  io.to(getChatMemberRoom(chatId)).emit('members.changed', { chatId, memberCount });
  // Everyone who reads an interview sees its speakers.
  if (chat.type === 'interview') announceChatUpdate(io, chatId);
  else io.to(getUserRoom(userId)).emit('chat.updated', { chatId });
}

export function announceChatDeletion(io: SocketServer, chatId: string): void {
  io.to(getChatRooms(chatId)).emit('chat.closed', { chatId, reason: 'deleted' });
  clearRooms(io, getChatRooms(chatId));
}
