import type { MessageRepository } from '../../backend/src/modules/messages/messages.repository';
import type { MemoryTables } from './memoryTables';

export function createMemoryMessageRepository(_tables: MemoryTables): MessageRepository {
  return {};
}
