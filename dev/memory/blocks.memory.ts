import { remove } from 'es-toolkit';

import type { BlockRepository } from '../../backend/src/modules/blocks/blocks.repository';
import { listUsersAfter } from './accounts.memory';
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
    async insertBlock(block) {
      if (!hasBlocked(tables, block.blockerId, block.blockedId)) tables.blocks.push({ ...block });
    },

    async deleteBlock(blockerId, blockedId) {
      remove(tables.blocks, row => row.blockerId === blockerId && row.blockedId === blockedId);
    },

    listBlockedUsers: async (blockerId, afterUsername, limit) =>
      listUsersAfter(tables, afterUsername)
        .filter(user => hasBlocked(tables, blockerId, user.id))
        .slice(0, limit),

    listBlockerIds: async blockedIds =>
      tables.blocks.filter(row => blockedIds.includes(row.blockedId)).map(row => row.blockerId),

    hasBlocked: async (blockerId, blockedId) => hasBlocked(tables, blockerId, blockedId),

    isEitherBlocked: async (firstId, secondId) => isEitherBlocked(tables, firstId, secondId),
  };
}
