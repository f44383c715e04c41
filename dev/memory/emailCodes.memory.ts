import type { EmailCodeRepository } from '../../backend/src/modules/email/emailCodes.repository';
import type { MemoryTables } from './memoryTables';

export function createMemoryEmailCodeRepository(_tables: MemoryTables): EmailCodeRepository {
  return {};
}
