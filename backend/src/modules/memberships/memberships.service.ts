import { getJoinRole, type Chat, type JoinRequest } from '@samesky/contract';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import { announceJoin } from '../chats/chats.events';
import { getChat } from '../chats/chats.service';

/** Joining again changes nothing, so a retry is safe and a member keeps their role. */
export async function joinChat(
  context: AppContext,
  userId: string,
  chatId: string,
  { inviteToken }: JoinRequest,
): Promise<Chat> {
  await context.repositories.runInTransaction(async transaction => {
    const chat = await transaction.chats.lockChat(chatId);
    const [access] = await transaction.chatAccess.listAccess([{ chatId, userId }]);
    if (chat?.kind !== 'group' || !access) {
      throw new AppError('CHAT_NOT_FOUND', `Group chat ${chatId} does not exist`);
    }
    if (access.role !== null) return;
    if (chat.privacy === 'private' && inviteToken !== chat.inviteToken) {
      throw new AppError('INVALID_INVITE', `inviteToken is missing or stale for chat ${chatId}`);
    }
    if (access.isBanned) throw new AppError('BANNED', `The user is banned from chat ${chatId}`);

    await transaction.memberships.insertMembership({
      chatId,
      userId,
      role: getJoinRole(chat.type),
      joinedAt: context.clock.now(),
    });
  });
  announceJoin(context.io, userId, chatId);
  return getChat(context, userId, chatId);
}
