import type {
  AccountRepository,
  UserRecord,
} from '../../backend/src/modules/accounts/accounts.repository';
import { copyRow, type MemoryTables } from './memoryTables';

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
  };
}
