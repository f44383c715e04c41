import type { SocketServer } from './socketServer';

const CHAT_VIEWER_PREFIX = 'chat-viewers:';

/** All devices of a user. */
export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

/** The connected members of a chat. */
export function getChatMemberRoom(chatId: string): string {
  return `chat-members:${chatId}`;
}

/** Sockets that sent `chat.subscribe`: readers of a post discussion or of a public chat. */
export function getChatViewerRoom(chatId: string): string {
  return CHAT_VIEWER_PREFIX + chatId;
}

export function listViewedChatIds(rooms: Set<string>): string[] {
  return [...rooms]
    .filter(room => room.startsWith(CHAT_VIEWER_PREFIX))
    .map(room => room.slice(CHAT_VIEWER_PREFIX.length));
}

/** Everyone who receives a chat's events. A socket in both rooms receives an event once. */
export function getChatRooms(chatId: string): string[] {
  return [getChatMemberRoom(chatId), getChatViewerRoom(chatId)];
}

/** The connected followers of a channel, and its owner. */
export function getChannelFollowerRoom(channelId: string): string {
  return `channel-followers:${channelId}`;
}

/** Sockets that sent `channel.subscribe`. */
export function getChannelViewerRoom(channelId: string): string {
  return `channel-viewers:${channelId}`;
}

export function getChannelRooms(channelId: string): string[] {
  return [getChannelFollowerRoom(channelId), getChannelViewerRoom(channelId)];
}

/**
 * Sockets that have subscribed to any discussion of a channel. Nothing is sent to this room. It
 * finds the sockets to unsubscribe when access to the channel ends, whatever the number of posts.
 */
export function getChannelDiscussionRoom(channelId: string): string {
  return `channel-discussions:${channelId}`;
}

// The Redis adapter applies the operations below only after a round trip, even to this instance's
// own sockets. Each is applied locally first, so that it precedes the next local broadcast.

export function addUserToRoom(io: SocketServer, userId: string, room: string): void {
  io.local.in(getUserRoom(userId)).socketsJoin(room);
  io.in(getUserRoom(userId)).socketsJoin(room);
}

export function removeUserFromRooms(io: SocketServer, userId: string, rooms: string[]): void {
  io.local.in(getUserRoom(userId)).socketsLeave(rooms);
  io.in(getUserRoom(userId)).socketsLeave(rooms);
}

export function clearRooms(io: SocketServer, rooms: string[]): void {
  io.local.in(rooms).socketsLeave(rooms);
  io.in(rooms).socketsLeave(rooms);
}

export function disconnectRoom(io: SocketServer, room: string): void {
  io.local.in(room).disconnectSockets(true);
  io.in(room).disconnectSockets(true);
}
