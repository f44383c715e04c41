import type { Database } from '../../database/pool';

export interface ProfileRepository {}

export function createProfileRepository(_database: Database): ProfileRepository {
  return {};
}
