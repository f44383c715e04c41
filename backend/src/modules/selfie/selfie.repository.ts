import type { Database } from '../../database/pool';

export interface SelfieEntryRecord {
  userId: string;
  imageId: string;
  matchedChatId: string | null;
  enqueuedAt: Date;
}

export interface SelfieRepository {}

export function createSelfieRepository(_database: Database): SelfieRepository {
  return {};
}
