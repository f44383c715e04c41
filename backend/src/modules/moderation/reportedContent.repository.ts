import type { Database } from '../../database/pool';

/** The reportable part of a message, post, chat or channel. */
export interface ContentRecord {
  authorId: string | null;
  authorUsername: string | null;
  text: string | null;
  imageId: string | null;
}

/** Whoever can read the chat `chatId` can read this content. For a post, that is its discussion. */
interface ChatContentRecord extends ContentRecord {
  chatId: string;
}

export interface ReportedContentRepository {
  /** Returns null for a deleted message. */
  findMessageContent(messageId: string): Promise<ChatContentRecord | null>;
  findPostContent(postId: string): Promise<ChatContentRecord | null>;
  findChatContent(chatId: string): Promise<ChatContentRecord | null>;
  findChannelContent(channelId: string): Promise<ContentRecord | null>;
  /** Newest first. A null `senderId` selects every sender. */
  listLastMessages(
    chatId: string,
    senderId: string | null,
    limit: number,
  ): Promise<ContentRecord[]>;
}

const AUTHOR_COLUMNS = 'users.id AS "authorId", users.username AS "authorUsername"';

export function createReportedContentRepository(database: Database): ReportedContentRepository {
  return {
    async findMessageContent(messageId) {
      const { rows } = await database.query<ChatContentRecord>(
        `SELECT ${AUTHOR_COLUMNS}, text, image_id AS "imageId", chat_id AS "chatId"
         FROM messages JOIN users ON users.id = messages.sender_id
         WHERE messages.id = $1 AND deleted_at IS NULL`,
        [messageId],
      );
      return rows[0] ?? null;
    },

    async findPostContent(postId) {
      const { rows } = await database.query<ChatContentRecord>(
        `SELECT ${AUTHOR_COLUMNS}, posts.text, posts.image_id AS "imageId",
           posts.discussion_chat_id AS "chatId"
         FROM posts
         JOIN channels ON channels.id = posts.channel_id
         JOIN users ON users.id = channels.owner_id
         WHERE posts.id = $1`,
        [postId],
      );
      return rows[0] ?? null;
    },

    async findChatContent(chatId) {
      const { rows } = await database.query<ChatContentRecord>(
        `SELECT ${AUTHOR_COLUMNS}, array_to_string(name || topic_labels, ' | ') AS text,
           NULL AS "imageId", chats.id AS "chatId"
         FROM chats LEFT JOIN users ON users.id = chats.created_by
         WHERE chats.id = $1`,
        [chatId],
      );
      return rows[0] ?? null;
    },

    async findChannelContent(channelId) {
      const { rows } = await database.query<ContentRecord>(
        `SELECT ${AUTHOR_COLUMNS}, concat_ws(' | ', name, tag, nullif(description, '')) AS text,
           image_id AS "imageId"
         FROM channels JOIN users ON users.id = channels.owner_id
         WHERE channels.id = $1`,
        [channelId],
      );
      return rows[0] ?? null;
    },

    async listLastMessages(chatId, senderId, limit) {
      const { rows } = await database.query<ContentRecord>(
        `SELECT ${AUTHOR_COLUMNS}, text, image_id AS "imageId"
         FROM messages JOIN users ON users.id = messages.sender_id
         WHERE chat_id = $1 AND ($2::uuid IS NULL OR sender_id = $2) AND deleted_at IS NULL
         ORDER BY sequence DESC
         LIMIT $3`,
        [chatId, senderId, limit],
      );
      return rows;
    },
  };
}
