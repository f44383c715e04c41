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
import { revokeStaleSubscriptions } from '../messages/subscriptions.service';
import { lockExistingChat, requireChatAdmin, requireChatMember } from './chatAuthorization.service';
import { announceChatUpdate } from './chats.events';
import type { ChatSettings } from './chats.repository';
import { assertAcceptableChatText, getChat } from './chats.service';

function mergeSettings(chat: ChatSettings, changes: UpdateChatRequest): ChatSettings {
  const isTurningPrivate = chat.privacy === 'public' && changes.privacy === 'private';
  return {
    name: changes.name ?? chat.name,
    topicLabels: changes.topicLabels ?? chat.topicLabels,
    privacy: changes.privacy ?? chat.privacy,
    type: changes.type ?? chat.type,
    lat: changes.lat === undefined ? chat.lat : changes.lat,
    lng: changes.lng === undefined ? chat.lng : changes.lng,
    // Anyone could read the token while the chat was public.
    inviteToken: isTurningPrivate ? createInviteToken() : chat.inviteToken,
  };
}

/** A change of type gives every member but the admins the role that a new joiner would get. */
export async function updateChat(
  context: AppContext,
  userId: string,
  chatId: string,
  changes: UpdateChatRequest,
): Promise<Chat> {
  await context.repositories.runInTransaction(async transaction => {
    const chat = await lockExistingChat(transaction, chatId);
    await requireChatAdmin(transaction, userId, chatId);
    const settings = mergeSettings(chat, changes);
    assertAcceptableChatText(settings);

    await transaction.chats.updateSettings(chatId, settings);
    if (settings.type !== chat.type) {
      await transaction.memberships.setNonAdminRoles(chatId, getJoinRole(settings.type));
    }
  });
  if (changes.privacy === 'private') {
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
