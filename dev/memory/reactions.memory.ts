import type { ReactionRepository } from '../../backend/src/modules/reactions/reactions.repository';
import type { MemoryTables } from './memoryTables';

export function createMemoryReactionRepository(_tables: MemoryTables): ReactionRepository {
  return {};
}
