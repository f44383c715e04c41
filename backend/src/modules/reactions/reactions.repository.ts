import type { Database } from '../../database/pool';

export interface ReactionRecord {
  messageId: string;
  userId: string;
  emoji: string;
}

export interface ReactionRepository {}

export function createReactionRepository(_database: Database): ReactionRepository {
  return {};
}
