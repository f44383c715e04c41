import { usernameSchema, type Page, type PageQuery, type PublicUser } from '@samesky/contract';

import type { AppContext } from '../../context';
import { createPage, decodeCursor } from '../../pagination';
import { toPublicUser } from '../accounts/accounts.responses';
import type { ChatUserPair } from '../chats/chatAccess.repository';
import { requireChatAdmin } from '../chats/chatAuthorization.service';

export async function listBannedUsers(
  { repositories }: AppContext,
  requesterId: string,
  chatId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PublicUser>> {
  await requireChatAdmin(repositories, requesterId, chatId);
  const afterUsername = decodeCursor(cursor, usernameSchema);
  const users = await repositories.memberships.listBannedUsers(chatId, afterUsername, limit + 1);
  return createPage(users.map(toPublicUser), limit, user => user.username);
}

/** The user may join again, but does not become a member by this call. */
export async function liftBan(
  { repositories }: AppContext,
  requesterId: string,
  { chatId, userId }: ChatUserPair,
): Promise<void> {
  await requireChatAdmin(repositories, requesterId, chatId);
  await repositories.memberships.deleteBan(chatId, userId);
}
