import type { SuggestionRepository } from '../../backend/src/modules/suggestions/suggestions.repository';
import type { MemoryTables } from './memoryTables';

export function createMemorySuggestionRepository(_tables: MemoryTables): SuggestionRepository {
  return {};
}
