import type { Channel, JoinRequest } from '@samesky/contract';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import { getUserRoom } from '../../realtime/rooms';
import { assertNotBanned, requireReadableChannel } from '../channels/channelAccess.service';
import { toChannel } from '../channels/channels.responses';
import { getChannel } from '../channels/channels.service';
import { findInviteRefusal } from '../invites/inviteRules';
import { announceFollow, announceUnfollow } from './follows.events';

/** Following again changes nothing, so a retry is safe. */
export async function followChannel(
  context: AppContext,
  userId: string,
  channelId: string,
  request: JoinRequest,
): Promise<Channel> {
  await context.repositories.runInTransaction(async transaction => {
    await transaction.channels.lockChannel(channelId);
    const channel = await transaction.channels.findChannelView(channelId, userId);
    if (!channel) throw new AppError('CHANNEL_NOT_FOUND', `Channel ${channelId} does not exist`);
    if (channel.role !== null) return;
    const inviteRefusal = findInviteRefusal(channel, request);
    if (inviteRefusal) throw inviteRefusal;
    assertNotBanned(channel);
    await transaction.follows.insertFollow({ channelId, userId, createdAt: context.clock.now() });
  });
  announceFollow(context.io, userId, channelId);
  return getChannel(context, userId, channelId);
}

export async function unfollowChannel(
  context: AppContext,
  userId: string,
  channelId: string,
): Promise<void> {
  const wasFollower = await context.repositories.runInTransaction(async transaction => {
    await transaction.channels.lockChannel(channelId);
    const channel = await requireReadableChannel(transaction, userId, channelId);
    if (channel.role === 'owner') {
      throw new AppError('OWNER_CANNOT_UNFOLLOW', `The user owns channel ${channelId}`);
    }
    return transaction.follows.deleteFollow(channelId, userId);
  });
  if (wasFollower) await announceUnfollow(context, userId, channelId, 'left');
}

export async function setChannelMuted(
  context: AppContext,
  userId: string,
  channelId: string,
  isMuted: boolean,
): Promise<Channel> {
  const channel = await requireReadableChannel(context.repositories, userId, channelId);
  if (channel.role !== 'follower') {
    throw new AppError('NOT_A_FOLLOWER', `The user does not follow channel ${channelId}`);
  }
  await context.repositories.follows.setMuted(channelId, userId, isMuted);
  context.io.to(getUserRoom(userId)).emit('channel.updated', { channelId });
  return toChannel({ ...channel, isMuted });
}

/** Has no effect for a reader who does not follow the channel. */
export async function markChannelRead(
  context: AppContext,
  userId: string,
  channelId: string,
  sequence: number,
): Promise<void> {
  const { repositories, io } = context;
  await requireReadableChannel(repositories, userId, channelId);
  const lastReadSequence = await repositories.follows.advanceReadCursor(
    channelId,
    userId,
    sequence,
  );
  if (lastReadSequence !== null) {
    io.to(getUserRoom(userId)).emit('channel.read', { channelId, lastReadSequence });
  }
}
