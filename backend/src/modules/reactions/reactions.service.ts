import { getChatPermissions, type Message, type ReactionEvent } from '@samesky/contract';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import type { Repositories } from '../../database/repositories';
import { getChatRooms } from '../../realtime/rooms';
import { toReactionCounts } from '../messages/messages.responses';
import {
  createMessageNotFoundError,
  createPermissionError,
  getMessage,
  requireMessageAccess,
} from '../messages/messages.service';

/** A null `emoji` removes the user's reaction. */
type ReactionChange = Pick<ReactionEvent, 'messageId' | 'userId' | 'emoji'>;

/** Returns null if the message is deleted. */
async function storeReaction(
  transaction: Repositories,
  change: ReactionChange,
): Promise<ReactionEvent | null> {
  const { messageId, userId, emoji } = change;
  const message = await transaction.reactions.lockMessage(messageId);
  if (!message || message.deletedAt) return null;

  const reactionCounts = { ...message.reactionCounts };
  const previousEmoji = await transaction.reactions.deleteReaction(messageId, userId);
  if (previousEmoji) reactionCounts[previousEmoji] = (reactionCounts[previousEmoji] ?? 0) - 1;
  if (emoji) {
    await transaction.reactions.insertReaction({ messageId, userId, emoji });
    reactionCounts[emoji] = (reactionCounts[emoji] ?? 0) + 1;
  }
  const reactionVersion = message.reactionVersion + 1;
  await transaction.reactions.updateTotals(messageId, { reactionCounts, reactionVersion });

  const { chatId, parentId } = message;
  return { ...change, chatId, parentId, counts: toReactionCounts(reactionCounts), reactionVersion };
}

async function applyReaction(
  { io, repositories }: AppContext,
  change: ReactionChange,
): Promise<void> {
  const event = await repositories.runInTransaction(transaction =>
    storeReaction(transaction, change),
  );
  if (event) io.to(getChatRooms(event.chatId)).emit('reaction.updated', event);
}

export async function setReaction(context: AppContext, change: ReactionChange): Promise<Message> {
  const { messageId, userId } = change;
  const { message, access } = await requireMessageAccess(context, userId, messageId);
  if (message.deletedAt) throw createMessageNotFoundError(messageId);
  if (!getChatPermissions(access).canReact) throw createPermissionError(access);
  if (access.isBlocked) throw new AppError('BLOCKED', `A block has ended chat ${message.chatId}`);

  await applyReaction(context, change);
  return getMessage(context, userId, messageId);
}

export async function removeReactionsOfUser(context: AppContext, userId: string): Promise<void> {
  for (const messageId of await context.repositories.reactions.listReactedMessageIds(userId)) {
    await applyReaction(context, { messageId, userId, emoji: null });
  }
}
