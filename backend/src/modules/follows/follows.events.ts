import type { AppContext } from '../../context';
import {
  addUserToRoom,
  getChannelFollowerRoom,
  getChannelRooms,
  getUserRoom,
  removeUserFromRooms,
} from '../../realtime/rooms';
import type { SocketServer } from '../../realtime/socketServer';
import {
  endDiscussionSubscriptions,
  revokeStaleSubscriptions,
} from '../messages/subscriptions.service';

// Call these after the commit of the change that they announce.

/** Starts the delivery of a channel's events to a new follower or a new channel's owner. */
export function announceFollow(io: SocketServer, userId: string, channelId: string): void {
  addUserToRoom(io, userId, getChannelFollowerRoom(channelId));
  io.to(getUserRoom(userId)).emit('channel.updated', { channelId });
}

/** Ends the delivery of a channel's posts and discussions to one user. */
export async function announceUnfollow(
  context: AppContext,
  userId: string,
  channelId: string,
  reason: 'left' | 'removed',
): Promise<void> {
  removeUserFromRooms(context.io, userId, getChannelRooms(channelId));
  await revokeStaleSubscriptions(context, getUserRoom(userId), reason);
  await endDiscussionSubscriptions(context, userId, channelId);
  // Sent last, because a reader of a public channel answers it by subscribing again.
  context.io.to(getUserRoom(userId)).emit('channel.closed', { channelId, reason });
}
