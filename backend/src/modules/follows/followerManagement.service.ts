import {
  idSchema,
  timestampSchema,
  usernameSchema,
  type Follower,
  type Page,
  type PageQuery,
  type PublicUser,
} from '@samesky/contract';
import { z } from 'zod';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import { createPage, decodeCursor } from '../../pagination';
import { toPublicUser } from '../accounts/accounts.responses';
import { lockOwnedChannel, requireOwnedChannel } from '../channels/channelAccess.service';
import { announceUnfollow } from './follows.events';
import { toFollower } from './follows.responses';

const followerPositionSchema = z.object({
  createdAt: timestampSchema.pipe(z.coerce.date()),
  userId: idSchema,
});

interface FollowerRemoval {
  channelId: string;
  userId: string;
  shouldBan: boolean;
}

export async function listFollowers(
  { repositories }: AppContext,
  ownerId: string,
  channelId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Follower>> {
  await requireOwnedChannel(repositories, ownerId, channelId);
  const position = decodeCursor(cursor, followerPositionSchema);
  const followers = await repositories.follows.listFollowers(channelId, position, limit + 1);
  return createPage(followers.map(toFollower), limit, ({ createdAt, userId }) => ({
    createdAt,
    userId,
  }));
}

/** A ban does not require a follow, so that unfollowing first does not evade it. */
export async function removeFollower(
  context: AppContext,
  ownerId: string,
  { channelId, userId, shouldBan }: FollowerRemoval,
): Promise<void> {
  await context.repositories.runInTransaction(async transaction => {
    await lockOwnedChannel(transaction, ownerId, channelId);
    if (userId === ownerId) {
      throw new AppError('OWNER_CANNOT_UNFOLLOW', `User ${userId} owns channel ${channelId}`);
    }
    if (!(await transaction.accounts.findUserById(userId))) {
      throw new AppError('USER_NOT_FOUND', `User ${userId} does not exist`);
    }
    const wasFollower = await transaction.follows.deleteFollow(channelId, userId);
    if (shouldBan) {
      await transaction.follows.insertBan(channelId, userId);
    } else if (!wasFollower) {
      throw new AppError('MEMBER_NOT_FOUND', `User ${userId} does not follow channel ${channelId}`);
    }
  });
  await announceUnfollow(context, userId, channelId, 'removed');
}

export async function listBannedUsers(
  { repositories }: AppContext,
  ownerId: string,
  channelId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PublicUser>> {
  await requireOwnedChannel(repositories, ownerId, channelId);
  const afterUsername = decodeCursor(cursor, usernameSchema);
  const users = await repositories.follows.listBannedUsers(channelId, afterUsername, limit + 1);
  return createPage(users.map(toPublicUser), limit, user => user.username);
}

export async function liftBan(
  { repositories }: AppContext,
  ownerId: string,
  channelId: string,
  userId: string,
): Promise<void> {
  await requireOwnedChannel(repositories, ownerId, channelId);
  await repositories.follows.deleteBan(channelId, userId);
}
