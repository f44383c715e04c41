import type { AppContext } from '../../context';
import {
  clearRooms,
  getChannelDiscussionRoom,
  getChannelFollowerRoom,
  getChannelRooms,
  getChannelViewerRoom,
} from '../../realtime/rooms';
import type { SocketServer } from '../../realtime/socketServer';
import { revokeStaleSubscriptions } from '../messages/subscriptions.service';

// Call these after the commit of the change that they announce.

export function announceChannelUpdate(io: SocketServer, channelId: string): void {
  io.to(getChannelRooms(channelId)).emit('channel.updated', { channelId });
}

/** Ends the delivery of a channel's posts and discussions to readers who do not follow it. */
export async function closeChannelToNonFollowers(
  context: AppContext,
  channelId: string,
): Promise<void> {
  const viewerRoom = getChannelViewerRoom(channelId);
  const nonFollowers = context.io.in(viewerRoom).except(getChannelFollowerRoom(channelId));
  nonFollowers.emit('channel.closed', { channelId, reason: 'madePrivate' });
  // The local operation takes effect at once; the other one needs a round trip through Redis.
  nonFollowers.local.socketsLeave(viewerRoom);
  nonFollowers.socketsLeave(viewerRoom);
  await revokeStaleSubscriptions(context, getChannelDiscussionRoom(channelId), 'madePrivate');
}

export async function announceChannelDeletion(
  context: AppContext,
  channelId: string,
): Promise<void> {
  const rooms = getChannelRooms(channelId);
  context.io.to(rooms).emit('channel.closed', { channelId, reason: 'deleted' });
  clearRooms(context.io, rooms);
  await revokeStaleSubscriptions(context, getChannelDiscussionRoom(channelId), 'deleted');
}
