import { remove } from 'es-toolkit';

import type { AccountDeletionRepository } from '../../backend/src/modules/accounts/accountDeletion.repository';
import type { MemoryTables } from './memoryTables';

/** The foreign keys to `users` that cascade. */
function deleteDependentRows(tables: MemoryTables, userId: string): void {
  const tablesWithUserId: { userId: string }[][] = [
    tables.bans,
    tables.captures,
    tables.discussionReads,
    tables.notifications,
    tables.selfieEntries,
    tables.sessions,
  ];
  for (const table of tablesWithUserId) remove(table, row => row.userId === userId);
  remove(tables.blocks, row => row.blockerId === userId || row.blockedId === userId);
  remove(tables.dmRequests, row => row.fromId === userId || row.toId === userId);
  remove(tables.emailCodes, row => row.requesterId === userId);
}

/** The foreign keys to `users` that are set to null. */
function clearReferences(tables: MemoryTables, userId: string): void {
  for (const chat of tables.chats) if (chat.createdBy === userId) chat.createdBy = null;
  for (const image of tables.images) if (image.uploaderId === userId) image.uploaderId = null;
  for (const report of tables.reports) {
    if (report.reporterId === userId) report.reporterId = null;
    if (report.targetUserId === userId) report.targetUserId = null;
  }
}

export function createMemoryAccountDeletionRepository(
  tables: MemoryTables,
): AccountDeletionRepository {
  const deletions: { userId: string; startedAt: Date }[] = [];

  return {
    async startDeletion(userId, startedAt) {
      deletions.push({ userId, startedAt });
      remove(tables.sessions, session => session.userId === userId);
      const user = tables.users.find(({ id }) => id === userId);
      if (user) Object.assign(user, { email: null, profileShared: false });
    },

    listUnfinishedDeletions: async startedBefore =>
      deletions.filter(row => row.startedAt < startedBefore).map(row => row.userId),

    listOwnedChannelIds: async userId =>
      tables.channels.filter(channel => channel.ownerId === userId).map(channel => channel.id),

    async deleteUser(userId) {
      const [user] = remove(tables.users, ({ id }) => id === userId);
      remove(tables.notifications, row => row.type !== 'post' && row.sourceName === user?.username);
      remove(deletions, row => row.userId === userId);
      deleteDependentRows(tables, userId);
      clearReferences(tables, userId);
    },
  };
}
