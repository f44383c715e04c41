import { minBy, remove } from 'es-toolkit';

import type {
  SelfieEntryRecord,
  SelfieEntryView,
  SelfieRepository,
} from '../../backend/src/modules/selfie/selfie.repository';
import { isEitherBlocked } from './blocks.memory';
import { markImageAttached, type MemoryTables } from './memoryTables';

function hasReported(tables: MemoryTables, reporterId: string, targetId: string): boolean {
  return tables.reports.some(row => row.reporterId === reporterId && row.targetUserId === targetId);
}

function canMatch(tables: MemoryTables, firstId: string, secondId: string): boolean {
  return (
    firstId !== secondId &&
    !isEitherBlocked(tables, firstId, secondId) &&
    !hasReported(tables, firstId, secondId) &&
    !hasReported(tables, secondId, firstId)
  );
}

function findPartner(tables: MemoryTables, entry: SelfieEntryRecord): SelfieEntryView['partner'] {
  const other = tables.selfieEntries.find(
    row => row !== entry && row.matchedChatId !== null && row.matchedChatId === entry.matchedChatId,
  );
  const user = tables.users.find(({ id }) => id === other?.userId);
  return other && user ? { id: user.id, username: user.username, imageId: other.imageId } : null;
}

function getUserIds(entries: SelfieEntryRecord[]): string[] {
  return entries.map(entry => entry.userId);
}

export function createMemorySelfieRepository(tables: MemoryTables): SelfieRepository {
  function listEntries(userIds: string[]): SelfieEntryRecord[] {
    return tables.selfieEntries.filter(entry => userIds.includes(entry.userId));
  }

  return {
    lockQueue: () => Promise.resolve(),

    async findEntry(userId) {
      const [entry] = listEntries([userId]);
      return entry ? { ...entry, partner: findPartner(tables, entry) } : null;
    },

    async saveWaitingEntry(entry) {
      remove(tables.selfieEntries, row => row.userId === entry.userId);
      tables.selfieEntries.push({ ...entry, matchedChatId: null, disconnectedAt: null });
      markImageAttached(tables, entry.imageId);
    },

    async findCandidateId(userId, enqueuedAfter) {
      const candidates = tables.selfieEntries.filter(
        row =>
          !row.matchedChatId &&
          row.enqueuedAt > enqueuedAfter &&
          canMatch(tables, userId, row.userId),
      );
      return minBy(candidates, row => row.enqueuedAt.getTime())?.userId ?? null;
    },

    async markMatched(userIds, chatId) {
      for (const entry of listEntries(userIds)) entry.matchedChatId = chatId;
    },

    async deleteEntries(userIds) {
      remove(tables.selfieEntries, row => userIds.includes(row.userId));
    },

    deleteExpiredEntries: async enqueuedUntil =>
      getUserIds(
        remove(tables.selfieEntries, row => !row.matchedChatId && row.enqueuedAt <= enqueuedUntil),
      ),

    listMatchedUserIds: async () =>
      getUserIds(tables.selfieEntries.filter(row => row.matchedChatId)),

    async markConnected(userIds) {
      for (const entry of listEntries(userIds)) entry.disconnectedAt = null;
    },

    async markDisconnected(userIds, disconnectedAt) {
      for (const entry of listEntries(userIds)) {
        if (entry.matchedChatId) entry.disconnectedAt ??= disconnectedAt;
      }
    },

    listDisconnectedUserIds: async disconnectedUntil =>
      getUserIds(
        tables.selfieEntries.filter(
          row => row.disconnectedAt && row.disconnectedAt <= disconnectedUntil,
        ),
      ),
  };
}
