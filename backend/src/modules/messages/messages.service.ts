import type { Message, Page, PageQuery } from '@samesky/contract';
import { z } from 'zod';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import { createPage, decodeCursor } from '../../pagination';
import type { ChatAccess } from '../chats/chatAccess.repository';
import { findChatAccess, requireChatAccess } from '../chats/chatAccess.service';
import type { MessageRecord } from './messages.repository';
import { toMessage } from './messages.responses';

export function createMessageNotFoundError(messageId: string): AppError {
  return new AppError('MESSAGE_NOT_FOUND', `Message ${messageId} does not exist`);
}

/** The refusal for an action that `getChatPermissions` denies. */
export function createPermissionError({ chatId, kind, role }: ChatAccess): AppError {
  if (role !== null) return new AppError('READ_ONLY', `A ${role} cannot do this in chat ${chatId}`);
  return kind === 'postDiscussion'
    ? new AppError('NOT_A_FOLLOWER', `Writing in discussion ${chatId} requires a follow`)
    : new AppError('NOT_A_MEMBER', `Writing in chat ${chatId} requires a membership`);
}

/** Throws unless the user may read the message's chat. The message may be a deleted one. */
export async function requireMessageAccess(
  { repositories }: AppContext,
  userId: string,
  messageId: string,
): Promise<{ message: MessageRecord; access: ChatAccess }> {
  const [message] = await repositories.messages.listMessagesById([messageId]);
  if (!message) throw createMessageNotFoundError(messageId);
  const access = await findChatAccess(repositories, userId, message.chatId);
  if (!access) throw createMessageNotFoundError(messageId);
  return { message, access };
}

export async function getMessage(
  context: AppContext,
  userId: string,
  messageId: string,
): Promise<Message> {
  await requireMessageAccess(context, userId, messageId);
  const message = await context.repositories.messages.findMessageView(userId, messageId);
  if (!message) throw createMessageNotFoundError(messageId);
  return toMessage(message);
}

export async function listMessages(
  { repositories }: AppContext,
  userId: string,
  chatId: string,
  { cursor, limit, parentId }: PageQuery & { parentId?: string },
): Promise<Page<Message>> {
  const beforeSequence = decodeCursor(cursor, z.int32());
  await requireChatAccess(repositories, userId, chatId);
  const messages = await repositories.messages.listMessageViews(userId, {
    chatId,
    parentId: parentId ?? null,
    beforeSequence,
    limit: limit + 1,
  });
  return createPage(messages.map(toMessage), limit, message => message.sequence);
}
