import type { AppContext } from '../../context';
import { purgeReleasedImages } from '../images/images.service';
import { requireOwnedChannel } from './channelAccess.service';
import { announceChannelDeletion } from './channels.events';

/** Deletes a channel with its posts, discussions and images. Checks no permission. */
export async function deleteChannelWithPosts(
  context: AppContext,
  channelId: string,
): Promise<void> {
  await context.repositories.runInTransaction(async transaction => {
    await transaction.channels.lockChannel(channelId);
    await transaction.chats.deleteChats(await transaction.posts.listDiscussionChatIds(channelId));
    await transaction.channels.deleteChannel(channelId);
  });
  await announceChannelDeletion(context, channelId);
  await purgeReleasedImages(context);
}

export async function deleteOwnChannel(
  context: AppContext,
  userId: string,
  channelId: string,
): Promise<void> {
  await requireOwnedChannel(context.repositories, userId, channelId);
  await deleteChannelWithPosts(context, channelId);
}
