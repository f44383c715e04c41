import type { Database } from '../../database/pool';

export interface BlockRecord {
  blockerId: string;
  blockedId: string;
  createdAt: Date;
}

export interface BlockRepository {}

export function createBlockRepository(_database: Database): BlockRepository {
  return {};
}
