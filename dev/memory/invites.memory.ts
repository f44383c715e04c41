import type { InviteRepository } from '../../backend/src/modules/invites/invites.repository';
import type { MemoryTables } from './memoryTables';

export function createMemoryInviteRepository(_tables: MemoryTables): InviteRepository {
  return {};
}
