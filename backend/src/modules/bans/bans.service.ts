import { usernameSchema, type Page, type PageQuery, type PublicUser } from '@samesky/contract';

import type { AppContext } from '../../context';
import { createPage, decodeCursor } from '../../pagination';
import { toPublicUser } from '../accounts/accounts.responses';
import { requireOwnedChannel } from '../channels/channelAccess.service';
import { requireChatAdmin } from '../chats/chatAuthorization.service';
import type { BanRepository } from './bans.repository';

// `removeMember` and `removeFollower` create the bans.

interface BanTarget {
  kind: 'chat' | 'channel';
  id: string;
}

/** Throws unless the requester is an admin of the chat or the owner of the channel. */
async function requireManagedBans(
  { repositories }: AppContext,
  requesterId: string,
  target: BanTarget,
): Promise<BanRepository> {
  if (target.kind === 'chat') {
    await requireChatAdmin(repositories, requesterId, target.id);
    return repositories.chatBans;
  }
  await requireOwnedChannel(repositories, requesterId, target.id);
  return repositories.channelBans;
}

export async function listBannedUsers(
  context: AppContext,
  requesterId: string,
  target: BanTarget,
  { cursor, limit }: PageQuery,
): Promise<Page<PublicUser>> {
  const bans = await requireManagedBans(context, requesterId, target);
  const afterUsername = decodeCursor(cursor, usernameSchema);
  const users = await bans.listBannedUsers(target.id, afterUsername, limit + 1);
  return createPage(users.map(toPublicUser), limit, user => user.username);
}

/** The user may join or follow again, but does not do so by this call. */
export async function liftBan(
  context: AppContext,
  requesterId: string,
  target: BanTarget,
  userId: string,
): Promise<void> {
  const bans = await requireManagedBans(context, requesterId, target);
  await bans.deleteBan(target.id, userId);
}
