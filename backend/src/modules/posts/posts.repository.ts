import { RECENT_COMMENTER_COUNT, COMMENT_UNREAD_MAX_COUNT } from '@samesky/contract';

import type { Database } from '../../database/pool';
import { PUBLIC_USER_JSON, type PublicUserRecord } from '../accounts/accounts.repository';
import { IMAGE_SIZE_JSON, type ImageSize } from '../images/images.repository';

/** Recent commenters are taken from this many comments, whatever the size of the discussion. */
const RECENT_COMMENT_COUNT = 20;

interface NewPost {
  id: string;
  channelId: string;
  clientPostId: string;
  text: string;
  imageId: string | null;
  discussionChatId: string;
  createdAt: Date;
}

export interface PostRecord extends NewPost {
  sequence: number;
  isPinned: boolean;
  editedAt: Date | null;
}

/** A post together with its discussion, as one user sees it. */
export interface PostView extends PostRecord {
  image: ImageSize | null;
  commentCount: number;
  lastCommentSequence: number;
  /** Most recent first, without users whom the reader has blocked. */
  recentCommenters: PublicUserRecord[];
  /** Null unless the reader owns the channel or has commented. */
  unreadCommentCount: number | null;
}

export interface PostRepository {
  /** Assigns the channel's next sequence number, and gives the owner a discussion read cursor. */
  insertPost(post: NewPost): Promise<void>;
  /** With `userId` null, the view is that of a reader who has no blocks and has not commented. */
  findPostView(postId: string, userId: string | null): Promise<PostView | null>;
  findPost(postId: string): Promise<PostRecord | null>;
  findPostIdByClientId(channelId: string, clientPostId: string): Promise<string | null>;
  /** Newest first. */
  listPostViews(
    channelId: string,
    userId: string,
    beforeSequence: number | null,
    limit: number,
  ): Promise<PostView[]>;
  listDiscussionChatIds(channelId: string): Promise<string[]>;
  updatePost(post: Pick<PostRecord, 'id' | 'text' | 'imageId' | 'editedAt'>): Promise<void>;
  /** A channel has at most one pinned post, so unpin the current one first. */
  setPinned(postId: string, isPinned: boolean): Promise<void>;
}

const POST_COLUMNS = `
  posts.id, posts.channel_id AS "channelId", posts.sequence,
  posts.client_post_id AS "clientPostId", posts.text, posts.image_id AS "imageId",
  posts.discussion_chat_id AS "discussionChatId", posts.is_pinned AS "isPinned",
  posts.created_at AS "createdAt", posts.edited_at AS "editedAt"`;

/** The comments of the row `posts` that the user `$1` sees. */
const VISIBLE_COMMENTS = `
  SELECT sender_id, sequence FROM messages
  WHERE chat_id = posts.discussion_chat_id AND deleted_at IS NULL
    AND sender_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = $1)`;

/** Expects the user's id as `$1`. Each subquery reads a bounded range of one index. */
const SELECT_POST_VIEWS = `
  SELECT ${POST_COLUMNS},
    (SELECT ${IMAGE_SIZE_JSON} FROM images WHERE images.id = posts.image_id) AS image,
    chats.message_count AS "commentCount",
    chats.last_sequence AS "lastCommentSequence",
    ARRAY(
      SELECT (SELECT ${PUBLIC_USER_JSON} FROM users WHERE users.id = recent.sender_id)
      FROM (${VISIBLE_COMMENTS} ORDER BY sequence DESC LIMIT ${RECENT_COMMENT_COUNT}) AS recent
      GROUP BY recent.sender_id
      ORDER BY max(recent.sequence) DESC
      LIMIT ${RECENT_COMMENTER_COUNT}
    ) AS "recentCommenters",
    CASE WHEN discussion_reads.user_id IS NOT NULL THEN (
      SELECT count(*)::integer FROM (
        ${VISIBLE_COMMENTS} AND parent_id IS NULL AND sender_id <> $1
          AND sequence > discussion_reads.last_read_sequence
        ORDER BY sequence LIMIT ${COMMENT_UNREAD_MAX_COUNT}
      ) AS unread_comments
    ) END AS "unreadCommentCount"
  FROM posts
  JOIN chats ON chats.id = posts.discussion_chat_id
  LEFT JOIN discussion_reads
    ON discussion_reads.chat_id = posts.discussion_chat_id AND discussion_reads.user_id = $1`;

export function createPostRepository(database: Database): PostRepository {
  return {
    async insertPost({ id, channelId, clientPostId, text, imageId, discussionChatId, createdAt }) {
      await database.query(
        `WITH channel AS (
           UPDATE channels SET last_sequence = last_sequence + 1, last_activity_at = $7
           WHERE id = $2
           RETURNING owner_id, last_sequence
         ), owner_cursor AS (
           INSERT INTO discussion_reads (chat_id, user_id, last_read_sequence)
           SELECT $6, owner_id, 0 FROM channel
         )
         INSERT INTO posts (id, channel_id, sequence, client_post_id, text, image_id,
           discussion_chat_id, created_at)
         SELECT $1, $2, last_sequence, $3, $4, $5, $6, $7 FROM channel`,
        [id, channelId, clientPostId, text, imageId, discussionChatId, createdAt],
      );
    },

    async findPostView(postId, userId) {
      const { rows } = await database.query<PostView>(`${SELECT_POST_VIEWS} WHERE posts.id = $2`, [
        userId,
        postId,
      ]);
      return rows[0] ?? null;
    },

    async findPost(postId) {
      const { rows } = await database.query<PostRecord>(
        `SELECT ${POST_COLUMNS} FROM posts WHERE id = $1`,
        [postId],
      );
      return rows[0] ?? null;
    },

    async findPostIdByClientId(channelId, clientPostId) {
      const { rows } = await database.query<{ id: string }>(
        'SELECT id FROM posts WHERE (channel_id, client_post_id) = ($1, $2)',
        [channelId, clientPostId],
      );
      return rows[0]?.id ?? null;
    },

    async listPostViews(channelId, userId, beforeSequence, limit) {
      const { rows } = await database.query<PostView>(
        `${SELECT_POST_VIEWS}
         WHERE posts.channel_id = $2 AND ($3::integer IS NULL OR posts.sequence < $3)
         ORDER BY posts.sequence DESC
         LIMIT $4`,
        [userId, channelId, beforeSequence, limit],
      );
      return rows;
    },

    async listDiscussionChatIds(channelId) {
      const { rows } = await database.query<{ chatId: string }>(
        'SELECT discussion_chat_id AS "chatId" FROM posts WHERE channel_id = $1',
        [channelId],
      );
      return rows.map(row => row.chatId);
    },

    async updatePost({ id, text, imageId, editedAt }) {
      await database.query(
        'UPDATE posts SET text = $2, image_id = $3, edited_at = $4 WHERE id = $1',
        [id, text, imageId, editedAt],
      );
    },

    async setPinned(postId, isPinned) {
      await database.query('UPDATE posts SET is_pinned = $2 WHERE id = $1', [postId, isPinned]);
    },
  };
}
