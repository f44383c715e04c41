import type { DmRequestRepository } from '../../backend/src/modules/dm-requests/dmRequests.repository';
import type { MemoryTables } from './memoryTables';

export function createMemoryDmRequestRepository(_tables: MemoryTables): DmRequestRepository {
  return {};
}
