import type { Database } from '../../database/pool';

export interface FollowRecord {
  channelId: string;
  userId: string;
  isMuted: boolean;
  lastReadSequence: number;
  createdAt: Date;
}

export interface FollowRepository {}

export function createFollowRepository(_database: Database): FollowRepository {
  return {};
}
