import { getJoinRole, type JoinRequest } from '@samesky/contract';
import { keyBy } from 'es-toolkit';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import type { Repositories } from '../../database/repositories';
import type { ChatAccess, ChatUserPair } from '../chats/chatAccess.repository';
import { announceJoin, announceMemberCount } from '../chats/chats.events';
import type { ChatRecord } from '../chats/chats.repository';
import { findInviteRefusal } from '../invites/inviteRules';

export interface Join extends ChatUserPair, JoinRequest {}

type JoinRefusals = Map<Join, AppError>;

interface StoredJoins {
  refusals: JoinRefusals;
  /** The chat's member count after each new member. */
  memberCounts: number[];
}

function findRefusal(chat: ChatRecord, join: Join, access?: ChatAccess): AppError | null {
  const inviteRefusal = findInviteRefusal(chat, join);
  if (inviteRefusal) return inviteRefusal;
  if (access?.isBanned) return new AppError('BANNED', `The user is banned from chat ${chat.id}`);
  return null;
}

async function storeJoins(
  transaction: Repositories,
  chatId: string,
  joins: Join[],
  joinedAt: Date,
): Promise<StoredJoins> {
  const chat = await transaction.chats.lockChat(chatId);
  if (chat?.kind !== 'group') {
    throw new AppError('CHAT_NOT_FOUND', `Group chat ${chatId} does not exist`);
  }
  const accessByUser = keyBy(
    await transaction.chatAccess.listAccess(joins),
    access => access.userId,
  );

  const refusals: JoinRefusals = new Map();
  const newMemberIds = new Set<string>();
  for (const join of joins) {
    const access = accessByUser[join.userId];
    if (access?.role) continue;
    const refusal = findRefusal(chat, join, access);
    if (refusal) refusals.set(join, refusal);
    else newMemberIds.add(join.userId);
  }

  const userIds = [...newMemberIds];
  await transaction.memberships.insertMemberships(userIds, {
    chatId,
    role: getJoinRole(chat.type),
    joinedAt,
  });
  return { refusals, memberCounts: userIds.map((_userId, index) => chat.memberCount + index + 1) };
}

/**
 * A join holds the chat's lock, which its message sends also need, so `joins` share a transaction.
 * Joining again changes nothing: a retry is safe and a member keeps their role.
 */
export async function joinChat(
  { clock, io, repositories }: AppContext,
  chatId: string,
  joins: Join[],
): Promise<JoinRefusals> {
  const { refusals, memberCounts } = await repositories.runInTransaction(transaction =>
    storeJoins(transaction, chatId, joins, clock.now()),
  );
  for (const join of joins) {
    if (!refusals.has(join)) announceJoin(io, join.userId, chatId);
  }
  for (const memberCount of memberCounts) announceMemberCount(io, chatId, memberCount);
  return refusals;
}
