import { getJoinRole, type JoinRequest } from '@samesky/contract';
import { groupBy, keyBy } from 'es-toolkit';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import type { Repositories } from '../../database/repositories';
import type { ChatAccess, ChatUserPair } from '../chats/chatAccess.repository';
import { announceJoin, announceMemberCount } from '../chats/chats.events';
import type { ChatRecord } from '../chats/chats.repository';

export interface Join extends ChatUserPair, JoinRequest {}

/** The error of each join that did not succeed. */
type JoinErrors = Map<Join, unknown>;

interface StoredJoins {
  errors: JoinErrors;
  /** The chat's member count after each new member. */
  memberCounts: number[];
}

function findRefusal(chat: ChatRecord, join: Join, access?: ChatAccess): AppError | null {
  if (chat.privacy === 'private' && join.inviteToken !== chat.inviteToken) {
    return new AppError('INVALID_INVITE', `inviteToken is missing or stale for chat ${chat.id}`);
  }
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

  const errors: JoinErrors = new Map();
  const newMemberIds = new Set<string>();
  for (const join of joins) {
    const access = accessByUser[join.userId];
    if (access?.role) continue;
    const refusal = findRefusal(chat, join, access);
    if (refusal) errors.set(join, refusal);
    else newMemberIds.add(join.userId);
  }

  const userIds = [...newMemberIds];
  await transaction.memberships.insertMemberships(userIds, {
    chatId,
    role: getJoinRole(chat.type),
    joinedAt,
  });
  return { errors, memberCounts: userIds.map((_userId, index) => chat.memberCount + index + 1) };
}

async function joinOneChat(
  { clock, io, repositories }: AppContext,
  chatId: string,
  joins: Join[],
): Promise<JoinErrors> {
  try {
    const { errors, memberCounts } = await repositories.runInTransaction(transaction =>
      storeJoins(transaction, chatId, joins, clock.now()),
    );
    for (const join of joins) {
      if (!errors.has(join)) announceJoin(io, join.userId, chatId);
    }
    for (const memberCount of memberCounts) announceMemberCount(io, chatId, memberCount);
    return errors;
  } catch (error) {
    return new Map(joins.map(join => [join, error]));
  }
}

/**
 * A join holds its chat's lock, which message sends also need, so the joins of one chat share a
 * transaction. Joining again changes nothing: a retry is safe and a member keeps their role.
 */
export async function joinChats(context: AppContext, joins: Join[]): Promise<JoinErrors> {
  const joinsByChat = Object.entries(groupBy(joins, join => join.chatId));
  const errorMaps = await Promise.all(
    joinsByChat.map(([chatId, chatJoins]) => joinOneChat(context, chatId, chatJoins)),
  );
  return new Map(errorMaps.flatMap(errors => [...errors]));
}
