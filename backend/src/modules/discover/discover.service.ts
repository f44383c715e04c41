import {
  idSchema,
  normalizeLabel,
  type DiscoverChannel,
  type DiscoverChannelsQuery,
  type DiscoverQuery,
  type DiscoverResults,
  type Page,
} from '@samesky/contract';
import { differenceBy, unionBy } from 'es-toolkit';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { createPage, decodeCursor } from '../../pagination';
import type { SearchTerms } from './discover.repository';
import { toDiscoverChannel, toDiscoverChat } from './discover.responses';
import type { Viewer } from './listings.sql';

const CHAT_COUNT = 20;
const CHANNEL_COUNT = 10;
const NEARBY_CHANNEL_COUNT = 5;
/** A shorter list of nearby chats is followed by the popular chats elsewhere. */
const MIN_NEARBY_CHAT_COUNT = 10;

const channelPositionSchema = z.object({ memberCount: z.int32(), id: idSchema });

async function getPopularResults(context: AppContext, viewer: Viewer): Promise<DiscoverResults> {
  const { discover } = context.repositories;
  const [chats, channels] = await Promise.all([
    discover.listPopular(viewer, 'chat', CHAT_COUNT),
    discover.listPopular(viewer, 'channel', CHANNEL_COUNT),
  ]);
  return {
    chats: chats.map(toDiscoverChat),
    channels: channels.map(toDiscoverChannel),
    popularChats: [],
  };
}

async function getNearbyResults(context: AppContext, viewer: Viewer): Promise<DiscoverResults> {
  const { discover } = context.repositories;
  const [chats, nearbyChannels, popularChannels] = await Promise.all([
    discover.listNearby(viewer, 'chat', CHAT_COUNT),
    discover.listNearby(viewer, 'channel', NEARBY_CHANNEL_COUNT),
    discover.listPopular(viewer, 'channel', CHANNEL_COUNT),
  ]);
  const channels = unionBy(nearbyChannels, popularChannels, channel => channel.id);
  const popularChats =
    chats.length < MIN_NEARBY_CHAT_COUNT
      ? await discover.listPopular(viewer, 'chat', CHAT_COUNT)
      : [];
  return {
    chats: chats.map(toDiscoverChat),
    channels: channels.slice(0, CHANNEL_COUNT).map(toDiscoverChannel),
    popularChats: differenceBy(popularChats, chats, chat => chat.id).map(toDiscoverChat),
  };
}

async function getSearchResults(
  context: AppContext,
  viewer: Viewer,
  terms: SearchTerms,
): Promise<DiscoverResults> {
  const { discover } = context.repositories;
  const [chats, channels] = await Promise.all([
    discover.listMatches(viewer, 'chat', terms, CHAT_COUNT),
    discover.listMatches(viewer, 'channel', terms, CHANNEL_COUNT),
  ]);
  // Text is corrected only if it matches nothing, so that "bear" does not also find "beer".
  if (chats.length === 0 && channels.length === 0 && !terms.allowsTypos) {
    return getSearchResults(context, viewer, { ...terms, allowsTypos: true });
  }
  return {
    chats: chats.map(toDiscoverChat),
    channels: channels.map(toDiscoverChannel),
    popularChats: [],
  };
}

export function getDiscoverResults(
  context: AppContext,
  userId: string,
  { lat, lng, query }: DiscoverQuery,
): Promise<DiscoverResults> {
  const viewer = { userId, lat: lat ?? null, lng: lng ?? null };
  if (query) {
    const terms = { text: query, label: normalizeLabel(query), allowsTypos: false };
    return getSearchResults(context, viewer, terms);
  }
  if (viewer.lat === null) return getPopularResults(context, viewer);
  return getNearbyResults(context, viewer);
}

export async function listPublicChannels(
  context: AppContext,
  userId: string,
  { lat, lng, cursor, limit }: DiscoverChannelsQuery,
): Promise<Page<DiscoverChannel>> {
  const { discover } = context.repositories;
  const viewer = { userId, lat: lat ?? null, lng: lng ?? null };
  const position = decodeCursor(cursor, channelPositionSchema);
  const channels = position
    ? await discover.listChannelsAfter(viewer, position, limit + 1)
    : await discover.listPopular(viewer, 'channel', limit + 1);
  return createPage(channels.map(toDiscoverChannel), limit, ({ followerCount, id }) => ({
    memberCount: followerCount,
    id,
  }));
}
