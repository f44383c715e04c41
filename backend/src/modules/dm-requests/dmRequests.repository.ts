import type { Database } from '../../database/pool';

export interface DmRequestRecord {
  id: string;
  fromId: string;
  toId: string;
  status: 'pending' | 'accepted' | 'declined';
  createdAt: Date;
}

export interface DmRequestRepository {}

export function createDmRequestRepository(_database: Database): DmRequestRepository {
  return {};
}
