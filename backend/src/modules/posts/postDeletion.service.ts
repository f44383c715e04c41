import type { AppContext } from '../../context';
import { getChannelRooms, getChatRooms } from '../../realtime/rooms';
import { announceChatDeletion } from '../chats/chats.events';
import { purgeReleasedImages } from '../images/images.service';
import { requireOwnedPost } from './postAccess.service';

/** Deletes a post with its discussion and images, if it exists. Checks no permission. */
export async function deletePostWithDiscussion(context: AppContext, postId: string): Promise<void> {
  const post = await context.repositories.posts.findPost(postId);
  if (!post) return;
  const { channelId, discussionChatId } = post;

  await context.repositories.chats.deleteChats([discussionChatId]);
  context.io
    .to([...getChannelRooms(channelId), ...getChatRooms(discussionChatId)])
    .emit('post.deleted', { channelId, postId });
  announceChatDeletion(context.io, discussionChatId);
  await purgeReleasedImages(context);
}

export async function deleteOwnPost(
  context: AppContext,
  userId: string,
  postId: string,
): Promise<void> {
  await requireOwnedPost(context.repositories, userId, postId);
  await deletePostWithDiscussion(context, postId);
}
