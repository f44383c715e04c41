import type { CaptureRepository } from '../../backend/src/modules/captures/captures.repository';
import type { MemoryTables } from './memoryTables';

export function createMemoryCaptureRepository(_tables: MemoryTables): CaptureRepository {
  return {};
}
