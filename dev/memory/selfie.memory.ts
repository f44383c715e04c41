import type { SelfieRepository } from '../../backend/src/modules/selfie/selfie.repository';
import type { MemoryTables } from './memoryTables';

export function createMemorySelfieRepository(_tables: MemoryTables): SelfieRepository {
  return {};
}
