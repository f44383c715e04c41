import type { PublicLabelRepository } from '../../backend/src/modules/topics/publicLabels.repository';
import type { MemoryTables } from './memoryTables';

export function createMemoryPublicLabelRepository(_tables: MemoryTables): PublicLabelRepository {
  return {};
}
