import type { ChatListRepository } from '../../backend/src/modules/chats/chatList.repository';
import type { MemoryTables } from './memoryTables';

export function createMemoryChatListRepository(_tables: MemoryTables): ChatListRepository {
  return {};
}
