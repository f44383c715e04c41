import type { Database } from '../../database/pool';

export interface InviteRepository {}

export function createInviteRepository(_database: Database): InviteRepository {
  return {};
}
