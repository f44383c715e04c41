import type { Database } from '../../database/pool';

export interface DiscoverRepository {}

export function createDiscoverRepository(_database: Database): DiscoverRepository {
  return {};
}
