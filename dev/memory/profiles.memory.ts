import type { ProfileRepository } from '../../backend/src/modules/profiles/profiles.repository';
import type { MemoryTables } from './memoryTables';

export function createMemoryProfileRepository(_tables: MemoryTables): ProfileRepository {
  return {};
}
