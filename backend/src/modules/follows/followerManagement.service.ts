import { idSchema, type Follower, type Page, type PageQuery } from '@samesky/contract';
import { z } from 'zod';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import { createPage, cursorTimeSchema, decodeCursor } from '../../pagination';
import { lockOwnedChannel, requireOwnedChannel } from '../channels/channelAccess.service';
import { announceUnfollow } from './follows.events';
import { toFollower } from './follows.responses';

const followerPositionSchema = z.object({
  createdAt: cursorTimeSchema,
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
      await transaction.channelBans.insertBan(channelId, userId);
    } else if (!wasFollower) {
      throw new AppError('MEMBER_NOT_FOUND', `User ${userId} does not follow channel ${channelId}`);
    }
  });
  await announceUnfollow(context, userId, channelId, 'removed');
}
