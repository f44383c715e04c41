import type { AccountDeletionRepository } from '../../backend/src/modules/accounts/accountDeletion.repository';
import type { MemoryTables } from './memoryTables';

export function createMemoryAccountDeletionRepository(
  _tables: MemoryTables,
): AccountDeletionRepository {
  return {};
}
