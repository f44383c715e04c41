import { getChatPermissions } from '@samesky/contract';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import { getChatRooms } from '../../realtime/rooms';
import { purgeReleasedImages } from '../images/images.service';
import { announceDiscussionChange } from '../posts/posts.events';
import { removeReactionsOfUser } from '../reactions/reactions.service';
import { announceThreadCounts } from './messages.events';
import { requireMessageAccess } from './messages.service';

/** Erases messages of one sender in one chat, and announces the counts that change. */
async function eraseChatMessages(
  context: AppContext,
  chatId: string,
  senderId: string,
  messageIds: string[],
): Promise<void> {
  const threads = await context.repositories.runInTransaction(async transaction => {
    await transaction.chats.lockChat(chatId);
    return transaction.messageDeletion.eraseMessages(chatId, messageIds, context.clock.now());
  });
  announceThreadCounts(context, chatId, threads);

  context.tasks.startTask('announceDiscussionChange', async () => {
    const [access] = await context.repositories.chatAccess.listAccess([
      { chatId, userId: senderId },
    ]);
    if (access?.post) await announceDiscussionChange(context, access.post);
  });
}

/** Checks no permission. Does nothing for a missing or already deleted message. */
export async function eraseMessage(context: AppContext, messageId: string): Promise<void> {
  const [message] = await context.repositories.messages.listMessagesById([messageId]);
  if (!message?.senderId || message.deletedAt) return;

  const { chatId, parentId, senderId } = message;
  await eraseChatMessages(context, chatId, senderId, [messageId]);
  context.io.to(getChatRooms(chatId)).emit('message.deleted', { chatId, messageId, parentId });
  if (message.imageId) await purgeReleasedImages(context);
}

export async function deleteMessage(
  context: AppContext,
  userId: string,
  messageId: string,
): Promise<void> {
  const { message, access } = await requireMessageAccess(context, userId, messageId);
  if (message.senderId !== userId && !getChatPermissions(access).canDeleteAnyMessage) {
    throw new AppError('ADMIN_REQUIRED', `Message ${messageId} belongs to another user`);
  }
  await eraseMessage(context, messageId);
}

/** Leaves no message content or reaction of the user, and no row that refers to them. */
export async function eraseMessagesOfUser(context: AppContext, userId: string): Promise<void> {
  const { messageDeletion } = context.repositories;
  await removeReactionsOfUser(context, userId);
  for (const { chatId, messageIds } of await messageDeletion.listMessageIdsBySender(userId)) {
    await eraseChatMessages(context, chatId, userId, messageIds);
    context.io.to(getChatRooms(chatId)).emit('history.changed', { chatId });
  }
  await messageDeletion.detachSender(userId);
}
