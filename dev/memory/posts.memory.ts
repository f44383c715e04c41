import type { PostRepository } from '../../backend/src/modules/posts/posts.repository';
import type { MemoryTables } from './memoryTables';

export function createMemoryPostRepository(_tables: MemoryTables): PostRepository {
  return {};
}
