import {
  getJoinRole,
  idSchema,
  roleSchema,
  timestampSchema,
  type Chat,
  type JoinRequest,
  type MemberQuery,
  type Membership,
  type Page,
  type Role,
} from '@samesky/contract';
import { z } from 'zod';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import type { Repositories } from '../../database/repositories';
import { createPage, decodeCursor } from '../../pagination';
import type { ChatUserPair } from '../chats/chatAccess.repository';
import {
  lockExistingChat,
  requireChatAdmin,
  requireChatMember,
} from '../chats/chatAuthorization.service';
import { announceJoin, announceMemberCount, announceRoleChange } from '../chats/chats.events';
import { getChat } from '../chats/chats.service';
import type { MemberRecord } from './memberships.repository';
import { toMembership } from './memberships.responses';

const positionSchema = z.object({
  role: roleSchema,
  joinedAt: timestampSchema.pipe(z.coerce.date()),
  userId: idSchema,
});

export async function getMember(
  repositories: Repositories,
  { chatId, userId }: ChatUserPair,
): Promise<MemberRecord> {
  const member = await repositories.memberships.findMember(chatId, userId);
  if (!member) throw new AppError('MEMBER_NOT_FOUND', `Chat ${chatId} has no member ${userId}`);
  return member;
}

/** The caller holds the chat's lock, so two admins cannot each rely on the other staying. */
export async function assertNotLastAdmin(
  transaction: Repositories,
  { chatId, userId, role }: MemberRecord,
): Promise<void> {
  if (role === 'admin' && !(await transaction.memberships.hasOtherAdmin(chatId, userId))) {
    throw new AppError('LAST_ADMIN', `User ${userId} is the last admin of chat ${chatId}`);
  }
}

/** Joining again changes nothing, so a retry is safe and a member keeps their role. */
export async function joinChat(
  context: AppContext,
  userId: string,
  chatId: string,
  { inviteToken }: JoinRequest,
): Promise<Chat> {
  const newMemberCount = await context.repositories.runInTransaction(async transaction => {
    const chat = await transaction.chats.lockChat(chatId);
    const [access] = await transaction.chatAccess.listAccess([{ chatId, userId }]);
    if (chat?.kind !== 'group' || !access) {
      throw new AppError('CHAT_NOT_FOUND', `Group chat ${chatId} does not exist`);
    }
    if (access.role !== null) return null;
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
    return chat.memberCount + 1;
  });
  announceJoin(context.io, userId, chatId);
  if (newMemberCount !== null) announceMemberCount(context.io, chatId, newMemberCount);
  return getChat(context, userId, chatId);
}

export async function listMembers(
  { repositories }: AppContext,
  requesterId: string,
  chatId: string,
  { query, cursor, limit }: MemberQuery,
): Promise<Page<Membership>> {
  await requireChatMember(repositories, requesterId, chatId);
  const members = await repositories.memberships.listMembers(chatId, {
    query,
    position: decodeCursor(cursor, positionSchema),
    limit: limit + 1,
  });
  return createPage(members.map(toMembership), limit, ({ role, joinedAt, userId }) => ({
    role,
    joinedAt,
    userId,
  }));
}

export async function changeRole(
  context: AppContext,
  requesterId: string,
  { chatId, userId }: ChatUserPair,
  role: Role,
): Promise<Membership> {
  const previous = await context.repositories.runInTransaction(async transaction => {
    const chat = await lockExistingChat(transaction, chatId);
    await requireChatAdmin(transaction, requesterId, chatId);
    const member = await getMember(transaction, { chatId, userId });
    if (role !== 'admin') await assertNotLastAdmin(transaction, member);

    await transaction.memberships.setRole(chatId, userId, role);
    return { chat, member };
  });
  if (role !== previous.member.role) announceRoleChange(context.io, previous.chat, userId);
  return toMembership({ ...previous.member, role });
}
