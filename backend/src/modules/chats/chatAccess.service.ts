import { AppError } from '../../appError';
import type { Repositories } from '../../database/repositories';
import type { ChatAccess, ChatUserPair } from './chatAccess.repository';

export function formatPairKey({ chatId, userId }: ChatUserPair): string {
  return `${chatId} ${userId}`;
}

export function canReadChat({ role, isPublic, isBanned }: ChatAccess): boolean {
  return role !== null || (isPublic && !isBanned);
}

/** A private chat is indistinguishable from a missing one for anyone outside it. */
export function assertReadable(
  access: ChatAccess | undefined,
  chatId: string,
): asserts access is ChatAccess {
  if (access && canReadChat(access)) return;
  throw access?.isPublic
    ? new AppError('BANNED', `The user is banned from chat ${chatId}`)
    : new AppError('CHAT_NOT_FOUND', `Chat ${chatId} does not exist`);
}

/** Returns null unless the chat exists and the user may read it. */
export async function findChatAccess(
  repositories: Repositories,
  userId: string,
  chatId: string,
): Promise<ChatAccess | null> {
  const accessList = await repositories.chatAccess.listAccess([{ chatId, userId }]);
  return accessList.find(canReadChat) ?? null;
}

/** Throws unless the user may read the chat. Pass the result to `getChatPermissions`. */
export async function requireChatAccess(
  repositories: Repositories,
  userId: string,
  chatId: string,
): Promise<ChatAccess> {
  const [access] = await repositories.chatAccess.listAccess([{ chatId, userId }]);
  assertReadable(access, chatId);
  return access;
}
