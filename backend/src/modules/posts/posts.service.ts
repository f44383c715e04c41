import { randomUUID } from 'node:crypto';

import type {
  CreatePostRequest,
  Page,
  PageQuery,
  Post,
  UpdatePostRequest,
} from '@samesky/contract';
import { z } from 'zod';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import { createPage, decodeCursor } from '../../pagination';
import { getChannelRooms, getChannelViewerRoom } from '../../realtime/rooms';
import { lockOwnedChannel, requireReadableChannel } from '../channels/channelAccess.service';
import { insertUnlistedChat } from '../chats/chats.service';
import { purgeReleasedImages, requireAttachableImage } from '../images/images.service';
import { lockOwnedPost, requireReadablePost } from './postAccess.service';
import { announceNewPost } from './posts.events';
import { toPost, toPostContent } from './posts.responses';

export async function getPost(context: AppContext, userId: string, postId: string): Promise<Post> {
  const { post } = await requireReadablePost(context.repositories, userId, postId);
  return toPost(post);
}

export async function listPosts(
  { repositories }: AppContext,
  userId: string,
  channelId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Post>> {
  await requireReadableChannel(repositories, userId, channelId);
  const beforeSequence = decodeCursor(cursor, z.int32());
  const posts = await repositories.posts.listPostViews(
    channelId,
    userId,
    beforeSequence,
    limit + 1,
  );
  return createPage(posts.map(toPost), limit, post => post.sequence);
}

/** Writes no row per follower: unread counts follow from cursors, and a job sends notifications. */
export async function createPost(
  context: AppContext,
  userId: string,
  channelId: string,
  request: CreatePostRequest,
): Promise<Post> {
  const { text, imageId = null } = request;
  const clientPostId = request.clientPostId || randomUUID();
  if (imageId) await requireAttachableImage(context, userId, imageId);

  const { postId, isRepeat } = await context.repositories.runInTransaction(async transaction => {
    await lockOwnedChannel(transaction, userId, channelId);
    const existingId = await transaction.posts.findPostIdByClientId(channelId, clientPostId);
    if (existingId) return { postId: existingId, isRepeat: true };

    const id = randomUUID();
    const createdAt = context.clock.now();
    const discussionChatId = await insertUnlistedChat(transaction, 'postDiscussion', [], createdAt);
    await transaction.posts.insertPost({
      id,
      channelId,
      clientPostId,
      text,
      imageId,
      discussionChatId,
      createdAt,
    });
    await transaction.notifications.enqueuePostFanout(id);
    return { postId: id, isRepeat: false };
  });

  const post = await getPost(context, userId, postId);
  if (!isRepeat) announceNewPost(context.io, userId, post);
  return post;
}

/** A request that changes nothing does not mark the post as edited. */
export async function updatePost(
  context: AppContext,
  userId: string,
  postId: string,
  request: UpdatePostRequest,
): Promise<Post> {
  if (request.imageId) await requireAttachableImage(context, userId, request.imageId);

  const isChanged = await context.repositories.runInTransaction(async transaction => {
    const { post } = await lockOwnedPost(transaction, userId, postId);
    const { text = post.text, imageId = post.imageId } = request;
    if (!text && !imageId) {
      const message = 'A post requires text or imageId';
      throw new AppError('INVALID_INPUT', message, { details: [{ field: 'text', message }] });
    }
    if (text === post.text && imageId === post.imageId) return false;
    await transaction.posts.updatePost({
      id: postId,
      text,
      imageId,
      editedAt: context.clock.now(),
    });
    return true;
  });

  const { post } = await requireReadablePost(context.repositories, userId, postId);
  if (isChanged) {
    context.io.to(getChannelRooms(post.channelId)).emit('post.updated', toPostContent(post));
    await purgeReleasedImages(context);
  }
  return toPost(post);
}

/** Pinning a post unpins the channel's previous one. */
export async function setPostPinned(
  context: AppContext,
  userId: string,
  postId: string,
  isPinned: boolean,
): Promise<void> {
  const channelId = await context.repositories.runInTransaction(async transaction => {
    const { channel } = await lockOwnedPost(transaction, userId, postId);
    if (isPinned && channel.pinnedPostId) {
      await transaction.posts.setPinned(channel.pinnedPostId, false);
    }
    await transaction.posts.setPinned(postId, isPinned);
    return channel.id;
  });
  context.io.to(getChannelViewerRoom(channelId)).emit('channel.updated', { channelId });
}
