import { AppError } from '../../appError';
import type { Repositories } from '../../database/repositories';
import { assertNotBanned, assertOwner, isChannelVisible } from '../channels/channelAccess.service';
import type { ChannelView } from '../channels/channels.repository';
import type { PostView } from './posts.repository';

interface PostWithChannel {
  post: PostView;
  channel: ChannelView;
}

/** A post of a private channel is indistinguishable from a missing one for anyone outside it. */
export async function requireReadablePost(
  repositories: Repositories,
  userId: string,
  postId: string,
): Promise<PostWithChannel> {
  const post = await repositories.posts.findPostView(postId, userId);
  const channel = post && (await repositories.channels.findChannelView(post.channelId, userId));
  if (!post || !isChannelVisible(channel)) {
    throw new AppError('POST_NOT_FOUND', `Post ${postId} does not exist`);
  }
  assertNotBanned(channel);
  return { post, channel };
}

export async function requireOwnedPost(
  repositories: Repositories,
  userId: string,
  postId: string,
): Promise<PostWithChannel> {
  const { post, channel } = await requireReadablePost(repositories, userId, postId);
  assertOwner(channel);
  return { post, channel };
}

/** Locks the post's channel, so that no other edit or pin runs until `transaction` ends. */
export async function lockOwnedPost(
  transaction: Repositories,
  userId: string,
  postId: string,
): Promise<PostWithChannel> {
  const post = await transaction.posts.findPost(postId);
  if (post) await transaction.channels.lockChannel(post.channelId);
  return requireOwnedPost(transaction, userId, postId);
}
