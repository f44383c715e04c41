import { AppError } from '../../appError';
import type { Repositories } from '../../database/repositories';
import type { ChannelView } from './channels.repository';

/** A private channel is indistinguishable from a missing one for anyone outside it. */
export function isChannelVisible(channel: ChannelView | null): channel is ChannelView {
  return channel !== null && (channel.privacy === 'public' || channel.role !== null);
}

export function assertNotBanned(channel: ChannelView): void {
  if (channel.isBanned) {
    throw new AppError('BANNED', `The user is banned from channel ${channel.id}`);
  }
}

export function assertOwner(channel: ChannelView): void {
  if (channel.role !== 'owner') {
    throw new AppError('OWNER_REQUIRED', `The user does not own channel ${channel.id}`);
  }
}

export async function requireReadableChannel(
  repositories: Repositories,
  userId: string,
  channelId: string,
): Promise<ChannelView> {
  const channel = await repositories.channels.findChannelView(channelId, userId);
  if (!isChannelVisible(channel)) {
    throw new AppError('CHANNEL_NOT_FOUND', `Channel ${channelId} does not exist`);
  }
  assertNotBanned(channel);
  return channel;
}

export async function requireOwnedChannel(
  repositories: Repositories,
  userId: string,
  channelId: string,
): Promise<ChannelView> {
  const channel = await requireReadableChannel(repositories, userId, channelId);
  assertOwner(channel);
  return channel;
}

/** The result stays current until `transaction` ends. */
export async function lockOwnedChannel(
  transaction: Repositories,
  userId: string,
  channelId: string,
): Promise<ChannelView> {
  await transaction.channels.lockChannel(channelId);
  return requireOwnedChannel(transaction, userId, channelId);
}
