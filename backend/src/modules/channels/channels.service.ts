import { randomUUID } from 'node:crypto';

import {
  idSchema,
  type Channel,
  type ChannelListItem,
  type CreateChannelRequest,
  type InviteTokenResponse,
  type Page,
  type PageQuery,
  type UpdateChannelRequest,
} from '@samesky/contract';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { createPage, cursorTimeSchema, decodeCursor } from '../../pagination';
import { getChannelViewerRoom, getUserRoom } from '../../realtime/rooms';
import { createInviteToken } from '../../tokens';
import { announceFollow } from '../follows/follows.events';
import { purgeReleasedImages, requireAttachableImage } from '../images/images.service';
import { isTurningPrivate } from '../invites/inviteRules';
import { assertNotAbusive } from '../moderation/abusiveText';
import { lockOwnedChannel, requireReadableChannel } from './channelAccess.service';
import { announceChannelUpdate, closeChannelToNonFollowers } from './channels.events';
import type { ChannelSettings } from './channels.repository';
import { toChannel, toChannelListItem } from './channels.responses';

const channelPositionSchema = z.object({
  lastActivityAt: cursorTimeSchema,
  id: idSchema,
});

function assertAcceptableSettings({ privacy, name, tag }: ChannelSettings): void {
  if (privacy === 'private') return;
  assertNotAbusive('name', name);
  if (tag) assertNotAbusive('tag', tag);
}

export async function getChannel(
  context: AppContext,
  userId: string,
  channelId: string,
): Promise<Channel> {
  return toChannel(await requireReadableChannel(context.repositories, userId, channelId));
}

export async function listJoinedChannels(
  context: AppContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ChannelListItem>> {
  const position = decodeCursor(cursor, channelPositionSchema);
  const channels = await context.repositories.channels.listJoinedChannels(
    userId,
    position,
    limit + 1,
  );
  return createPage(channels.map(toChannelListItem), limit, ({ lastActivityAt, id }) => ({
    lastActivityAt,
    id,
  }));
}

export async function createChannel(
  context: AppContext,
  userId: string,
  request: CreateChannelRequest,
): Promise<Channel> {
  const settings: ChannelSettings = {
    ...request,
    inviteToken: createInviteToken(),
    tag: request.tag ?? null,
    imageId: request.imageId ?? null,
    lat: request.lat ?? null,
    lng: request.lng ?? null,
  };
  assertAcceptableSettings(settings);
  if (request.imageId) await requireAttachableImage(context, userId, request.imageId);

  const channelId = randomUUID();
  await context.repositories.channels.insertChannel({
    ...settings,
    id: channelId,
    ownerId: userId,
    createdAt: context.clock.now(),
  });
  announceFollow(context.io, userId, channelId);
  return getChannel(context, userId, channelId);
}

export async function updateChannel(
  context: AppContext,
  userId: string,
  channelId: string,
  request: UpdateChannelRequest,
): Promise<Channel> {
  if (request.imageId) await requireAttachableImage(context, userId, request.imageId);

  const wasMadePrivate = await context.repositories.runInTransaction(async transaction => {
    const channel = await lockOwnedChannel(transaction, userId, channelId);
    const settings: ChannelSettings = { ...channel, ...request };
    assertAcceptableSettings(settings);
    if (isTurningPrivate(channel, request)) settings.inviteToken = createInviteToken();
    await transaction.channels.updateChannel(channelId, settings);
    return isTurningPrivate(channel, request);
  });

  if (wasMadePrivate) await closeChannelToNonFollowers(context, channelId);
  announceChannelUpdate(context.io, channelId);
  if (request.imageId !== undefined) await purgeReleasedImages(context);
  return getChannel(context, userId, channelId);
}

export async function regenerateChannelInviteToken(
  context: AppContext,
  userId: string,
  channelId: string,
): Promise<InviteTokenResponse> {
  const inviteToken = createInviteToken();
  await context.repositories.runInTransaction(async transaction => {
    const channel = await lockOwnedChannel(transaction, userId, channelId);
    await transaction.channels.updateChannel(channelId, { ...channel, inviteToken });
  });
  context.io
    .to([getUserRoom(userId), getChannelViewerRoom(channelId)])
    .emit('channel.updated', { channelId });
  return { inviteToken };
}
