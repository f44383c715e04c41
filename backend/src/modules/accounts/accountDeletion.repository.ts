import type { Database } from '../../database/pool';

export interface AccountDeletionRepository {}

export function createAccountDeletionRepository(_database: Database): AccountDeletionRepository {
  return {};
}
