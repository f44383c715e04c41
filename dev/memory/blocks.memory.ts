import type { BlockRepository } from '../../backend/src/modules/blocks/blocks.repository';
import type { MemoryTables } from './memoryTables';

export function createMemoryBlockRepository(_tables: MemoryTables): BlockRepository {
  return {};
}
