import type { Database } from '../../database/pool';

export interface ChatListRepository {}

export function createChatListRepository(_database: Database): ChatListRepository {
  return {};
}
