import {
  idSchema,
  roleSchema,
  type MemberQuery,
  type Membership,
  type Page,
  type Role,
} from '@samesky/contract';
import { z } from 'zod';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import type { Repositories } from '../../database/repositories';
import { createPage, cursorTimeSchema, decodeCursor } from '../../pagination';
import type { ChatUserPair } from '../chats/chatAccess.repository';
import {
  lockExistingChat,
  requireChatAdmin,
  requireChatMember,
} from '../chats/chatAuthorization.service';
import { announceRoleChange } from '../chats/chats.events';
import type { MemberRecord } from './memberships.repository';
import { toMembership } from './memberships.responses';

const positionSchema = z.object({
  role: roleSchema,
  joinedAt: cursorTimeSchema,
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
