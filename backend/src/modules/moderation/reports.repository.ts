import type { Database } from '../../database/pool';

export interface ReportRepository {}

export function createReportRepository(_database: Database): ReportRepository {
  return {};
}
