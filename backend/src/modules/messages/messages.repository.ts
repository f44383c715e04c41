import type { Database } from '../../database/pool';

export interface MessageRecord {
  id: string;
  chatId: string;
  sequence: number;
  senderId: string | null;
  clientMessageId: string;
  parentId: string | null;
  text: string | null;
  imageId: string | null;
  replyCount: number;
  createdAt: Date;
  deletedAt: Date | null;
}

export interface MessageRepository {}

export function createMessageRepository(_database: Database): MessageRepository {
  return {};
}
