import {
  getJoinRole,
  type Chat,
  type InviteTokenResponse,
  type UpdateChatRequest,
} from '@samesky/contract';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import { getChatViewerRoom, getUserRoom } from '../../realtime/rooms';
import { createInviteToken } from '../../tokens';
import { isTurningPrivate } from '../invites/inviteRules';
import { revokeStaleSubscriptions } from '../messages/subscriptions.service';
import { lockExistingChat, requireChatAdmin, requireChatMember } from './chatAuthorization.service';
import { announceChatUpdate } from './chats.events';
import type { ChatSettings } from './chats.repository';
import { assertAcceptableChatText, getChat } from './chats.service';

/** A change of type gives every member but the admins the role that a new joiner would get. */
export async function updateChat(
  context: AppContext,
  userId: string,
  chatId: string,
  changes: UpdateChatRequest,
): Promise<Chat> {
  const wasMadePrivate = await context.repositories.runInTransaction(async transaction => {
    const chat = await lockExistingChat(transaction, chatId);
    await requireChatAdmin(transaction, userId, chatId);
    const settings: ChatSettings = { ...chat, ...changes };
    assertAcceptableChatText(settings);
    if (isTurningPrivate(chat, changes)) settings.inviteToken = createInviteToken();

    await transaction.chats.updateSettings(chatId, settings);
    if (settings.type !== chat.type) {
      await transaction.memberships.setNonAdminRoles(chatId, getJoinRole(settings.type));
    }
    return isTurningPrivate(chat, changes);
  });
  if (wasMadePrivate) {
    await revokeStaleSubscriptions(context, getChatViewerRoom(chatId), 'madePrivate');
  }
  announceChatUpdate(context.io, chatId);
  return getChat(context, userId, chatId);
}

export async function regenerateChatInviteToken(
  context: AppContext,
  userId: string,
  chatId: string,
): Promise<InviteTokenResponse> {
  const inviteToken = createInviteToken();
  await context.repositories.runInTransaction(async transaction => {
    const chat = await lockExistingChat(transaction, chatId);
    await requireChatAdmin(transaction, userId, chatId);
    await transaction.chats.updateSettings(chatId, { ...chat, inviteToken });
  });
  announceChatUpdate(context.io, chatId);
  return { inviteToken };
}

export async function setChatMuted(
  context: AppContext,
  userId: string,
  chatId: string,
  isMuted: boolean,
): Promise<Chat> {
  const { kind } = await requireChatMember(context.repositories, userId, chatId);
  if (kind === 'postDiscussion') {
    throw new AppError('FORBIDDEN', `Chat ${chatId} is a post discussion; mute its channel`);
  }
  await context.repositories.memberships.setMuted(chatId, userId, isMuted);
  context.io.to(getUserRoom(userId)).emit('chat.updated', { chatId });
  return getChat(context, userId, chatId);
}
