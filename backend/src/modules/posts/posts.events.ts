import type { Post } from '@samesky/contract';

import type { AppContext } from '../../context';
import { getChannelRooms, getChannelViewerRoom, getUserRoom } from '../../realtime/rooms';
import type { SocketServer } from '../../realtime/socketServer';
import { toDiscussionSummary } from './posts.responses';

/** `post` is the owner's view of it. */
export function announceNewPost(io: SocketServer, ownerId: string, post: Post): void {
  const ownerRoom = getUserRoom(ownerId);
  io.to(ownerRoom).emit('post.new', post);
  io.to(getChannelRooms(post.channelId))
    .except(ownerRoom)
    .emit('post.new', { ...post, unreadCommentCount: null });
}

/**
 * The message module calls this after a commit that added or deleted comments of `post`. Only
 * sockets that have the channel open are told, so a comment does not fan out to every follower.
 */
export async function announceDiscussionChange(
  context: AppContext,
  { id, channelId }: { id: string; channelId: string },
): Promise<void> {
  const post = await context.repositories.posts.findPostView(id, null);
  if (!post) return;
  const { recentCommenters, ...counts } = toDiscussionSummary(post);
  const blockerIds = await context.repositories.blocks.listBlockerIds(
    recentCommenters.map(user => user.id),
  );

  const event = { channelId, postId: id, ...counts };
  const viewers = context.io.to(getChannelViewerRoom(channelId));
  viewers
    .except(blockerIds.map(getUserRoom))
    .emit('discussion.updated', { ...event, recentCommenters });
  // Rooms cannot be intersected, so the event for the blockers also reaches the other viewers.
  if (blockerIds.length > 0) viewers.emit('discussion.updated', event);
}
