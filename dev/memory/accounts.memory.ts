import { isUndefined, omitBy, sortBy } from 'es-toolkit';

import type {
  AccountRepository,
  UserRecord,
} from '../../backend/src/modules/accounts/accounts.repository';
import { copyRow, markImageAttached, type MemoryTables } from './memoryTables';

export function findUsername(tables: MemoryTables, userId: string | null): string | null {
  return tables.users.find(({ id }) => id === userId)?.username ?? null;
}

/** Ordered by username. */
export function listUsersAfter(tables: MemoryTables, afterUsername: string | null): UserRecord[] {
  return sortBy(tables.users, ['username'])
    .filter(user => afterUsername === null || user.username > afterUsername)
    .map(user => ({ ...user }));
}

export function createMemoryAccountRepository(tables: MemoryTables): AccountRepository {
  return {
    async insertUser(newUser) {
      if (tables.users.some(user => user.username === newUser.username)) return null;
      const user: UserRecord = {
        ...newUser,
        email: null,
        avatarImageId: null,
        profileShared: false,
        adultConfirmed: false,
        suspendedAt: null,
      };
      tables.users.push(user);
      return copyRow(user);
    },

    findUserById: async userId => copyRow(tables.users.find(user => user.id === userId)),

    findUserByUsername: async username =>
      copyRow(tables.users.find(user => user.username === username)),

    findUserByEmail: async email => copyRow(tables.users.find(user => user.email === email)),

    async updateUser(userId, changes) {
      const user = tables.users.find(({ id }) => id === userId);
      if (!user) return null;
      markImageAttached(tables, changes.avatarImageId);
      return copyRow<UserRecord>(Object.assign(user, omitBy(changes, isUndefined)));
    },

    async setEmail(userId, email) {
      if (tables.users.some(user => user.email === email && user.id !== userId)) return false;
      const user = tables.users.find(({ id }) => id === userId);
      if (user) user.email = email;
      return true;
    },

    async setSuspendedAt(userId, suspendedAt) {
      const user = tables.users.find(({ id }) => id === userId);
      if (user) user.suspendedAt = suspendedAt;
    },
  };
}
