import type { FollowRepository } from '../../backend/src/modules/follows/follows.repository';
import type { MemoryTables } from './memoryTables';

export function createMemoryFollowRepository(_tables: MemoryTables): FollowRepository {
  return {};
}
