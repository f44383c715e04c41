import type { BlockRepository } from '../../backend/src/modules/blocks/blocks.repository';
import type { MemoryTables } from './memoryTables';

export function hasBlocked(
  tables: MemoryTables,
  blockerId: string,
  blockedId: string | null,
): boolean {
  return tables.blocks.some(row => row.blockerId === blockerId && row.blockedId === blockedId);
}

export function isEitherBlocked(tables: MemoryTables, firstId: string, secondId: string): boolean {
  return hasBlocked(tables, firstId, secondId) || hasBlocked(tables, secondId, firstId);
}

export function createMemoryBlockRepository(tables: MemoryTables): BlockRepository {
  return {
    isEitherBlocked: async (firstId, secondId) => isEitherBlocked(tables, firstId, secondId),
  };
}
