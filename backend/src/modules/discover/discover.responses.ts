import type { DiscoverChannel, DiscoverChat } from '@samesky/contract';
import { round } from 'es-toolkit';

import { getThumbnailUrl } from '../images/images.responses';
import type { ListingRecord } from './listings.sql';

export function roundDistance(distanceKm: number | null): number | null {
  return distanceKm === null ? null : round(distanceKm, 1);
}

export function toDiscoverChat(chat: ListingRecord): DiscoverChat {
  return {
    id: chat.id,
    name: chat.name,
    type: chat.type ?? 'regular',
    topicLabels: chat.labels,
    memberCount: chat.memberCount,
    lat: chat.lat,
    lng: chat.lng,
    distanceKm: roundDistance(chat.distanceKm),
    messages24h: chat.messages24h,
    isJoined: chat.isJoined,
  };
}

export function toDiscoverChannel(channel: ListingRecord): DiscoverChannel {
  return {
    id: channel.id,
    name: channel.name,
    description: channel.description ?? '',
    tag: channel.labels[0] ?? null,
    imageUrl: channel.imageId && getThumbnailUrl(channel.imageId),
    followerCount: channel.memberCount,
    distanceKm: roundDistance(channel.distanceKm),
    isJoined: channel.isJoined,
  };
}
