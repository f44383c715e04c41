import type { Database } from '../../database/pool';

export interface PostRecord {
  id: string;
  channelId: string;
  sequence: number;
  clientPostId: string;
  text: string;
  imageId: string | null;
  discussionChatId: string;
  createdAt: Date;
  editedAt: Date | null;
}

export interface PostRepository {}

export function createPostRepository(_database: Database): PostRepository {
  return {};
}
