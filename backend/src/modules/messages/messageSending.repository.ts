import type { Database } from '../../database/pool';
import type { PublicUserRecord } from '../accounts/accounts.repository';
import type { NewMessage } from './messages.repository';

export type MessageKey = Pick<NewMessage, 'senderId' | 'clientMessageId'>;

export interface Sender extends PublicUserRecord {
  /** The users who have blocked this one. */
  blockerIds: string[];
}

export interface ThreadState {
  messageId: string;
  replyCount: number;
  threadVersion: number;
}

export interface MessageInsertion {
  id: string;
  sequence: number;
  /** For a reply: its root, after the whole list is stored. */
  thread: ThreadState | null;
}

/** What to do about a chat that another transaction has locked. */
export type LockMode = 'wait' | 'skip';

export interface MessageSendingRepository {
  /** Omits suspended users. */
  listSenders(userIds: string[]): Promise<Sender[]>;
  listStoredKeys(keys: MessageKey[]): Promise<(MessageKey & { id: string })[]>;
  /** Stores the list in its order, in one commit. Omits the messages of deleted or skipped chats. */
  insertMessages(
    messages: NewMessage[],
    createdAt: Date,
    lockMode: LockMode,
  ): Promise<MessageInsertion[]>;
}

// A chat's row stays locked until the commit, so its sequence numbers have no gaps and become
// visible in order. Locking in id order prevents a deadlock between instances.
const getInsertStatement = (lockMode: LockMode): string => `
  WITH locked_chats AS (
    SELECT id, kind, last_sequence FROM chats WHERE id = ANY($2) ORDER BY id
    FOR NO KEY UPDATE ${lockMode === 'skip' ? 'SKIP LOCKED' : ''}
  ), new_messages AS (
    SELECT input.*, locked_chats.kind,
      (last_sequence + row_number() OVER (PARTITION BY chat_id ORDER BY ordinality))::integer
        AS sequence
    FROM unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::uuid[], $5::uuid[], $6::text[], $7::text[])
      WITH ORDINALITY AS input (id, chat_id, sender_id, client_message_id, parent_id, text, image_id)
    JOIN locked_chats ON locked_chats.id = input.chat_id
  ), inserted_messages AS (
    INSERT INTO messages (id, chat_id, sequence, sender_id, client_message_id, parent_id, text,
      image_id, created_at)
    SELECT id, chat_id, sequence, sender_id, client_message_id, parent_id, text, image_id, $8
    FROM new_messages
  ), updated_chats AS (
    UPDATE chats SET last_sequence = last_sequence + added.count,
      message_count = message_count + added.count, last_activity_at = $8
    FROM (SELECT chat_id, count(*) FROM new_messages GROUP BY chat_id) AS added
    WHERE chats.id = added.chat_id AND chats.id = ANY($2)
  ), inserted_cursors AS (
    INSERT INTO discussion_reads (chat_id, user_id, last_read_sequence)
    SELECT chat_id, sender_id, sequence FROM new_messages WHERE kind = 'postDiscussion'
    ON CONFLICT DO NOTHING
  ), threads AS (
    UPDATE messages SET reply_count = reply_count + added.count,
      thread_version = thread_version + 1
    FROM (
      SELECT parent_id, count(*) FROM new_messages WHERE parent_id IS NOT NULL GROUP BY parent_id
    ) AS added
    WHERE messages.id = added.parent_id
    RETURNING id AS "messageId", reply_count AS "replyCount", thread_version AS "threadVersion"
  )
  SELECT id, sequence, to_json(threads) AS thread
  FROM new_messages LEFT JOIN threads ON threads."messageId" = parent_id`;

export function createMessageSendingRepository(database: Database): MessageSendingRepository {
  return {
    async listSenders(userIds) {
      const { rows } = await database.query<Sender>(
        `SELECT id, username, avatar_image_id AS "avatarImageId",
           ARRAY(SELECT blocker_id FROM blocks WHERE blocked_id = users.id) AS "blockerIds"
         FROM users WHERE id = ANY($1) AND suspended_at IS NULL`,
        [userIds],
      );
      return rows;
    },

    async listStoredKeys(keys) {
      const { rows } = await database.query<MessageKey & { id: string }>(
        `SELECT id, sender_id AS "senderId", client_message_id AS "clientMessageId"
         FROM unnest($1::uuid[], $2::uuid[]) AS keys (sender_id, client_message_id)
         JOIN messages USING (sender_id, client_message_id)`,
        [keys.map(key => key.senderId), keys.map(key => key.clientMessageId)],
      );
      return rows;
    },

    async insertMessages(messages, createdAt, lockMode) {
      const { rows } = await database.query<MessageInsertion>(getInsertStatement(lockMode), [
        messages.map(message => message.id),
        messages.map(message => message.chatId),
        messages.map(message => message.senderId),
        messages.map(message => message.clientMessageId),
        messages.map(message => message.parentId),
        messages.map(message => message.text),
        messages.map(message => message.imageId),
        createdAt,
      ]);
      return rows;
    },
  };
}
