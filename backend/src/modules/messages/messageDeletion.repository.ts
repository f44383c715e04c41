import type { Database } from '../../database/pool';
import type { ThreadState } from './messageSending.repository';

export interface MessageDeletionRepository {
  /**
   * Removes the content and reactions of messages of one chat, which the caller has locked.
   * Returns the threads that lost replies.
   */
  eraseMessages(chatId: string, messageIds: string[], deletedAt: Date): Promise<ThreadState[]>;
  listMessageIdsBySender(senderId: string): Promise<{ chatId: string; messageIds: string[] }[]>;
  /** Clears the sender of the user's deleted messages. */
  detachSender(senderId: string): Promise<void>;
}

export function createMessageDeletionRepository(database: Database): MessageDeletionRepository {
  return {
    async eraseMessages(chatId, messageIds, deletedAt) {
      const { rows: erasedMessages } = await database.query<{ parentId: string | null }>(
        `UPDATE messages SET text = NULL, image_id = NULL, reaction_counts = '{}', deleted_at = $2
         WHERE id = ANY($1) AND deleted_at IS NULL
         RETURNING parent_id AS "parentId"`,
        [messageIds, deletedAt],
      );
      const { rows: threads } = await database.query<ThreadState>(
        `WITH deleted_reactions AS (
           DELETE FROM reactions WHERE message_id = ANY($2)
         ), updated_chat AS (
           UPDATE chats SET message_count = message_count - cardinality($3::uuid[]) WHERE id = $1
         )
         UPDATE messages SET reply_count = reply_count - removed.count,
           thread_version = thread_version + 1
         FROM (SELECT root_id, count(*) FROM unnest($3::uuid[]) AS root_id GROUP BY 1) AS removed
         WHERE id = removed.root_id
         RETURNING id AS "messageId", reply_count AS "replyCount",
           thread_version AS "threadVersion"`,
        [chatId, messageIds, erasedMessages.map(message => message.parentId)],
      );
      return threads;
    },

    async listMessageIdsBySender(senderId) {
      const { rows } = await database.query<{ chatId: string; messageIds: string[] }>(
        `SELECT chat_id AS "chatId", array_agg(id) AS "messageIds"
         FROM messages WHERE sender_id = $1 AND deleted_at IS NULL
         GROUP BY chat_id`,
        [senderId],
      );
      return rows;
    },

    async detachSender(senderId) {
      await database.query(
        'UPDATE messages SET sender_id = NULL WHERE sender_id = $1 AND deleted_at IS NOT NULL',
        [senderId],
      );
    },
  };
}
