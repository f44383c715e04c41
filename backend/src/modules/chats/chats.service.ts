import { randomUUID } from 'node:crypto';

import type { Chat, ChatKind, CreateChatRequest } from '@samesky/contract';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import type { Repositories } from '../../database/repositories';
import { createInviteToken } from '../../tokens';
import { assertNotAbusive } from '../moderation/abusiveText';
import { requireChatAccess } from './chatAccess.service';
import { announceJoin } from './chats.events';
import { toChat } from './chats.responses';

export async function getChat(context: AppContext, userId: string, chatId: string): Promise<Chat> {
  const access = await requireChatAccess(context.repositories, userId, chatId);
  const chat = await context.repositories.chats.findChatView(chatId, userId);
  if (!chat) throw new AppError('CHAT_NOT_FOUND', `Chat ${chatId} does not exist`);
  return toChat(chat, access);
}

/** Only the text of a public chat reaches people who did not ask for it. */
export function assertAcceptableChatText(
  chat: Pick<Chat, 'name' | 'topicLabels' | 'privacy'>,
): void {
  if (chat.privacy === 'private') return;
  assertNotAbusive('name', chat.name);
  chat.topicLabels.forEach(label => assertNotAbusive('topicLabels', label));
}

export async function createGroupChat(
  context: AppContext,
  userId: string,
  request: CreateChatRequest,
): Promise<Chat> {
  assertAcceptableChatText(request);

  const chatId = randomUUID();
  const createdAt = context.clock.now();
  await context.repositories.runInTransaction(async transaction => {
    await transaction.chats.insertChat({
      ...request,
      id: chatId,
      kind: 'group',
      inviteToken: createInviteToken(),
      lat: request.lat ?? null,
      lng: request.lng ?? null,
      createdBy: userId,
      createdAt,
    });
    await transaction.memberships.insertMembership({
      chatId,
      userId,
      role: 'admin',
      joinedAt: createdAt,
    });
  });
  announceJoin(context.io, userId, chatId);
  return getChat(context, userId, chatId);
}

/**
 * Creates a chat that nobody can find or join: a DM, a selfie room or a post discussion. Returns
 * its id. After the commit, call `announceJoin` for each member.
 */
export async function insertUnlistedChat(
  transaction: Repositories,
  kind: Exclude<ChatKind, 'group'>,
  memberIds: string[],
  createdAt: Date,
): Promise<string> {
  const chatId = randomUUID();
  await transaction.chats.insertChat({
    id: chatId,
    kind,
    type: 'regular',
    name: '',
    topicLabels: [],
    privacy: 'private',
    inviteToken: null,
    lat: null,
    lng: null,
    createdBy: null,
    createdAt,
  });
  for (const userId of memberIds) {
    await transaction.memberships.insertMembership({
      chatId,
      userId,
      role: 'publisher',
      joinedAt: createdAt,
    });
  }
  return chatId;
}
