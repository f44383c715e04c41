import type { DiscoverRepository } from '../../backend/src/modules/discover/discover.repository';
import type { MemoryTables } from './memoryTables';

export function createMemoryDiscoverRepository(_tables: MemoryTables): DiscoverRepository {
  return {};
}
