import type { Database } from '../../database/pool';
import { PUBLIC_USER_JSON, type PublicUserRecord } from '../accounts/accounts.repository';
import { IMAGE_SIZE_JSON, type ImageSize } from '../images/images.repository';

export interface NewMessage {
  id: string;
  chatId: string;
  senderId: string;
  clientMessageId: string;
  parentId: string | null;
  text: string | null;
  imageId: string | null;
}

export interface MessageRecord extends Omit<NewMessage, 'senderId'> {
  /** Null once the sender's account is deleted. */
  senderId: string | null;
  sequence: number;
  replyCount: number;
  threadVersion: number;
  reactionCounts: Record<string, number>;
  reactionVersion: number;
  createdAt: Date;
  deletedAt: Date | null;
}

/** The values that the table's defaults give a new message. */
export const NEW_MESSAGE_DEFAULTS = {
  replyCount: 0,
  threadVersion: 0,
  reactionCounts: {},
  reactionVersion: 0,
  deletedAt: null,
};

/** A message as one user sees it. */
export interface MessageView extends MessageRecord {
  sender: PublicUserRecord | null;
  image: ImageSize | null;
  ownEmoji: string | null;
}

interface MessageFilter {
  chatId: string;
  /** Null selects top-level messages. */
  parentId: string | null;
  beforeSequence: number | null;
  limit: number;
}

export interface ReadCursor {
  chatId: string;
  userId: string;
  sequence: number;
}

/** Views omit the messages of users whom the viewer blocked, and deleted ones without replies. */
export interface MessageRepository {
  listMessagesById(messageIds: string[]): Promise<MessageRecord[]>;
  findMessageView(viewerId: string, messageId: string): Promise<MessageView | null>;
  /** Newest first. */
  listMessageViews(viewerId: string, filter: MessageFilter): Promise<MessageView[]>;
  /** Takes one entry per chat and user. Returns those whose cursor exists and was further back. */
  advanceReadCursors(cursors: ReadCursor[], readAt: Date): Promise<ReadCursor[]>;
}

export const MESSAGE_COLUMNS = `
  messages.id, messages.chat_id AS "chatId", messages.sequence, messages.sender_id AS "senderId",
  messages.client_message_id AS "clientMessageId", messages.parent_id AS "parentId", messages.text,
  messages.image_id AS "imageId", messages.reply_count AS "replyCount",
  messages.thread_version AS "threadVersion", messages.reaction_counts AS "reactionCounts",
  messages.reaction_version AS "reactionVersion", messages.created_at AS "createdAt",
  messages.deleted_at AS "deletedAt"`;

/** Expects the viewer's id as `$1`. */
const SELECT_MESSAGE_VIEWS = `
  SELECT ${MESSAGE_COLUMNS},
    (SELECT ${PUBLIC_USER_JSON} FROM users WHERE users.id = messages.sender_id) AS sender,
    (SELECT ${IMAGE_SIZE_JSON} FROM images WHERE images.id = messages.image_id) AS image,
    (SELECT emoji FROM reactions WHERE (message_id, user_id) = (messages.id, $1)) AS "ownEmoji"
  FROM messages
  WHERE (deleted_at IS NULL OR reply_count > 0)
    AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = messages.sender_id)`;

// Waiting for a membership could deadlock with a change of every member's role. A skipped cursor
// catches up with the user's next receipt.
const ADVANCE_READ_CURSORS = `
  WITH input ("chatId", "userId", sequence) AS (
    SELECT * FROM unnest($1::uuid[], $2::uuid[], $3::integer[])
  ), locked AS (
    SELECT input.* FROM input JOIN memberships ON (chat_id, user_id) = ("chatId", "userId")
    WHERE last_read_sequence < sequence
    FOR NO KEY UPDATE OF memberships SKIP LOCKED
  ), membership_cursors AS (
    UPDATE memberships SET last_read_sequence = sequence, last_read_at = $4 FROM locked
    WHERE (chat_id, user_id) = ("chatId", "userId")
    RETURNING locked.*
  ), discussion_cursors AS (
    UPDATE discussion_reads SET last_read_sequence = sequence FROM input
    WHERE (chat_id, user_id) = ("chatId", "userId") AND last_read_sequence < sequence
    RETURNING input.*
  )
  SELECT * FROM membership_cursors UNION ALL SELECT * FROM discussion_cursors`;

export function createMessageRepository(database: Database): MessageRepository {
  return {
    async listMessagesById(messageIds) {
      const { rows } = await database.query<MessageRecord>(
        `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE id = ANY($1)`,
        [messageIds],
      );
      return rows;
    },

    async findMessageView(viewerId, messageId) {
      const { rows } = await database.query<MessageView>(`${SELECT_MESSAGE_VIEWS} AND id = $2`, [
        viewerId,
        messageId,
      ]);
      return rows[0] ?? null;
    },

    async listMessageViews(viewerId, { chatId, parentId, beforeSequence, limit }) {
      const { rows } = await database.query<MessageView>(
        `${SELECT_MESSAGE_VIEWS}
           AND chat_id = $2
           AND (parent_id = $3 OR ($3::uuid IS NULL AND parent_id IS NULL))
           AND ($4::integer IS NULL OR sequence < $4)
         ORDER BY sequence DESC
         LIMIT $5`,
        [viewerId, chatId, parentId, beforeSequence, limit],
      );
      return rows;
    },

    async advanceReadCursors(cursors, readAt) {
      const { rows } = await database.query<ReadCursor>(ADVANCE_READ_CURSORS, [
        cursors.map(cursor => cursor.chatId),
        cursors.map(cursor => cursor.userId),
        cursors.map(cursor => cursor.sequence),
        readAt,
      ]);
      return rows;
    },
  };
}
