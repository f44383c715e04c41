import type { Database } from '../../database/pool';

export interface EmailCodeRepository {}

export function createEmailCodeRepository(_database: Database): EmailCodeRepository {
  return {};
}
