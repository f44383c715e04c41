import { getCoordinates, type OptionalCoordinates } from '@samesky/contract';

import type { ListingRecord, Viewer } from '../../backend/src/modules/discover/listings.sql';
import { isBanned } from './bans.memory';
import { findMembership } from './memberships.memory';
import type { MemoryTables } from './memoryTables';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

function getDistanceKm(viewer: Viewer, target: OptionalCoordinates): number | null {
  const from = getCoordinates(viewer);
  const to = getCoordinates(target);
  if (!from || !to) return null;
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

function listChatListings(tables: MemoryTables, viewer: Viewer): ListingRecord[] {
  return tables.chats
    .filter(chat => chat.privacy === 'public' && !isBanned(tables, chat.id, viewer.userId))
    .map(chat => ({
      ...chat,
      kind: 'chat',
      labels: chat.topicLabels,
      distanceKm: getDistanceKm(viewer, chat),
      description: null,
      imageId: null,
      lastActivityAt: chat.lastSequence > 0 ? chat.lastActivityAt : null,
      isJoined: Boolean(findMembership(tables, chat.id, viewer.userId)),
    }));
}

function listChannelListings(tables: MemoryTables, viewer: Viewer): ListingRecord[] {
  const follows = tables.follows.filter(follow => follow.userId === viewer.userId);
  return tables.channels
    .filter(({ id, privacy }) => privacy === 'public' && !isBanned(tables, id, viewer.userId))
    .map(channel => ({
      ...channel,
      kind: 'channel',
      labels: channel.tag === null ? [] : [channel.tag],
      memberCount: channel.followerCount,
      messages24h: 0,
      distanceKm: getDistanceKm(viewer, channel),
      type: null,
      lastActivityAt: channel.lastSequence > 0 ? channel.lastActivityAt : null,
      isJoined:
        channel.ownerId === viewer.userId ||
        follows.some(follow => follow.channelId === channel.id),
    }));
}

/** The public chats and channels from which the viewer is not banned. */
export function listListings(tables: MemoryTables, viewer: Viewer): ListingRecord[] {
  return [...listChatListings(tables, viewer), ...listChannelListings(tables, viewer)];
}
