import type { Database } from '../../database/pool';

export interface PublicLabelRepository {}

export function createPublicLabelRepository(_database: Database): PublicLabelRepository {
  return {};
}
