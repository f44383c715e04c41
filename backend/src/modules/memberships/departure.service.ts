import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import type { Repositories } from '../../database/repositories';
import { requireUser } from '../accounts/accounts.service';
import type { ChatUserPair } from '../chats/chatAccess.repository';
import {
  lockExistingChat,
  requireChatAdmin,
  requireChatMember,
} from '../chats/chatAuthorization.service';
import {
  announceChatDeletion,
  announceChatUpdate,
  announceDeparture,
  announceMemberCount,
  announceRoleChange,
} from '../chats/chats.events';
import type { ChatRecord } from '../chats/chats.repository';
import { purgeReleasedImages } from '../images/images.service';
import type { MemberRecord } from './memberships.repository';
import { assertNotLastAdmin, getMember } from './memberships.service';

/** A chat and one of its members, as they were before that membership was deleted. */
interface Departure {
  chat: ChatRecord;
  member: MemberRecord;
}

function announceGroupDeparture(
  { io }: AppContext,
  { chat, member }: Departure,
  reason: 'left' | 'removed',
): void {
  announceDeparture(io, member.userId, chat.id, reason);
  announceMemberCount(io, chat.id, chat.memberCount - 1);
  const wasSpeaker = chat.type === 'interview' && member.role !== 'subscriber';
  if (wasSpeaker) announceChatUpdate(io, chat.id);
}

export async function leaveChat(
  context: AppContext,
  userId: string,
  chatId: string,
): Promise<void> {
  const departure = await context.repositories.runInTransaction(async transaction => {
    const chat = await lockExistingChat(transaction, chatId);
    await requireChatMember(transaction, userId, chatId);
    if (chat.kind !== 'group') {
      throw new AppError(
        'FORBIDDEN',
        `Chat ${chatId} has kind ${chat.kind}; only a group can be left`,
      );
    }
    const member = await getMember(transaction, { chatId, userId });
    await assertNotLastAdmin(transaction, member);

    await transaction.memberships.deleteMembership(chatId, userId);
    return { chat, member };
  });
  announceGroupDeparture(context, departure, 'left');
}

/**
 * `userId` is not the requester, so the requester remains as an admin. A ban does not require a
 * membership, so that leaving first does not evade it.
 */
export async function removeMember(
  context: AppContext,
  requesterId: string,
  { chatId, userId }: ChatUserPair,
  { shouldBan }: { shouldBan: boolean },
): Promise<void> {
  if (shouldBan) await requireUser(context, userId);

  const departure = await context.repositories.runInTransaction(async transaction => {
    const chat = await lockExistingChat(transaction, chatId);
    await requireChatAdmin(transaction, requesterId, chatId);
    const member = shouldBan
      ? await transaction.memberships.findMember(chatId, userId)
      : await getMember(transaction, { chatId, userId });

    await transaction.memberships.deleteMembership(chatId, userId);
    if (shouldBan) await transaction.chatBans.insertBan(chatId, userId);
    return member && { chat, member };
  });
  if (departure) announceGroupDeparture(context, departure, 'removed');
  else announceDeparture(context.io, userId, chatId, 'removed');
}

/** Promotes the highest-ranking member of a chat without an admin, and returns that user's id. */
async function appointSuccessor(transaction: Repositories, chatId: string): Promise<string | null> {
  const [successor] = await transaction.memberships.listMembers(chatId, { limit: 1 });
  if (!successor || successor.role === 'admin') return null;
  await transaction.memberships.setRole(chatId, successor.userId, 'admin');
  return successor.userId;
}

async function forceDeparture(context: AppContext, userId: string, chatId: string): Promise<void> {
  const outcome = await context.repositories.runInTransaction(async transaction => {
    const chat = await transaction.chats.lockChat(chatId);
    const member = await transaction.memberships.findMember(chatId, userId);
    if (!chat || !member) return 'alreadyLeft';
    if (chat.kind !== 'group' || chat.memberCount === 1) {
      await transaction.chats.deleteChats([chatId]);
      return 'chatDeleted';
    }
    await transaction.memberships.deleteMembership(chatId, userId);
    return { chat, member, successorId: await appointSuccessor(transaction, chatId) };
  });

  if (outcome === 'chatDeleted') {
    announceChatDeletion(context.io, chatId);
  } else if (outcome !== 'alreadyLeft') {
    const { chat, successorId } = outcome;
    if (successorId) announceRoleChange(context.io, chat, successorId);
    announceGroupDeparture(context, outcome, 'left');
  }
}

/**
 * Ends every membership of the user, without a permission check. A group that loses its last admin
 * gets a new one; a group that becomes empty is deleted, and so is each one-to-one chat.
 */
export async function leaveAllChats(context: AppContext, userId: string): Promise<void> {
  const { chatIds } = await context.repositories.chatAccess.listJoinedIds(userId);
  for (const chatId of chatIds) await forceDeparture(context, userId, chatId);
  await purgeReleasedImages(context);
}
