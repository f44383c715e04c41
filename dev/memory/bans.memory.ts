import { remove } from 'es-toolkit';

import type { BanRepository } from '../../backend/src/modules/bans/bans.repository';
import { listUsersAfter } from './accounts.memory';
import type { MemoryTables } from './memoryTables';

export function isBanned(tables: MemoryTables, targetId: string, userId: string): boolean {
  return tables.bans.some(ban => ban.targetId === targetId && ban.userId === userId);
}

export function createMemoryBanRepository(tables: MemoryTables): BanRepository {
  return {
    async insertBan(targetId, userId) {
      if (!isBanned(tables, targetId, userId)) tables.bans.push({ targetId, userId });
    },

    async deleteBan(targetId, userId) {
      remove(tables.bans, ban => ban.targetId === targetId && ban.userId === userId);
    },

    listBannedUsers: async (targetId, afterUsername, limit) =>
      listUsersAfter(tables, afterUsername)
        .filter(user => isBanned(tables, targetId, user.id))
        .slice(0, limit),
  };
}
