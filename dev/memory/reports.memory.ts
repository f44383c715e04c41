import type { ReportRepository } from '../../backend/src/modules/moderation/reports.repository';
import type { MemoryTables } from './memoryTables';

export function createMemoryReportRepository(_tables: MemoryTables): ReportRepository {
  return {};
}
