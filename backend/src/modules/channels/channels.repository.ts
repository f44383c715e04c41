import type { Privacy } from '@samesky/contract';

import type { Database } from '../../database/pool';

export interface ChannelRecord {
  id: string;
  ownerId: string;
  name: string;
  description: string;
  privacy: Privacy;
  inviteToken: string;
  tag: string | null;
  imageId: string | null;
  lat: number | null;
  lng: number | null;
  followerCount: number;
  lastSequence: number;
  lastActivityAt: Date;
  createdAt: Date;
}

export interface ChannelRepository {}

export function createChannelRepository(_database: Database): ChannelRepository {
  return {};
}
