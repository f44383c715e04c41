import { subMinutes } from 'date-fns/subMinutes';

import type { AppContext } from '../../context';
import { disconnectRoom, getUserRoom } from '../../realtime/rooms';
import { deleteChannelWithPosts } from '../channels/channelDeletion.service';
import { purgeReleasedImages } from '../images/images.service';
import { leaveAllChats } from '../memberships/departure.service';
import { eraseMessagesOfUser } from '../messages/messageDeletion.service';
import { leaveSelfieChat } from '../selfie/selfieMatch.service';

/** A deletion that is older than this is taken to have been interrupted. */
const DELETION_TIMEOUT_MINUTES = 5;

/** Deletes the user's channels, posts, messages and reactions. */
export async function eraseUserContent(context: AppContext, userId: string): Promise<void> {
  const channelIds = await context.repositories.accountDeletion.listOwnedChannelIds(userId);
  for (const channelId of channelIds) await deleteChannelWithPosts(context, channelId);
  await eraseMessagesOfUser(context, userId);
}

async function unfollowAllChannels({ repositories }: AppContext, userId: string): Promise<void> {
  const { channelIds } = await repositories.chatAccess.listJoinedIds(userId);
  for (const channelId of channelIds) {
    await repositories.runInTransaction(async transaction => {
      await transaction.channels.lockChannel(channelId);
      await transaction.follows.deleteFollow(channelId, userId);
    });
  }
}

/** Each step commits by itself, so that no chat stays locked for long, and each can be repeated. */
async function finishDeletion(context: AppContext, userId: string): Promise<void> {
  await leaveSelfieChat(context, userId);
  await leaveAllChats(context, userId);
  await unfollowAllChannels(context, userId);
  await eraseUserContent(context, userId);
  await context.repositories.accountDeletion.deleteUser(userId);
  await purgeReleasedImages(context);
}

export async function deleteAccount(context: AppContext, userId: string): Promise<void> {
  await context.repositories.accountDeletion.startDeletion(userId, context.clock.now());
  disconnectRoom(context.io, getUserRoom(userId));
  try {
    await finishDeletion(context, userId);
  } catch (error) {
    // The user has no session left with which to retry, so `resumeAccountDeletions` does.
    context.logger.error({ error, userId }, 'Account deletion was interrupted');
  }
}

export async function resumeAccountDeletions(context: AppContext): Promise<void> {
  const startedBefore = subMinutes(context.clock.now(), DELETION_TIMEOUT_MINUTES);
  const userIds = await context.repositories.accountDeletion.listUnfinishedDeletions(startedBefore);
  for (const userId of userIds) {
    context.tasks.startTask('finishDeletion', () => finishDeletion(context, userId));
  }
}
