import type { Database } from '../../database/pool';
import { MESSAGE_COLUMNS, type MessageRecord } from '../messages/messages.repository';

export interface ReactionRecord {
  messageId: string;
  userId: string;
  emoji: string;
}

type ReactionTotals = Pick<MessageRecord, 'reactionCounts' | 'reactionVersion'>;

export interface ReactionRepository {
  /** Locks the row until the transaction ends, which serializes changes to its reactions. */
  lockMessage(messageId: string): Promise<MessageRecord | null>;
  /** Returns the emoji of the deleted reaction, or null if there was none. */
  deleteReaction(messageId: string, userId: string): Promise<string | null>;
  insertReaction(reaction: ReactionRecord): Promise<void>;
  updateTotals(messageId: string, totals: ReactionTotals): Promise<void>;
  listReactedMessageIds(userId: string): Promise<string[]>;
}

export function createReactionRepository(database: Database): ReactionRepository {
  return {
    async lockMessage(messageId) {
      const { rows } = await database.query<MessageRecord>(
        `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE id = $1 FOR NO KEY UPDATE`,
        [messageId],
      );
      return rows[0] ?? null;
    },

    async deleteReaction(messageId, userId) {
      const { rows } = await database.query<{ emoji: string }>(
        'DELETE FROM reactions WHERE (message_id, user_id) = ($1, $2) RETURNING emoji',
        [messageId, userId],
      );
      return rows[0]?.emoji ?? null;
    },

    async insertReaction({ messageId, userId, emoji }) {
      await database.query(
        'INSERT INTO reactions (message_id, user_id, emoji) VALUES ($1, $2, $3)',
        [messageId, userId, emoji],
      );
    },

    async updateTotals(messageId, { reactionCounts, reactionVersion }) {
      await database.query(
        'UPDATE messages SET reaction_counts = $2, reaction_version = $3 WHERE id = $1',
        [messageId, reactionCounts, reactionVersion],
      );
    },

    async listReactedMessageIds(userId) {
      const { rows } = await database.query<{ id: string }>(
        'SELECT message_id AS id FROM reactions WHERE user_id = $1',
        [userId],
      );
      return rows.map(row => row.id);
    },
  };
}
