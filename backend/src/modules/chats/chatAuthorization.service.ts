import { getChatPermissions } from '@samesky/contract';

import { AppError } from '../../appError';
import type { Repositories } from '../../database/repositories';
import type { ChatAccess } from './chatAccess.repository';
import { requireChatAccess } from './chatAccess.service';
import type { ChatRecord } from './chats.repository';

/** Call this before checking a role, so that the role cannot change until the transaction ends. */
export async function lockExistingChat(
  transaction: Repositories,
  chatId: string,
): Promise<ChatRecord> {
  const chat = await transaction.chats.lockChat(chatId);
  if (!chat) throw new AppError('CHAT_NOT_FOUND', `Chat ${chatId} does not exist`);
  return chat;
}

export async function requireChatMember(
  repositories: Repositories,
  userId: string,
  chatId: string,
): Promise<ChatAccess> {
  const access = await requireChatAccess(repositories, userId, chatId);
  if (access.role === null) {
    throw new AppError('NOT_A_MEMBER', `The user is not a member of chat ${chatId}`);
  }
  return access;
}

export async function requireChatAdmin(
  repositories: Repositories,
  userId: string,
  chatId: string,
): Promise<void> {
  const access = await requireChatMember(repositories, userId, chatId);
  if (!getChatPermissions(access).canManageChat) {
    throw new AppError('ADMIN_REQUIRED', `The user is not an admin of group chat ${chatId}`);
  }
}
