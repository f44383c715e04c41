import type { Database } from '../../database/pool';

export interface SuggestionRepository {}

export function createSuggestionRepository(_database: Database): SuggestionRepository {
  return {};
}
